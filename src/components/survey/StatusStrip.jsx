import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {makeStyles} from '../../context/ThemeContext.jsx';
import {layoutStyles} from '../../css/layoutStyles.js';
import {SPACE, TOUCH} from '../../css/theme.js';
import {useActiveInstrument, useEpoch} from '../../hooks/instruments/useInstruments.js';
import {useSyncState} from '../../hooks/sync/useSyncState.js';
import {formatFixed, formatMetres} from '../../utils/format.js';
import {Figure, Icon, Row, Text, Touchable} from '../index.js';
import SolutionPill from '../points/SolutionPill.jsx';
import TotalStationStatus from '../totalStation/TotalStationStatus.jsx';

const shownOf = (epoch) => ({
  solution: epoch?.solution ?? 'none',
  satellites: formatFixed(epoch?.satellites, 0),
  hPrec: formatMetres(epoch?.hPrecM),
  vPrec: formatMetres(epoch?.vPrecM),
  age: formatFixed(epoch?.correctionAgeS, 0),
});

const ReceiverStatus = () => {
  const {t} = useTranslation();
  const {solution, ...figures} = useEpoch(shownOf);
  return (
    <Row spread>
      <SolutionPill solution={solution} />
      {Object.entries(figures).map(([name, value]) => (
        <Figure
          key={name}
          variant="label"
          align="center"
          label={t(`survey.strip.${name}`)}
          value={value}
          style={layoutStyles.shrink}
        />
      ))}
    </Row>
  );
};

const Unsent = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const count = useSyncState(({unsent}) => unsent);
  const tone = count > 0 ? 'warning' : 'muted';
  return (
    <Touchable
      aria-label={t('survey.strip.unsent', {count})}
      style={[layoutStyles.centred, styles.unsent]}
      onPress={() => navigation.navigate('Sync')}>
      <Icon name="cloud-upload-outline" size={18} tone={tone} />
      <Text variant="caption" tone={tone} maxFontSizeMultiplier={1.3}>
        {count > 999 ? '999+' : count}
      </Text>
    </Touchable>
  );
};

const StatusStrip = () => {
  const navigation = useNavigation();
  const styles = useStyles();
  const usesTotalStation = useActiveInstrument() === 'ts';
  return (
    <Row gap="none" style={styles.strip}>
      {usesTotalStation ? (
        <TotalStationStatus />
      ) : (
        <Touchable
          style={[layoutStyles.grow, styles.instrument]}
          onPress={() => navigation.navigate('Instrument')}>
          <ReceiverStatus />
        </Touchable>
      )}
      <Unsent />
    </Row>
  );
};

const useStyles = makeStyles(({colors}) => ({
  strip: {
    backgroundColor: colors.card,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  instrument: {
    minHeight: TOUCH.normal,
    justifyContent: 'center',
    paddingLeft: SPACE.md,
    paddingRight: SPACE.xs,
  },
  unsent: {width: 52, minHeight: TOUCH.normal},
}));

export default StatusStrip;
