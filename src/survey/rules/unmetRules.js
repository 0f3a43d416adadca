import {observationsOf} from '../observations.js';
import {breach} from './profiles.js';

/** How long the rules want a point of this kind observed, in seconds; 0 where they do not say. */
export const secondsFor = ({limits}, kind) =>
  Number((kind === 'control' ? limits.controlSeconds : limits.detailSeconds) ?? 0);

// A test is `[rule, value, comparison, limit]`. Figures this short compare exactly as numbers.
const under = (value, limit) => value < limit;
const atMost = (value, limit) => value <= limit;
const atLeast = (value, limit) => value >= limit;

const isMet = ([, value, holds, limit]) =>
  limit == null || (value != null && holds(Number(value), Number(limit)));

const knowsPrecision = ({hPrecM, vPrecM}) => hPrecM != null && vPrecM != null;

const precisionTests = ({hPrecM, vPrecM}, {limits, underPrecision}) => {
  const comparison = underPrecision ? under : atMost;
  return [
    ['hPrecision', hPrecM, comparison, limits.hTolM],
    ['vPrecision', vPrecM, comparison, limits.vTolM],
  ];
};

const observationTests = (observation, rules, kind) => {
  const {limits, underCorrectionAge} = rules;
  const {pdop, satellites, gpsOnly, correctionAgeS, startedAt, endedAt, fixedForS} = observation;
  return [
    ['pdop', pdop, under, limits.pdop],
    ['satellites', satellites, atLeast, (gpsOnly && limits.gpsSatellites) || limits.satellites],
    ['correctionAge', correctionAgeS, underCorrectionAge ? under : atMost, limits.correctionAgeS],
    ['duration', (endedAt - startedAt) / 1000, atLeast, (kind && secondsFor(rules, kind)) || null],
    ['settle', fixedForS, atLeast, kind === 'check' ? limits.settleSeconds : null],
  ];
};

/**
 * The rules that a GNSS shot breaks, each once. `shot` is a stored point, a fresh reading with its
 * `kind`, or, with no `kind`, the live epoch. A figure that is unknown never passes its limit.
 */
export const unmetRules = (shot, rules) => {
  const observations = observationsOf(shot).filter(({source}) => source === 'gnss');
  if (observations.length === 0) return [];
  const precisionKnown = knowsPrecision(shot);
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
  for (const [rule, value, , limit] of tests.filter((test) => !isMet(test))) {
    if (!unmet.some((each) => each.rule === rule)) unmet.push(breach(rules, rule, value, limit));
  }
  return unmet;
};

export const exceedsPrecision = (shot, rules) =>
  knowsPrecision(shot) && !precisionTests(shot, rules).every(isMet);
