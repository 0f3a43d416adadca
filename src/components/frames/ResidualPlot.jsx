import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Circle, Line, Polygon, Text as SvgText} from 'react-native-svg';
import {useTheme} from '../../context/ThemeContext.jsx';
import {controlArea} from '../../survey/localization/controlArea.js';
import {isOverLimit} from '../../survey/localization/diagnosis.js';
import {RESIDUAL_LIMIT_M} from '../../survey/localization/fit.js';
import {Card, Text} from '../index.js';

const WIDTH = 296;
const HEIGHT = 210;
// The longest vector, and so the margin that the control keeps from the edge.
const REACH = 34;

const fitToBox = (places) => {
  const range = (axis) => {
    const values = places.map((place) => Number(place[axis]));
    const [min, max] = [Math.min(...values), Math.max(...values)];
    return {middle: (min + max) / 2, span: max - min};
  };
  const [n, e] = [range('n'), range('e')];
  const scale = Math.min((HEIGHT - 2.2 * REACH) / n.span, (WIDTH - 2.2 * REACH) / e.span);
  return (place) => ({
    x: WIDTH / 2 + (place.e - e.middle) * scale,
    y: HEIGHT / 2 - (place.n - n.middle) * scale,
  });
};

/** The control from above, with each pair's residual as a magnified vector in a ring of 5 cm. */
const ResidualPlot = ({pairs, residuals}) => {
  const {t} = useTranslation();
  const {colors, tones} = useTheme();
  const drawn = pairs
    .map((pair, i) => ({...pair, ...residuals[i]}))
    .filter((pair) => pair.horizontalM);
  const toBox = fitToBox(drawn.map((pair) => pair.grid));
  const longest = Math.max(
    1.5 * RESIDUAL_LIMIT_M,
    ...drawn.map((pair) => Number(pair.horizontalM)),
  );
  const magnify = REACH / longest;
  const hull = controlArea(drawn.filter((pair) => pair.used).map((pair) => pair.grid)).corners;

  const renderPair = ({name, grid, used, dN, dE, horizontalM}, i) => {
    const {x, y} = toBox(grid);
    const tip = {x: x + dE * magnify, y: y - dN * magnify};
    const {text: ink} = used ? tones[isOverLimit(horizontalM) ? 'danger' : 'brand'] : tones.muted;
    return (
      <Fragment key={i}>
        <Circle
          cx={x}
          cy={y}
          r={RESIDUAL_LIMIT_M * magnify}
          fill="none"
          stroke={tones.muted.text}
          strokeDasharray="3 3"
        />
        <Line
          x1={x}
          y1={y}
          x2={tip.x}
          y2={tip.y}
          stroke={ink}
          strokeWidth={3}
          strokeLinecap="round"
        />
        <Circle
          cx={x}
          cy={y}
          r={3.5}
          fill={used ? colors.text : colors.card}
          stroke={colors.text}
        />
        <SvgText
          x={x}
          y={dN < 0 ? y - 8 : y + 17}
          fill={colors.text}
          fontFamily="sans-serif"
          fontSize={12}
          textAnchor="middle">
          {name.slice(0, 10)}
        </SvgText>
      </Fragment>
    );
  };

  return (
    <Card>
      <View accessible role="img" aria-label={t('localization.plot')}>
        <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          <Polygon
            points={hull
              .map(toBox)
              .map(({x, y}) => `${x},${y}`)
              .join(' ')}
            fill={tones.brand.tint}
            stroke={colors.border}
          />
          {drawn.map(renderPair)}
        </Svg>
      </View>
      <Text variant="caption" tone="muted" align="center">
        {t('localization.plotNote')}
      </Text>
    </Card>
  );
};

export default ResidualPlot;
