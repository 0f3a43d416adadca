import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {layoutStyles} from '../../css/layoutStyles.js';
import {SPACE, TOUCH} from '../../css/theme.js';
import {useTotalStation} from '../../hooks/totalStation/useTotalStation.js';
import {usePreference} from '../../hooks/usePreference.js';
import {joinParts} from '../../utils/format.js';
import {Icon, Pill, Text, Touchable} from '../index.js';
import ToolsModal from './ToolsModal.jsx';

const standingOf = ({online, setup, station, agrees}) => {
  if (!online) return {key: 'offline', tone: 'muted', route: 'Instrument'};
  if (!setup) return {key: 'noSetup', tone: 'warning', route: 'StationSetup'};
  if (!station) return {key: 'broken', tone: 'danger', route: 'StationSetup'};
  return agrees ? {key: 'ready', tone: 'success'} : {key: 'doubtful', tone: 'warning'};
};

/** The status strip's contents. A tap leads to what is missing, or to the instrument's tools. */
const TotalStationStatus = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const now = useTotalStation('online', 'setup', 'station', 'agrees', 'reflectorless');
  const [prismMm] = usePreference('tsPrismMm');
  const [bothFaces] = usePreference('tsBothFaces');
  const [open, setOpen] = useState(false);

  const {key, tone, route} = standingOf(now);
  const target = now.reflectorless ? t('ts.reflectorless') : prismMm != null && `${prismMm} mm`;
  const detail = route
    ? t(`ts.next.${key}`)
    : joinParts(now.setup.name, target, bothFaces && t('ts.bothFaces'));
  return (
    <>
      <Touchable
        aria-label={joinParts(t('ts.title'), t(`ts.standing.${key}`), detail)}
        style={[layoutStyles.grow, styles.strip]}
        onPress={() => (route ? navigation.navigate(route) : setOpen(true))}>
        <Pill tone={tone} label={t(`ts.standing.${key}`)} />
        <Text variant="label" numberOfLines={1} style={layoutStyles.grow}>
          {detail}
        </Text>
        <Icon name={route ? 'chevron-forward' : 'options'} size={20} tone="muted" />
      </Touchable>
      {open && !route ? (
        <ToolsModal setup={now.setup} station={now.station} onClose={() => setOpen(false)} />
      ) : null}
    </>
  );
};

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: TOUCH.normal,
    paddingLeft: SPACE.md,
  },
});

export default TotalStationStatus;
