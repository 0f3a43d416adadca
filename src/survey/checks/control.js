import {Decimal, difference, mean, sum} from '../decimal.js';
import {observationsOf} from '../observations.js';
import {deltas} from '../plane.js';
import {breach} from '../rules/profiles.js';

const sampleDeviation = (values) => {
  const centre = mean(values);
  return sum(values.map((value) => centre.minus(value).pow(2)))
    .div(values.length - 1)
    .sqrt();
};

const spreadOf = (sessions) => {
  const heights = sessions.map(({height}) => height);
  const known = !heights.includes(null);
  const distances = sessions.flatMap((a, i) =>
    sessions.slice(i + 1).map((b) => deltas(a, b).distance),
  );
  return {
    spreadHM: Decimal.max(...distances),
    spreadVM: known ? Decimal.max(...heights).minus(Decimal.min(...heights)) : null,
    sigmaHM: Decimal.hypot(
      sampleDeviation(sessions.map(({n}) => n)),
      sampleDeviation(sessions.map(({e}) => e)),
    ),
    sigmaVM: known ? sampleDeviation(heights) : null,
  };
};

/**
 * A derived point's sessions, each with its position and its difference from the result. With two
 * or more, also the largest difference between any two, and the sample standard deviations.
 */
export const controlSummary = (point, deriver) => {
  const sessions = observationsOf(point).map((observation) => {
    const position = deriver.position(observation);
    const height = position.elev ?? position.h ?? null;
    return {
      ...position,
      observation,
      height,
      dN: difference(position.n, point.n),
      dE: difference(position.e, point.e),
      dH: difference(height, point.elev ?? point.h),
    };
  });
  const comparable = sessions.length > 1 && sessions.every(({n}) => n != null);
  return {sessions, ...(comparable && spreadOf(sessions))};
};

/** The rules on repeated observation that a measured point breaks. */
export const controlFindings = (point, deriver, rules) => {
  if (point.observation.source === 'keyed' || (point.kind !== 'control' && !point.repeats)) {
    return [];
  }
  const {controlSessions, repeatHM, repeatVM} = rules.limits;
  const {sessions, spreadHM, spreadVM} = controlSummary(point, deriver);
  const wanted = point.kind === 'control' && point.observation.source === 'gnss';
  return [
    wanted &&
      sessions.length < controlSessions &&
      breach(rules, 'sessions', sessions.length, controlSessions),
    (spreadHM?.gt(repeatHM) && breach(rules, 'sessionSpread', spreadHM, repeatHM)) ||
      (spreadVM?.gt(repeatVM) && breach(rules, 'sessionSpread', spreadVM, repeatVM)),
  ].filter(Boolean);
};
