import {useMemo} from 'react';
import JobPlan from '../plan/JobPlan.jsx';
import {LETTERS} from './CalculationInputs.jsx';

const path = (points, style) =>
  points.every(Boolean) && {type: 'path', points, tone: 'info', ...style};

const linesOf = (kind, points, place) => {
  if (kind === 'area') return [points.length > 1 && path(points, {closed: true})];
  if (kind === 'lines') return [path(points.slice(0, 2)), path(points.slice(2))];
  if (kind === 'inverse' || kind === 'offset') return [path(points)];
  return points.map((point) => path([point, place], {dashed: true}));
};

const sketch = ({kind, points, places = [], place}) => {
  const given = (at, i) =>
    at && {type: 'marker', at, tone: 'info', label: kind === 'area' ? null : LETTERS[i]};
  const found = (at) => ({type: 'marker', at, tone: at === place ? 'warning' : 'muted'});
  const overlays = [...linesOf(kind, points, place), ...points.map(given), ...places.map(found)];
  return overlays.filter(Boolean);
};

/** The points and outcome of a `useCalculation()` on the plan, where a tap picks the next point. */
const CalculationPlan = ({calculation: {kind, points, places, place, pick}}) => {
  const overlays = useMemo(
    () => sketch({kind, points, places, place}),
    [kind, points, places, place],
  );
  return <JobPlan overlays={overlays} focus={places && [...points, ...places]} onPick={pick} />;
};

export default CalculationPlan;
