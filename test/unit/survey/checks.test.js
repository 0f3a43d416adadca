import {bracketShots, checkFindings} from '../../../src/survey/checks/brackets.js';
import {compareWithKnown, likelyCause} from '../../../src/survey/checks/checkShot.js';
import {dueCheck} from '../../../src/survey/checks/dueCheck.js';
import {rulesOf} from '../../../src/survey/rules/profiles.js';
import {runToEnd} from '../../../src/survey/slices.js';
import {goodReading} from '../support/shots.js';

const STANDARD = rulesOf({hTolM: '0.03', vTolM: '0.05'});
const PUBLIC = rulesOf({ruleProfile: 'krPublic', hTolM: '0.05', vTolM: '0.1'});

describe('a check on a known point', () => {
  // 37.5665°N 126.978°E in EPSG:5186, by PROJ, as is the same mark in the western belt.
  const measured = {
    n: '551885.031',
    e: '198056.367',
    elev: '36.6',
    observation: {poleHeightM: 1.8},
  };

  const causeOf = (changes) => {
    const known = {...measured, ...changes};
    const result = compareWithKnown(measured, known, STANDARD);
    return result.passed ? 'passed' : likelyCause(measured, known, result);
  };

  test.each([
    [{n: '551885.013', e: '198056.391', elev: '36.65'}, 'passed'],
    [{elev: null}, 'passed'],
    [{n: '451885.031'}, 'falseNorthing'],
    [{e: '197801.025'}, 'meridian'],
    [{n: '198056.367', e: '551885.031'}, 'swapped'],
    [{n: '553724.369', e: '374759.293'}, 'belt'],
    [{n: '551579.8', e: '197986.7'}, 'datum'],
    [{elev: '60.0'}, 'geoid'],
    [{elev: '34.8'}, 'pole'],
    [{elev: '36.651'}, 'height'],
    [{n: '551885.062'}, 'position'],
  ])('known as %j: %s', (changes, cause) => expect(causeOf(changes)).toBe(cause));

  test('gives measured minus known, and compares h where there is no elevation', () => {
    const result = compareWithKnown({n: 10.03, e: 19.96, h: 5}, {n: 10, e: 20, h: 5.2}, PUBLIC);
    expect([result.dN, result.dE, result.distance, result.dH].map(String)).toEqual([
      '0.03',
      '-0.04',
      '0.05',
      '-0.2',
    ]);
    expect(result).toMatchObject({planPassed: true, heightPassed: false, passed: false});
  });
});

describe('shots and the checks around them', () => {
  /** `+` is a check that passes and `!` one that fails; `~` reconnects; `/` is the night. */
  const findingsOf = (story, rules, createdBy = () => 'a') => {
    let [minute, streamId] = [0, 0];
    const points = story.split(' ').flatMap((word, id) => {
      minute += word === '/' ? 900 : 1;
      if (word === '~') streamId += 1;
      if ('~/'.includes(word)) return [];
      const kind = '+!'.includes(word) ? 'check' : 'topo';
      const poor = word.startsWith('poor') && {hPrecM: '0.08'};
      const reading = {...goodReading({minute, streamId}), ...poor};
      return {id, name: word, kind, createdBy: createdBy(word), ...reading};
    });
    const brackets = runToEnd(bracketShots(points.reverse()));
    const found = runToEnd(checkFindings(brackets, rules, ({name}) => name === '!'));
    return Object.fromEntries(
      points
        .filter(({id}) => found.has(id))
        .map(({id, name}) => [name, String(found.get(id).map(({rule}) => rule))]),
    );
  };

  test('a failed closing check marks the shots since the last good one', () =>
    expect(findingsOf('+ A B ~ + C D !', PUBLIC)).toEqual({C: 'failedCheck', D: 'failedCheck'}));

  test('a pass after a failure clears what follows, not what went before', () =>
    expect(findingsOf('+ A ! + B +', PUBLIC)).toEqual({A: 'failedCheck'}));

  test('work that goes on after a failure is marked too', () =>
    expect(findingsOf('! A + B', STANDARD)).toEqual({A: 'failedCheck'}));

  test('tomorrow’s check says nothing about today', () =>
    expect(findingsOf('+ A / ! B +', PUBLIC)).toEqual({A: 'noCheckAfter', B: 'failedCheck'}));

  test('a long day with no pause is one day', () => {
    const names = Array.from({length: 800}, (_, i) => `P${i}`);
    const findings = findingsOf(`+ ${names.join(' ')} !`, PUBLIC);
    expect(findings).toEqual(Object.fromEntries(names.map((name) => [name, 'failedCheck'])));
  });

  test('another crew’s check says nothing about mine', () =>
    expect(findingsOf('A B !', STANDARD, (name) => (name === 'A' ? 'a' : 'b'))).toEqual({
      B: 'failedCheck',
    }));

  test('public survey wants a check first, after reconnecting, and after poor precision', () =>
    expect(findingsOf('A + B ~ C + poor D +', PUBLIC)).toEqual({
      A: 'noCheckBefore',
      C: 'noCheckBefore',
      D: 'noCheckBefore',
    }));

  test('the standard profile demands none', () =>
    expect(findingsOf('A ~ B + C', STANDARD)).toEqual({}));
});

test.each([
  [{}, null],
  [{lastCheck: undefined}, 'beforeWork'],
  [{now: 7 * 3600_000}, 'beforeWork'],
  [{lastCheck: {at: 100, streamId: 'a', passed: false}}, 'failed'],
  [{streamId: 'b'}, 'reconnected'],
  [{exceededAt: 150}, 'precision'],
  [{exceededAt: 50}, null],
])('with %j the check that is due is %s', (changes, reason) => {
  const checked = {lastCheck: {at: 100, streamId: 'a', passed: true}, streamId: 'a'};
  expect(dueCheck({...checked, lastWorkAt: 200, now: 300, ...changes})).toBe(reason);
});
