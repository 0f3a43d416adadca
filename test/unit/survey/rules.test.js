import {createI18n} from '../../../src/config/i18n.js';
import {RULE_PROFILES, rulesOf} from '../../../src/survey/rules/profiles.js';
import {unmetRules} from '../../../src/survey/rules/unmetRules.js';
import {describeRule} from '../../../src/utils/describeRule.js';
import {goodReading} from '../support/shots.js';

const rulesFor = (ruleProfile, ruleLimits) =>
  rulesOf({ruleProfile, ruleLimits, ...RULE_PROFILES[ruleProfile].precision});

const broken = (profile, observed, shot) =>
  unmetRules({...goodReading(observed), kind: 'topo', ...shot}, rulesFor(profile)).map(
    ({rule}) => rule,
  );

test.each(Object.keys(RULE_PROFILES))('a good shot meets the %s profile', (profile) =>
  expect(broken(profile)).toEqual([]),
);

test.each([
  ['standard', {solution: 'float'}, {}, ['notFixed']],
  ['standard', {}, {hPrecM: '0.03', vPrecM: '0.05'}, []],
  ['standard', {}, {hPrecM: '0.031', vPrecM: '0.051'}, ['hPrecision', 'vPrecision']],
  ['standard', {}, {hPrecM: null, vPrecM: null}, ['precisionUnknown']],
  ['standard', {antennaH: null}, {}, ['heightUnknown']],
  ['standard', {pdop: 9, satellites: 4, correctionAgeS: null}, {}, []],
  ['krPublic', {}, {hPrecM: '0.049', vPrecM: '0.099'}, []],
  ['krPublic', {}, {hPrecM: '0.05', vPrecM: '0.1'}, ['hPrecision', 'vPrecision']],
  ['krPublic', {pdop: 3}, {}, ['pdop']],
  ['krPublic', {pdop: null}, {}, ['pdop']],
  ['krPublic', {correctionAgeS: 2}, {}, []],
  ['krPublic', {correctionAgeS: 2.1}, {}, ['correctionAge']],
  ['krPublic', {satellites: 6, gpsOnly: true}, {}, []],
  ['krPublic', {satellites: 6}, {}, ['satellites']],
  ['krPublic', {startedAt: 0, endedAt: 5000}, {}, []],
  ['krPublic', {startedAt: 0, endedAt: 5000}, {kind: 'control'}, ['duration']],
  ['krPublic', {startedAt: 0, endedAt: 0}, {kind: undefined}, []],
  ['krPublic', {fixedForS: 19}, {}, []],
  ['krPublic', {fixedForS: 19}, {kind: 'check'}, ['settle']],
  ['krCadastral', {correctionAgeS: 4.9, satellites: 5}, {}, []],
  ['krCadastral', {correctionAgeS: 5}, {hPrecM: '0.03'}, ['hPrecision', 'correctionAge']],
])('%s: %j %j breaks %j', (profile, observed, shot, expected) =>
  expect(broken(profile, observed, shot)).toEqual(expected),
);

test.each(['keyed', 'ts'])('a %s point is not held to GNSS rules', (source) =>
  expect(unmetRules({solution: source, observation: {source}}, rulesFor('krPublic'))).toEqual([]),
);

test('a job can replace a figure of its profile', () =>
  expect(unmetRules(goodReading({pdop: 3.5}), rulesFor('krPublic', {pdop: '4'}))).toEqual([]));

test('a broken rule is told with its figures and its article', () => {
  const [satellites, age] = unmetRules(
    goodReading({satellites: 5, correctionAgeS: 10}),
    rulesFor('krPublic'),
  );
  expect(describeRule(createI18n('en').t, age)).toBe('Corrections 10 s old, limit 2 s (Art. 207)');
  expect(describeRule(createI18n('ko').t, satellites)).toContain('위성 5개, 7개 이상 필요');
});
