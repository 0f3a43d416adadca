import {isCheck} from '../observations.js';
import {mapping} from '../slices.js';
import {NEW_DAY_MS} from './brackets.js';

const GROUP_OF_RULE = {
  noCheckAfter: 'unchecked',
  noCheckBefore: 'unchecked',
  failedCheck: 'toRepeat',
  sessions: 'control',
  sessionSpread: 'control',
  notFixed: 'notFixed',
};

/** Today's shots by `uid` that no check has followed yet. */
const unclosedShots = (brackets, uid, now) =>
  new Set(
    brackets
      .filter(({shots}) => shots[0].point.createdBy === uid)
      .filter(({after, shots}) => !after && now - shots.at(-1).at < NEW_DAY_MS)
      .flatMap(({shots}) => shots.map(({point}) => point)),
  );

/** Sorts out the points that would send a crew back to site, as sliceable work. */
export function* leftoverPoints({points, brackets, findingsOf, uid, now}) {
  const unclosed = unclosedShots(brackets, uid, now);
  const groups = {unchecked: [], toRepeat: [], control: [], notFixed: [], otherRules: []};
  yield* mapping(points, (point) => {
    if (isCheck(point)) return;
    const names = findingsOf(point)
      .filter(({rule}) => !(rule === 'noCheckAfter' && unclosed.has(point)))
      .map(({rule}) => GROUP_OF_RULE[rule] ?? (point.solution === 'fixed' && 'otherRules'));
    new Set(names).forEach((name) => groups[name]?.push(point));
  });
  return {closingCheck: [...unclosed], ...groups};
}
