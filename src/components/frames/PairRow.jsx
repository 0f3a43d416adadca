import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {layoutStyles} from '../../css/layoutStyles.js';
import {SPACE} from '../../css/theme.js';
import {isOverLimit} from '../../survey/localization/diagnosis.js';
import {PAIR_MODES} from '../../survey/localization/fit.js';
import {formatMetres, joinParts} from '../../utils/format.js';
import {Figure, IconButton, MenuButton, Pill, Row, Text} from '../index.js';

const MODE_ICONS = {both: 'cube', horizontal: 'move', vertical: 'swap-vertical'};

const Residual = ({label, valueM}) => (
  <Figure
    label={label}
    variant="label"
    align="right"
    tone={isOverLimit(valueM) ? 'danger' : undefined}
    value={`${isOverLimit(valueM) ? '! ' : ''}${formatMetres(valueM)}`}
    style={styles.residual}
  />
);

const PairRow = ({pair, residual, suspect, onChange, onRemove}) => {
  const {t} = useTranslation();
  const {name, measuredName, used, mode} = pair;
  const modeItem = (other) => ({
    icon: MODE_ICONS[other],
    label: t(`localization.mode.${other}`),
    onPress: () => onChange({mode: other}),
  });
  return (
    <Row gap="none" role="group" aria-label={t('localization.pair', {name})} style={styles.row}>
      <IconButton
        role="checkbox"
        aria-checked={used}
        icon={used ? 'checkbox' : 'square-outline'}
        tone={used ? 'brand' : 'muted'}
        label={t('localization.usePair', {name})}
        onPress={() => onChange({used: !used})}
      />
      <View style={[layoutStyles.grow, styles.names]}>
        <Text variant="strong" tone={used ? undefined : 'muted'} numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" tone="muted">
          {joinParts(
            measuredName,
            mode !== 'both' && t(`localization.mode.${mode}`),
            !used && t('localization.excluded'),
          )}
        </Text>
        {suspect ? <Pill tone="danger" label={t('localization.blunder')} /> : null}
      </View>
      {residual ? <Residual label={t('localization.dHz')} valueM={residual.horizontalM} /> : null}
      {residual ? <Residual label={t('localization.dV')} valueM={residual.verticalM} /> : null}
      <MenuButton
        name={name}
        items={[
          ...PAIR_MODES.filter((other) => other !== mode).map(modeItem),
          {icon: 'trash', tone: 'danger', label: t('localization.removePair'), onPress: onRemove},
        ]}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  row: {paddingVertical: SPACE.xs},
  names: {alignItems: 'flex-start'},
  residual: {minWidth: 56, paddingLeft: SPACE.xs},
});

export default PairRow;
