import {Decimal, storedMetres} from './decimal.js';
import {totalOf} from './numbers.js';
import {deltas} from './plane.js';
import {MAX_REPEATS} from './records/points.js';

const WORST_FIRST = ['single', 'dgps', 'float', 'fixed', 'ts', 'keyed'];

/** A point's first observation and those added to it since. */
export const observationsOf = (point) => [point.observation, ...(point.repeats ?? [])];

/** Whether a pole stood on the spot. A keyed point and a resected station were not shot. */
export const wasShot = ({source, atStation}) => source !== 'keyed' && !atStation;

/** Each time that an instrument observed `point` in this job, as `{point, observation, at}`. */
export const visitsOf = (point) =>
  point.importId
    ? []
    : observationsOf(point)
        .filter(wasShot)
        .map((observation) => ({point, observation, at: observation.endedAt ?? point.createdAt}));

/** The pole or target height that an observation was made with; null for a keyed one. */
export const poleHeightOf = (observation) =>
  observation.poleHeightM ?? observation.targetHeightM ?? null;

export const isCheck = (point) => point.kind === 'check';

// Further apart than this, two shots are of different marks, and their mean is of neither.
const SAME_MARK_M = 0.5;

/** Whether the derived shot `fresh` can be another observation of `point`. */
export const canRepeat = (point, fresh) =>
  [point, fresh].every(({n, solution, shift}) => n != null && solution !== 'keyed' && !shift) &&
  (point.repeats?.length ?? 0) < MAX_REPEATS &&
  deltas(point, fresh).distance.lte(SAME_MARK_M);

/** Whether `fresh` is near enough to `point`, poor as that may be, to be the same spot. */
export const canReplace = (point, fresh) =>
  point.n == null ||
  deltas(point, fresh).distance.lte(SAME_MARK_M + 3 * Number(point.hPrecM ?? SAME_MARK_M));

const worst = (sigmas) => (sigmas.includes(null) ? null : storedMetres(Decimal.max(...sigmas)));

const horizontalSigma = ({sigmaN, sigmaE}) =>
  sigmaN == null || sigmaE == null ? null : Decimal.hypot(sigmaN, sigmaE);

/** The fields of a point made of these observations. It is as good as the worst of them. */
const madeOf = (observations) => {
  const [observation, ...repeats] = observations;
  const solutions = observations.map(({solution, source}) => solution ?? source);
  const fromGnss = observations.filter(({source}) => source === 'gnss');
  const quality = fromGnss.length > 0 ? fromGnss : observations;
  return {
    observation,
    repeats: repeats.length > 0 ? repeats : null,
    solution: WORST_FIRST.find((solution) => solutions.includes(solution)),
    hPrecM: worst(quality.map(horizontalSigma)),
    vPrecM: worst(quality.map(({sigmaU}) => sigmaU ?? null)),
    epochs: totalOf(observations, ({epochs}) => epochs ?? 1),
  };
};

/** The patch that adds an observation to a point. */
export const withObservation = (point, observation) =>
  madeOf([...observationsOf(point), observation]);

/** The patch that takes one of several observations away from a point. */
export const withoutObservation = (point, index) =>
  madeOf(observationsOf(point).filter((_, each) => each !== index));
