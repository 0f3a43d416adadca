import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Line, Path} from 'react-native-svg';
import {useStore} from 'zustand';
import {useTheme} from '../../context/ThemeContext.jsx';
import {SPACE} from '../../css/theme.js';
import {useActiveInstrument} from '../../hooks/instruments/useInstruments.js';
import {useJob} from '../../hooks/useJob.js';
import {CLOSE_M, LEAVE_M, moveOf} from '../../survey/stakeout/guide.js';
import {Icon, Pill, Row, Text} from '../index.js';

const RINGS_M = [0.1, 0.5, CLOSE_M];
const VIEW = 120;
const EDGE = 110;
const POLE_RADIUS = 7;
const ARRIVED = {tone: 'success', icon: 'checkmark-circle', label: 'stake.within'};
const DOUBTFUL = {tone: 'warning', icon: 'warning', label: 'stake.doubtful'};
const ICONS = {ahead: ['arrow-up', 'arrow-down'], right: ['arrow-forward', 'arrow-back']};

/** A square-root scale shows both a metre and a millimetre, so the picture never has to zoom. */
const radiusOf = (metres) => EDGE * Math.sqrt(metres / LEAVE_M);

const Rings = memo(({stakeTolM, arrived}) => {
  const {colors, tones} = useTheme();
  const reach = radiusOf(CLOSE_M);
  return (
    <G stroke={tones.muted.solid} fill="none">
      <Circle r={reach} fill={colors.card} />
      {RINGS_M.map((metres) => (
        <Circle key={metres} r={radiusOf(metres)} />
      ))}
      <Circle
        r={radiusOf(stakeTolM)}
        fill={arrived ? tones.brand.solid : tones.brand.tint}
        stroke={tones.brand.text}
        strokeWidth={2}
      />
      <Path d={`M${-reach} 0H${reach}M0 ${-reach}V${reach}`} />
      <Path d={`M0 ${-reach - 14}l7 11h-14z`} fill={colors.text} stroke="none" />
    </G>
  );
});

const Pole = ({reading: {ahead, right, distance}}) => {
  const {colors} = useTheme();
  const scale = distance.isZero() ? 0 : radiusOf(distance) / distance;
  const [x, y] = [-right * scale, ahead * scale];
  return (
    <>
      <Line
        x1={x}
        y1={y}
        x2={0}
        y2={0}
        stroke={colors.text}
        strokeWidth={2}
        strokeDasharray="4 4"
      />
      <Circle
        cx={x}
        cy={y}
        r={POLE_RADIUS}
        fill={colors.text}
        stroke={colors.card}
        strokeWidth={2}
      />
    </>
  );
};

/** An axis that is already good says nothing, so that noise cannot flip its arrow. */
const Nudge = ({reading, axis, stakeTolM}) => {
  const {t} = useTranslation();
  const {word, metres} = moveOf(reading, axis);
  if (reading.withinTol || metres.lt(stakeTolM / 2)) return <View />;
  return (
    <View style={styles.nudge}>
      <Icon name={ICONS[axis][reading[axis].lt(0) ? 1 : 0]} size={36} />
      <Text variant="label" maxFontSizeMultiplier={1.3}>
        {t(`guidance.move.${word}`)}
      </Text>
    </View>
  );
};

/** Covers the plan while the pole is close. The target and the direction stay put; the pole moves. */
const Bullseye = ({guide}) => {
  const {t} = useTranslation();
  const {colors, tones} = useTheme();
  const {stakeTolM} = useJob().job;
  const reading = useStore(guide, (state) => (state.close ? state.reading : null));
  const isLive = useActiveInstrument() === 'gnss';
  if (!reading) return null;
  const verdict = reading.withinTol && (reading.arrived ? ARRIVED : DOUBTFUL);
  const backgroundColor = verdict ? tones[verdict.tone].tint : colors.page;
  return (
    <View style={[StyleSheet.absoluteFill, {backgroundColor}]}>
      <View accessible role="img" aria-label={t('stake.bullseye')} style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox={`${-VIEW} ${-VIEW} ${2 * VIEW} ${2 * VIEW}`}>
          <Rings stakeTolM={stakeTolM} arrived={reading.arrived} />
          <Pole reading={reading} />
        </Svg>
      </View>
      <Row spread style={[styles.edge, styles.top]}>
        <Text variant="caption" maxFontSizeMultiplier={1.3}>
          {t(reading.facingRad == null ? 'stake.northUp' : 'stake.forwardUp')}
          {isLive ? null : `\n${t('stake.lastReading')}`}
        </Text>
        {verdict ? <Pill {...verdict} label={t(verdict.label)} /> : null}
      </Row>
      <Row spread style={[styles.edge, styles.bottom]}>
        {Object.keys(ICONS).map((axis) => (
          <Nudge key={axis} reading={reading} axis={axis} stakeTolM={stakeTolM} />
        ))}
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  edge: {position: 'absolute', left: SPACE.sm, right: SPACE.xs},
  top: {top: 0, minHeight: 24},
  bottom: {bottom: SPACE.sm},
  nudge: {alignItems: 'center', minWidth: 60},
});

export default Bullseye;
