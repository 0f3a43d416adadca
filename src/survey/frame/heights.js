import {poleHeightOf} from '../observations.js';

/** The height of the pole or target in an observation; null where none was taken off. */
export const rodHeightOf = (observation) => {
  const heightM = observation.atTip ? null : poleHeightOf(observation);
  return heightM == null ? null : String(Number(heightM));
};

/** Observations that agree in this were made with one pole, and on it one prism. */
const poleOf = (observation) => {
  const {source, prismConstantM, appliedConstantM} = observation;
  return [source, rodHeightOf(observation), prismConstantM, appliedConstantM].join();
};

const corrected = (observation, {heightM, antennaOffsetM, prism}) =>
  observation.source === 'ts'
    ? {...observation, ...prism, targetHeightM: heightM ?? rodHeightOf(observation)}
    : {
        ...observation,
        poleHeightM: heightM ?? rodHeightOf(observation),
        antennaOffsetM: antennaOffsetM ?? observation.antennaOffsetM ?? '0',
      };

/**
 * A point's observations with another pole or target height, antenna offset or prism. A repeat
 * that was observed with a different pole was set up afresh, and keeps its height and prism.
 */
export const withCorrectedHeight = ({observation, repeats}, correction) => {
  const correctRepeat = (repeat) => {
    if (rodHeightOf(repeat) == null) return repeat;
    const alike = poleOf(repeat) === poleOf(observation);
    return corrected(repeat, alike ? correction : {antennaOffsetM: correction.antennaOffsetM});
  };
  return {
    observation: corrected(observation, correction),
    ...(repeats && {repeats: repeats.map(correctRepeat)}),
  };
};

/**
 * Points, oldest first, as runs that one person shot with one height and prism: where a forgotten
 * change shows. Each is `{source, heightM, createdBy, points}`.
 */
export const heightRuns = (points) => {
  const runs = [];
  const open = new Map();
  for (const point of points) {
    const heightM = rodHeightOf(point.observation);
    if (heightM == null) continue;
    const {createdBy, observation} = point;
    const {source} = observation;
    const key = `${source} ${createdBy}`;
    const run = open.get(key);
    if (!run || poleOf(run.points[0].observation) !== poleOf(observation)) {
      open.set(key, {source, heightM, createdBy, points: []});
      runs.push(open.get(key));
    }
    open.get(key).points.push(point);
  }
  return runs;
};
