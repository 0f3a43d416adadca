import {isCheck} from '../observations.js';
import {MAX_NAME} from '../records/points.js';

/** The points that own a name, by that name. */
export const byName = (points) => {
  const owners = new Map();
  for (const point of points) if (!isCheck(point)) owners.set(point.name, point);
  return owners;
};

/**
 * The incoming `names` that are taken, by a point of the job or earlier in the same file, and how
 * many of the job's points among them are `replaceable` by this user.
 */
export const findDuplicates = (incoming, existing, canEdit) => {
  const seen = new Set();
  const names = [];
  let replaceable = 0;
  for (const {name} of incoming.filter((point) => !isCheck(point))) {
    if (seen.has(name) || existing.has(name)) names.push(name);
    if (!seen.has(name) && existing.has(name) && canEdit(existing.get(name))) replaceable += 1;
    seen.add(name);
  }
  return {names, replaceable};
};

/** P7 becomes P7_2, so that it is still found beside its namesake. */
const createRenamer = (isTaken) => {
  const counters = new Map();
  return (name) => {
    const stem = name.slice(0, MAX_NAME - 8);
    let count = counters.get(stem) ?? 2;
    while (isTaken(`${stem}_${count}`)) count += 1;
    counters.set(stem, count + 1);
    return `${stem}_${count}`;
  };
};

/**
 * Gives a function that says, for each incoming point in turn, what becomes of it under `policy`:
 * `{name}`, `{name, replaces: point}`, or null to skip it. 'overwrite' renames what it may not
 * replace, so that only 'skip' ever leaves a point out.
 */
export const createNameSettler = ({incoming, existing, policy, canEdit}) => {
  const wanted = byName(incoming);
  const rename = createRenamer((name) => existing.has(name) || wanted.has(name));
  const seen = new Set();
  return (point) => {
    const {name} = point;
    if (isCheck(point)) return {name};
    const [first, rival] = [!seen.has(name), existing.get(name)];
    seen.add(name);
    if (first && !rival) return {name};
    if (policy === 'skip') return null;
    if (policy === 'overwrite' && first && canEdit(rival)) return {name, replaces: rival};
    return {name: rename(name)};
  };
};
