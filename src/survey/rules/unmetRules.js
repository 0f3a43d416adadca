import {dec} from '../decimal.js';
import {observationsOf} from '../observations.js';
import {breach} from './profiles.js';

/** How long the rules want a point of this kind observed, in seconds; 0 where they do not say. */
export const secondsFor = ({limits}, kind) =>
  Number((kind === 'control' ? limits.controlSeconds : limits.detailSeconds) ?? 0);

const precisionTests = ({hPrecM, vPrecM}, {limits, underPrecision}) => {
  const comparison = underPrecision ? 'lt' : 'lte';
  return [
    ['hPrecision', hPrecM, comparison, limits.hTolM],
    ['vPrecision', vPrecM, comparison, limits.vTolM],
  ];
};

const observationTests = (observation, rules, kind) => {
  const {limits, underCorrectionAge} = rules;
  const {pdop, satellites, gpsOnly, correctionAgeS, startedAt, endedAt, fixedForS} = observation;
  return [
    ['pdop', pdop, 'lt', limits.pdop],
    ['satellites', satellites, 'gte', (gpsOnly && limits.gpsSatellites) || limits.satellites],
    ['correctionAge', correctionAgeS, underCorrectionAge ? 'lt' : 'lte', limits.correctionAgeS],
    ['duration', (endedAt - startedAt) / 1000, 'gte', (kind && secondsFor(rules, kind)) || null],
    ['settle', fixedForS, 'gte', kind === 'check' ? limits.settleSeconds : null],
  ];
};

/**
 * The rules that a GNSS shot breaks, each once. `shot` is a stored point, a fresh reading with its
 * `kind`, or, with no `kind`, the live epoch. A figure that is unknown never passes its limit.
 */
export const unmetRules = (shot, rules) => {
  const observations = observationsOf(shot).filter(({source}) => source === 'gnss');
  if (observations.length === 0) return [];
  const precisionKnown = shot.hPrecM != null && shot.vPrecM != null;
  const unmet = [];
  if (shot.solution !== 'fixed') unmet.push(breach(rules, 'notFixed', shot.solution));
  if (!precisionKnown) unmet.push(breach(rules, 'precisionUnknown'));
  if (observations.some(({antennaH}) => antennaH == null)) {
    unmet.push(breach(rules, 'heightUnknown'));
  }

  const tests = [
    ...(precisionKnown ? precisionTests(shot, rules) : []),
    ...observations.flatMap((observation) => observationTests(observation, rules, shot.kind)),
  ];
  for (const [rule, value, comparison, limit] of tests) {
    const met = limit == null || (value != null && dec(value)[comparison](limit));
    if (!met && !unmet.some((each) => each.rule === rule)) {
      unmet.push(breach(rules, rule, value, limit));
    }
  }
  return unmet;
};

export const exceedsPrecision = (unmet) =>
  unmet.some(({rule}) => rule === 'hPrecision' || rule === 'vPrecision');
