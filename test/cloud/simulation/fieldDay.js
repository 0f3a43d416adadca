import {editPoint, newPoint} from '../../unit/support/records.js';
import {eventually} from '../support/site.js';

// Each edit adds a mark of its own to the point's note, so an edit that is replaced shows as a
// missing mark.
export const marksOf = ({note}) => note?.split(' ') ?? [];

// Most edits fall on the latest shots that every device has, so that they often meet on one point.
const RECENT_POINTS = 8;
const MAX_MARKS = 100;

/** Resolves to null if the disk was full, which the app reports as "nothing was stored". */
const unlessFull = (storing) =>
  storing.catch((error) => (error.key === 'store.cannotWrite' ? null : Promise.reject(error)));

export const shoot = async (day, {device}, {mark}) => {
  const stored = await unlessFull(device.store.commit([newPoint(day.job.id, mark)]));
  if (stored) day.shots.push(stored[0]);
};

const edit = async (day, seat, {mark, pick}) => {
  const {store, projects, uid} = seat.device;
  const newest = pick % 5 === 0 ? day.shots.length : day.shared;
  const id = day.shots[newest - 1 - (pick % RECENT_POINTS)]?.id;
  const point = id && (await store.get('points', id));
  if (!point || !projects.accessTo(day.projectId).canEdit(point)) return;
  if (marksOf(point).length === MAX_MARKS) return;
  const patch = {note: [...marksOf(point), mark].join(' '), deleted: pick % 7 === 0};
  if (await unlessFull(store.commit([editPoint(point, patch)]))) {
    day.edits.push({mark, uid, seat, pointId: id});
  }
};

export const settleConflicts = async (day, {device}, {pick}) => {
  for (const row of await device.sync.listHeld()) {
    const [choice, dropped] = pick % 2 ? ['keepMine', row.server] : ['keepTheirs', row.record];
    await unlessFull(device.sync[choice]([row]));
    if (await device.sync.conflictOf('points', row.record.id)) continue;
    day.conflicts += 1;
    const kept = marksOf(dropped === row.server ? row.record : row.server);
    marksOf(dropped).forEach((mark) => kept.includes(mark) || day.givenUp.add(mark));
  }
};

const switchNetwork = (day, {device}, {pick}) => device.setOnline(pick % 3 > 0);

const restart = async (day, seat) => {
  await seat.device.kill();
  seat.device.disk.beforeWrite = null;
  seat.device = await seat.device.restart();
  seat.device.projects.open(day.projectId);
  day.restarts += 1;
};

const loseAnswers = (day, {device}) => device.relay.loseAnswers();

const dropLink = (day, {device}) => device.relay.cut();

const failWrites = (day, {device}, {pick}) => {
  let turn = -(pick % 3);
  device.disk.beforeWrite = () => {
    turn += 1;
    if (turn < 1 || turn > 2) return;
    day.failedWrites += 1;
    throw new Error('disk full');
  };
};

// The user presses "Sync now" and does not wait for the answer.
const syncNow = (day, {device}) => {
  Promise.allSettled([device.sync.refresh()]);
};

/** The faults end, and every device sends and receives all that it can. */
export const regroup = async (day) => {
  for (const {device} of day.seats) {
    device.disk.beforeWrite = null;
    await device.setOnline(false);
    if (device.relay.isLosingAnswers()) device.relay.cut();
    await device.setOnline(true);
  }
  const ids = day.shots.slice(day.shared).map(({id}) => id);
  for (const {device} of day.seats) {
    await eventually(async () => !(await device.ledger.readRecords('points', ids)).includes(null));
  }
  day.shared = day.shots.length;
};

/** What can happen to a device, each as often as its weight says. */
export const HAPPENINGS = [
  [shoot, 12],
  [edit, 58],
  [settleConflicts, 8],
  [switchNetwork, 8],
  [syncNow, 6],
  [failWrites, 3],
  [restart, 2],
  [loseAnswers, 1],
  [dropLink, 2],
].flatMap(([happening, weight]) => Array(weight).fill(happening));
