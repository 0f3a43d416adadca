import {editPoint, newPoint} from '../../unit/support/records.js';

// Each edit adds a mark of its own to the point's note, so an edit that is replaced shows as a
// missing mark.
export const marksOf = ({note}) => note?.split(' ') ?? [];

// Edits fall on the latest shots, so that devices often meet on one point.
const RECENT_POINTS = 8;

/** Resolves to null if the disk was full, which the app reports as "nothing was stored". */
const unlessFull = (storing) =>
  storing.catch((error) => (error.key === 'store.cannotWrite' ? null : Promise.reject(error)));

const shoot = async (day, {device}, {mark}) => {
  const stored = await unlessFull(device.store.commit([newPoint(day.job.id, mark)]));
  if (stored) day.shots.push(stored[0]);
};

const edit = async (day, seat, {mark, pick}) => {
  const {store, projects, uid} = seat.device;
  const id = day.shots.at(-1 - (pick % RECENT_POINTS))?.id;
  const point = id && (await store.get('points', id));
  if (!point || !projects.accessTo(day.projectId).canEdit(point)) return;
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
