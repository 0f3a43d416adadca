import {StyleSheet, View} from 'react-native';
import {RADIUS} from '../../css/theme.js';
import {useLivePosition} from '../../hooks/useLivePosition.js';
import {isPlaced} from '../../survey/plan/bounds.js';
import {toScreen} from '../../survey/plan/camera.js';
import {clipSegment} from '../../survey/plan/pen.js';

const DOT = 18;
const GUIDE_WIDTH = 2;

const centredOn = ({x, y}, width, height = width, turn = []) => ({
  width,
  height,
  transform: [{translateX: x - width / 2}, {translateY: y - height / 2}, ...turn],
});

const lineStyle = ([x0, y0, x1, y1]) =>
  centredOn({x: (x0 + x1) / 2, y: (y0 + y1) / 2}, Math.hypot(x1 - x0, y1 - y0), GUIDE_WIDTH, [
    {rotate: `${Math.atan2(y1 - y0, x1 - x0).toFixed(5)}rad`},
  ]);

/**
 * The pole tip, a disc the size of its precision, and a line to each of `guideTargets`. They are
 * plain views, because any change to the SVG would have Android paint the whole plan again.
 */
const LiveMarker = ({view, guideTargets, theme: {colors, tones}}) => {
  const position = useLivePosition();
  if (!position) return null;
  const at = toScreen(view, position);
  const tone = ['fixed', 'ts'].includes(position.solution) ? tones.info : tones.warning;
  const spread = Math.min(2 * (position.hPrecM ?? 0) * view.scale, view.width + view.height);
  const guides = guideTargets
    .filter(isPlaced)
    .map((target) => toScreen(view, target))
    .map(({x, y}) => clipSegment(at.x, at.y, x, y, view))
    .filter(Boolean);
  const solid = {backgroundColor: tone.solid};

  return (
    <>
      <View
        testID="live-precision"
        style={[styles.mark, styles.spread, solid, centredOn(at, spread), {borderRadius: spread}]}
      />
      {guides.map((guide, i) => (
        <View key={i} style={[styles.mark, solid, lineStyle(guide)]} />
      ))}
      <View
        testID="live-marker"
        style={[styles.mark, styles.dot, solid, centredOn(at, DOT), {borderColor: colors.onHero}]}
      />
    </>
  );
};

const styles = StyleSheet.create({
  mark: {position: 'absolute', top: 0, left: 0},
  spread: {opacity: 0.2},
  dot: {borderRadius: RADIUS.pill, borderWidth: 3},
});

export default LiveMarker;
