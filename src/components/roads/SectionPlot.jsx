import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {makeStyles} from '../../context/ThemeContext.jsx';
import {RADIUS} from '../../css/theme.js';
import {useJob} from '../../hooks/useJob.js';
import {useLivePosition} from '../../hooks/useLivePosition.js';
import {roadInJob} from '../../survey/roads/jobRoad.js';
import {roadOf} from '../../survey/roads/road.js';
import Chart from './Chart.jsx';

const LEAST_HALF_WIDTH_M = 5;
const MARK = 18;

const LiveMark = ({scale, alignment, station}) => {
  const styles = useStyles();
  const {frame} = useJob();
  const position = useLivePosition();
  const fromPeg = position?.elev != null && roadInJob(frame, alignment).fromPeg(station, position);
  if (!fromPeg) return null;
  const transform = [
    {translateX: scale.x.place(fromPeg.right)},
    {translateY: scale.y.place(position.elev)},
  ];
  return <View style={[styles.mark, {transform}]} />;
};

const seriesOf = (alignment, station, rows) => {
  const ground = rows
    .filter(({elev}) => elev != null)
    .map(({offset, elev}) => ({x: Number(offset), y: Number(elev)}));
  const reachM = ground.reduce((most, {x}) => Math.max(most, Math.abs(x)), LEAST_HALF_WIDTH_M);
  const design = [-reachM, 0, reachM]
    .map((x) => ({x, y: roadOf(alignment).elevationAt(station, x)?.toNumber()}))
    .filter(({y}) => y != null);
  return [
    {points: design, tone: 'info', dashed: true},
    {points: ground, tone: 'brand', dotted: true},
  ].filter(({points}) => points.length > 0);
};

export const canPlot = (rows) => rows.some(({elev}) => elev != null);

/** A cross-section's `rows`, of which `canPlot` holds, against the design. `live` adds the pole. */
const SectionPlot = ({alignment, station, rows, live, style}) => {
  const {t} = useTranslation();
  const series = useMemo(() => seriesOf(alignment, station, rows), [alignment, station, rows]);
  const xLabel = (x) =>
    x ? t(`road.side.${x < 0 ? 'left' : 'right'}`, {metres: Math.abs(x)}) : 'CL';
  const renderMark = (scale) =>
    live ? <LiveMark scale={scale} alignment={alignment} station={station} /> : null;
  return (
    <Chart
      label={t('crossSection.plot')}
      series={series}
      xLabel={xLabel}
      overlay={renderMark}
      style={style}
    />
  );
};

const useStyles = makeStyles(({colors}) => ({
  mark: {
    position: 'absolute',
    left: -MARK / 2,
    top: -MARK / 2,
    width: MARK,
    height: MARK,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: colors.text,
  },
}));

export default SectionPlot;
