import {memo} from 'react';
import {G, Text} from 'react-native-svg';
import {inkColour} from '../../css/planInks.js';
import {LINE_HEIGHT} from '../../survey/plan/labels.js';
import {toDegrees} from '../../survey/plane.js';

const ANCHORS = ['start', 'middle', 'end'];
const BASELINE = 0.95;
const HALO_WIDTH = 3;

/** A placed label, on a halo that keeps it readable across lines and imagery. */
const SketchLabel = ({text, x, y, top, angleRad, column, size, strong, ink, theme}) => {
  const lines = (paint) =>
    text.split('\n').map((line, i) => (
      <Text
        key={i}
        y={top + size * (BASELINE + i * LINE_HEIGHT)}
        fontFamily="Roboto, sans-serif"
        fontSize={size}
        fontWeight={strong ? '700' : '400'}
        textAnchor={ANCHORS[column]}
        {...paint}>
        {line}
      </Text>
    ));
  return (
    <G
      transform={`translate(${x.toFixed(1)} ${y.toFixed(1)}) rotate(${-toDegrees(angleRad).toFixed(1)})`}>
      {lines({
        stroke: theme.colors.page,
        strokeWidth: HALO_WIDTH,
        strokeLinejoin: 'round',
        fill: 'none',
      })}
      {lines({fill: inkColour(ink, theme), testID: 'plan-label'})}
    </G>
  );
};

export default memo(SketchLabel);
