import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../../context/ThemeContext.jsx';
import {layoutStyles} from '../../css/layoutStyles.js';
import {RADIUS} from '../../css/theme.js';
import {toDegrees} from '../../survey/plane.js';
import {Icon, Text} from '../index.js';

const SIZE = 80;
const ARROW = 'M0 -24 L17 20 L0 11 L-17 20 Z';

const Arrow = ({reading: {ahead, right, facingRad}}) => {
  const {t} = useTranslation();
  const fill = useTheme().tones.brand.text;
  const rotate = `${Math.round(toDegrees(Math.atan2(right, ahead)))}deg`;
  return (
    <>
      <View accessible role="img" aria-label={t('stake.arrow')} style={{transform: [{rotate}]}}>
        <Svg width={56} height={56} viewBox="-28 -28 56 56">
          <Path d={ARROW} fill={fill} stroke={fill} strokeWidth={3} strokeLinejoin="round" />
        </Svg>
      </View>
      {facingRad == null ? (
        <Text variant="caption" tone="brand" allowFontScaling={false} style={styles.north}>
          {t('stake.northMark')}
        </Text>
      ) : null}
    </>
  );
};

/** An arrow to the target. Close to it an arrow would only spin, so a still sign takes its place. */
const GuideDial = ({reading}) => {
  const {colors, tones} = useTheme();
  const tone = reading ? 'brand' : 'muted';
  const arrived = reading?.arrived;
  const backgroundColor = arrived ? colors.primary : tones[tone].tint;
  return (
    <View style={[layoutStyles.centred, styles.dial, {backgroundColor}]}>
      {reading && !reading.close ? (
        <Arrow reading={reading} />
      ) : (
        <Icon
          name={arrived ? 'checkmark' : 'locate'}
          size={44}
          color={arrived ? colors.onPrimary : tones[tone].text}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  dial: {width: SIZE, height: SIZE, borderRadius: RADIUS.pill},
  north: {position: 'absolute', top: 0},
});

export default GuideDial;
