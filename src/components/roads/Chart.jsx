import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Line, Polyline} from 'react-native-svg';
import {useTheme} from '../../context/ThemeContext.jsx';
import {useSize} from '../../hooks/useSize.js';
import {chartScale} from '../../utils/chartScale.js';
import {Text} from '../index.js';

const MARGIN = {left: 52, right: 20, top: 14, bottom: 24};
const LABEL = {width: 90, height: 16};

const Series = ({scale, points, tone, dashed, dotted}) => {
  const color = useTheme().tones[tone].text;
  const placed = points.map(({x, y}) => ({cx: scale.x.place(x), cy: scale.y.place(y)}));
  return (
    <G fill={color}>
      <Polyline
        points={placed.map(({cx, cy}) => `${cx},${cy}`).join(' ')}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinejoin="round"
        strokeDasharray={dashed ? '6 4' : undefined}
      />
      {dotted ? placed.map((centre, i) => <Circle key={i} r={4} {...centre} />) : null}
    </G>
  );
};

const Grid = ({scale: {x, y}}) => {
  const {colors, tones} = useTheme();
  return (
    <G stroke={colors.border}>
      {y.ticks.map((tick) => (
        <Line key={`y${tick}`} x1={x.from} x2={x.to} y1={y.place(tick)} y2={y.place(tick)} />
      ))}
      {x.ticks.map((tick) => (
        <Line
          key={`x${tick}`}
          x1={x.place(tick)}
          x2={x.place(tick)}
          y1={y.from}
          y2={y.to}
          stroke={tick === 0 ? tones.muted.solid : colors.border}
        />
      ))}
    </G>
  );
};

const Label = ({at, ...props}) => (
  <Text
    variant="caption"
    tone="muted"
    allowFontScaling={false}
    style={[styles.label, at]}
    {...props}
  />
);

const Labels = ({scale: {x, y}, xLabel}) => (
  <>
    {y.ticks.map((tick) => (
      <Label
        key={`y${tick}`}
        align="right"
        at={{left: x.from - LABEL.width - 6, top: y.place(tick) - LABEL.height / 2}}>
        {tick.toFixed(y.places)}
      </Label>
    ))}
    {x.ticks.map((tick) => (
      <Label
        key={`x${tick}`}
        align="center"
        at={{left: x.place(tick) - LABEL.width / 2, top: y.from + 3}}>
        {xLabel(tick)}
      </Label>
    ))}
  </>
);

/**
 * Elevations against distance. `series` is `[{points: [{x, y}], tone, dashed, dotted}]`, memoised.
 * `overlay(scale)` draws above it, so that a live mark does not redraw the chart.
 */
const Chart = ({label, series, xLabel, overlay, style}) => {
  const [size, handleLayout] = useSize();
  const scale = useMemo(
    () =>
      size &&
      chartScale(
        series.flatMap(({points}) => points),
        size,
        MARGIN,
      ),
    [series, size],
  );
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.chart, style]}
      onLayout={handleLayout}>
      {scale ? (
        <View style={StyleSheet.absoluteFill}>
          <Svg width={size.width} height={size.height}>
            <Grid scale={scale} />
            {series.map((line, i) => (
              <Series key={i} scale={scale} {...line} />
            ))}
          </Svg>
          <Labels scale={scale} xLabel={xLabel} />
          {overlay?.(scale)}
        </View>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  chart: {overflow: 'hidden'},
  label: {position: 'absolute', ...LABEL},
});

export default Chart;
