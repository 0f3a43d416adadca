import {useMemo, useState} from 'react';
import {calculate, CALCULATIONS} from '../../survey/calculations/index.js';
import {MAX_CORNERS} from '../../survey/calculations/polygon.js';
import {designToJob, groundToGridScale} from '../../survey/frame/index.js';
import {averageOf} from '../../survey/numbers.js';
import {Problem} from '../../survey/problem.js';
import {readInputs} from '../../utils/calculationInputs.js';
import {useAction} from '../useAction.js';
import {useJob} from '../useJob.js';

const isEnough = (count, points) =>
  count
    ? points.every(Boolean)
    : points.length > 2 || (points.length === 2 && points.some(({bulge}) => bulge));

const meanScale = (frame, points) => averageOf(points, (point) => groundToGridScale(frame, point));

const attempt = (kind, given) => {
  try {
    return calculate(kind, given);
  } catch (error) {
    if (error instanceof Problem) return {problem: error};
    throw error;
  }
};

const cornersOf = (frame, {crsId, closed, vertices}) =>
  vertices.map((vertex, i) => ({
    ...vertex,
    ...designToJob(frame, crsId, vertex),
    bulge: closed || i < vertices.length - 1 ? vertex.bulge : 0,
  }));

const NOTHING = [];

/** Picked coordinates belong to one frame, so they go when a recalculation arrives. */
const usePicked = ({tag}) => {
  const [held, hold] = useState(null);
  return [held?.tag === tag ? held.points : NOTHING, (points) => hold({tag, points})];
};

/** One calculation in the open job. The outcome follows every tap and keystroke. */
export const useCalculation = () => {
  const {frame} = useJob();
  const [kind, setKind] = useState('inverse');
  const [picked, setPicked] = usePicked(frame);
  const [typed, setTyped] = useState({});
  const [onGround, setOnGround] = useState(false);
  const [solution, setSolution] = useState(0);
  const {points: count, inputs} = CALCULATIONS[kind];

  const points = useMemo(
    () => (count ? Array.from({length: count}, (_, i) => picked[i]) : picked.filter(Boolean)),
    [count, picked],
  );
  const {values, errors} = useMemo(() => readInputs(inputs, typed), [inputs, typed]);
  const outcome = useMemo(() => {
    if (!values || !isEnough(count, points)) return {};
    return attempt(kind, {points, values, onGround, scale: meanScale(frame, points)});
  }, [kind, count, points, values, onGround, frame]);

  const setPoint = (index, point) =>
    setPicked(points.map((each, i) => (i === index ? point : each)));

  const setCorners = (corners) => {
    if (corners.length > MAX_CORNERS) throw new Problem('calculations.tooMany', {max: MAX_CORNERS});
    setPicked(corners);
  };

  /** A tap fills the first empty place, or else replaces the last. A tapped outline is an area. */
  const [pick] = useAction(({type, entity, ...point}) => {
    const empty = points.indexOf(undefined);
    if (count) setPoint(empty < 0 ? count - 1 : empty, point);
    else if (type === 'entity' && points.length === 0) setCorners(cornersOf(frame, entity));
    else setCorners([...points, point]);
  });

  return {
    ...outcome,
    kind,
    setKind,
    points,
    setPoint,
    pick,
    dropLast: () => setPicked(points.slice(0, -1)),
    clear: () => setPicked([]),
    inputs,
    typed,
    errors,
    type: (name, text) => setTyped({...typed, [name]: text}),
    onGround,
    setOnGround,
    solution,
    setSolution,
    place: outcome.places?.[solution] ?? outcome.places?.[0],
  };
};
