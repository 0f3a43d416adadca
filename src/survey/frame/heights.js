import {poleHeightOf} from '../observations.js';

/** The height of the pole or target in an observation; null where none was taken off. */
export const rodHeightOf = (observation) => {
  const heightM = observation.atTip ? null : poleHeightOf(observation);
  return heightM == null ? null : String(Number(heightM));
};

const corrected = (observation, {heightM, antennaOffsetM}) =>
  observation.source === 'ts'
    ? {...observation, targetHeightM: heightM ?? rodHeightOf(observation)}
    : {
        ...observation,
        poleHeightM: heightM ?? rodHeightOf(observation),
        antennaOffsetM: antennaOffsetM ?? observation.antennaOffsetM ?? '0',
      };

/**
 * A point's observations with another pole or target height, antenna offset, or both. A repeat
 * that was observed with a different height was set up afresh, and keeps that height.
 */
export const withCorrectedHeight = ({observation, repeats}, correction) => {
  const correctRepeat = (repeat) => {
    if (rodHeightOf(repeat) == null) return repeat;
    const alike = rodHeightOf(repeat) === rodHeightOf(observation);
    return corrected(repeat, alike ? correction : {...correction, heightM: null});
  };
  return {
    observation: corrected(observation, correction),
    ...(repeats && {repeats: repeats.map(correctRepeat)}),
  };
};

/**
 * Points, oldest first, as runs that one person shot with one height: where a forgotten change of
 * pole shows. Each is `{source, heightM, createdBy, points}`.
 */
export const heightRuns = (points) => {
  const runs = [];
  const open = new Map();
  for (const point of points) {
    const heightM = rodHeightOf(point.observation);
    if (heightM == null) continue;
    const {
      createdBy,
      observation: {source},
    } = point;
    const key = `${source} ${createdBy}`;
    if (open.get(key)?.heightM !== heightM) {
      open.set(key, {source, heightM, createdBy, points: []});
      runs.push(open.get(key));
    }
    open.get(key).points.push(point);
  }
  return runs;
};
