import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {makeStyles, useTheme} from '../../context/ThemeContext.jsx';
import {RADIUS, SPACE} from '../../css/theme.js';
import {gridStepM} from '../../survey/plan/overlays.js';
import {Row, Text} from '../index.js';

const lengthText = (metres) => {
  if (metres >= 1000) return `${metres / 1000} km`;
  return metres >= 0.1 ? `${metres} m` : `${metres * 1000} mm`;
};

/** The north arrow, a scale bar one grid square long, and the imagery's `credit`. */
const PlanLegend = ({scale, credit}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  const stepM = gridStepM(scale);
  return (
    <Row
      accessible
      role="img"
      aria-label={t('plan.legend', {length: lengthText(stepM)})}
      style={styles.legend}>
      <Row gap="xs">
        <Svg width={12} height={18}>
          <Path d="M6 0L12 18L6 13L0 18Z" fill={colors.text} />
        </Svg>
        <Text variant="caption">{t('plan.north')}</Text>
      </Row>
      <View>
        <Text variant="caption" align="center" maxFontSizeMultiplier={1.2}>
          {lengthText(stepM)}
        </Text>
        <View style={[styles.bar, {width: stepM * scale}]} />
      </View>
      {credit ? (
        <Text variant="caption" tone="muted">
          {credit}
        </Text>
      ) : null}
    </Row>
  );
};

const useStyles = makeStyles(({colors}) => ({
  legend: {
    alignSelf: 'center',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.page,
    pointerEvents: 'none',
  },
  bar: {height: 5, marginTop: -2, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.text},
}));

export default PlanLegend;
