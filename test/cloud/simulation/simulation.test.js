// OPERATIONS=10000 SEED=7 npm test -- cloud simulation runs a longer day, or another one.
import fc from 'fast-check';
import {createCloudDevice, stopDevices} from '../support/device.js';
import {createSite, eventually, openProject} from '../support/site.js';
import {HAPPENINGS, marksOf, regroup, settleConflicts, shoot} from './fieldDay.js';

const OPERATIONS = Number(process.env.OPERATIONS ?? 500);
const TIMEOUT_MS = 300_000 + 300 * OPERATIONS;
const REGROUP_EVERY = 400;
const DAY_MS = 86_400_000;

// Here a garbled stream is one more fault to survive.
jest.retryTimes(0);

afterAll(stopDevices);

/** A lead's phone, and a member's phone and tablet, with their clocks a day apart. */
const startDay = async () => {
  const site = await createSite({
    lead: {relayed: true},
    crew: {relayed: true, clockErrorMs: DAY_MS},
  });
  const tablet = await createCloudDevice(site.accounts.crew, {
    relayed: true,
    clockErrorMs: -DAY_MS,
  });
  await openProject(tablet, site.projectId);
  const seats = [site.lead, site.crew, tablet].map((device) => ({device}));
  const tallies = {shared: 0, conflicts: 0, restarts: 0, failedWrites: 0};
  return {...site, ...tallies, seats, shots: [], edits: [], givenUp: new Set()};
};

const work = async (day) => {
  const draw = (count) => fc.noBias(fc.nat(count - 1));
  const script = fc.sample(fc.tuple(draw(HAPPENINGS.length), draw(3), draw(4200)), OPERATIONS);
  for (const mark of ['s1', 's2', 's3', 's4']) await shoot(day, day.seats[1], {mark});
  for (const [index, [happening, seat, pick]] of script.entries()) {
    if (index % REGROUP_EVERY === 0) await regroup(day);
    await HAPPENINGS[happening](day, day.seats[seat], {mark: `m${index}`, pick});
    // A round trip passes, so that pushes and pulls are caught at every stage.
    if (index % 2 === 0) await day.server.get('jobs', day.job.id);
  }
};

const comeHome = async (day) => {
  await regroup(day);
  await eventually(async () => {
    for (const [pick, seat] of day.seats.entries()) await settleConflicts(day, seat, {pick});
    expect(day.seats.map(({device}) => device.sync.state.getState().tally)).toEqual([[], [], []]);
  });
};

const expectEqualToServer = async ({server, job}, {store}, collection) => {
  const held = [await store.list(collection, job.id), await store.listDeleted(collection, job.id)];
  expect(held.flat().sort((a, b) => (a.id < b.id ? -1 : 1))).toEqual(await server.list(collection));
};

/** The edits that are gone, though no user gave them up and no edit of the same user beat them. */
const silentlyReplaced = async ({server, edits, givenUp}) => {
  const standing = new Set((await server.list('points')).flatMap(marksOf));
  const kept = new Set(
    (await server.list('pointHistory')).flatMap(({version}) => marksOf(version)),
  );
  const hasOwnRival = ({pointId, uid, seat}) =>
    edits.some((other) => other.pointId === pointId && other.uid === uid && other.seat !== seat);
  return edits
    .filter(({mark}) => !standing.has(mark))
    .filter((edit) => !kept.has(edit.mark) || !(givenUp.has(edit.mark) || hasOwnRival(edit)))
    .map(({mark}) => mark);
};

test(
  `three devices lose nothing in ${OPERATIONS} operations and faults`,
  async () => {
    const day = await startDay();
    await work(day);
    await comeHome(day);

    for (const {device} of day.seats) {
      await eventually(() => expectEqualToServer(day, device, 'points'));
      await eventually(() => expectEqualToServer(day, device, 'pointHistory'));
    }
    const names = (points) => points.map(({name}) => name).sort();
    expect(names(await day.server.list('points'))).toEqual(names(day.shots));
    expect(await silentlyReplaced(day)).toEqual([]);

    const {shots, edits, conflicts, restarts, failedWrites} = day;
    expect(conflicts).toBeGreaterThan(0);
    console.info({shots: shots.length, edits: edits.length, conflicts, restarts, failedWrites});
  },
  TIMEOUT_MS,
);
