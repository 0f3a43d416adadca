import {checkAgainst} from '../../../src/survey/checks/evaluateCheck.js';
import {createTestDevice} from '../support/device.js';
import {flatModel, shotAt} from '../support/frames.js';
import {goodReading} from '../support/shots.js';

export const ORIGIN = {n: 551800, e: 198000};

export const spot = (north, east) => ({n: ORIGIN.n + north, e: ORIGIN.e + east});

/** An open job on a geoid 24 m up, and short ways to work in it. Each shot is a minute after the last. */
export const openSite = async (fields, givenDevice) => {
  const device = givenDevice ?? (await createTestDevice());
  const {measure, points, stakeout, session} = device;
  const geoid = await device.geoids.install({
    ...flatModel(24),
    projectId: null,
    name: 'Flat',
    kind: 'user',
  });
  const job = await device.jobs.create({
    projectId: null,
    name: 'Day 1',
    crsId: 'KR-TM-CENTRAL',
    geoidKind: 'user',
    geoidFileId: geoid.id,
    ...fields,
  });
  await session.open(job.id);

  let minute = 0;
  const observe = (place, changes) => shotAt(place, {minute: (minute += 1), ...changes});
  const shoot = (name, place, {draft, also, hPrecM = '0.01', ...changes} = {}) =>
    measure.storeNew(
      {...goodReading(changes), hPrecM, observation: observe(place, changes)},
      {name, ...draft},
      also,
    );

  return {
    device,
    job,
    observe,
    shoot,
    keyIn: (name, {n, e, elev = null}, draft) =>
      measure.storeNew(points.keyedReading({n: String(n), e: String(e), elev}), {name, ...draft}),
    stake: (name, target, place) =>
      shoot(name, place, {
        draft: {kind: 'staked'},
        also: (point) => [stakeout.stakeChange({kind: 'point', target}, point)],
      }),
    check: (known, place, changes) =>
      shoot(known.name, place, {
        ...changes,
        draft: {kind: 'check', check: checkAgainst(known, session.state.getState().frame)},
      }),
  };
};
