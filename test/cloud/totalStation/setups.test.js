import {rawRecords, readRaw} from '../../../src/formats/raw/index.js';
import {runToEnd} from '../../../src/survey/slices.js';
import {FILES} from '../../unit/formats/raw/files.js';
import {stopDevices} from '../support/device.js';
import {createSite, eventually} from '../support/site.js';

afterEach(stopDevices);

const edit = ({id}, patch) => ({collection: 'setups', id, patch});

/** The crew's two-station traverse, which has reached the lead. */
const sharedTraverse = async () => {
  const site = await createSite();
  const {lead, crew, job, send} = site;
  const raw = runToEnd(readRaw(FILES.rw5.join('\n')));
  const {points, setups} = rawRecords(raw, {crsId: null, newId: crew.store.newId});
  const creating = (collection, more) => (fields) => ({
    collection,
    create: {jobId: job.id, ...more, ...fields},
  });
  await send(
    crew,
    ...setups.map(creating('setups')),
    ...points.map(creating('points', {kind: 'topo', frameTag: ''})),
  );

  const expectLastElevation = (device, elev) =>
    eventually(async () => {
      const last = (await device.points.load(job.id)).points.find(({name}) => name === 'D');
      expect(Number(last.elev)).toBeCloseTo(elev, 3);
    });
  await expectLastElevation(lead, 49);
  return {...site, setup: setups[0], expectLastElevation};
};

test('a lead’s correction to the first setup moves the crew’s points from the second', async () => {
  const {lead, crew, send, setup, expectLastElevation} = await sharedTraverse();
  await send(lead, edit(setup, {instrumentHeightM: '1.7'}));
  await expectLastElevation(crew, 49.2);
});

test('two users’ edits to one setup conflict, and the chosen one holds for both', async () => {
  const {lead, crew, send, setup, expectLastElevation} = await sharedTraverse();
  await crew.setOnline(false);
  await crew.store.commit([edit(setup, {instrumentHeightM: '1.4'})]);
  await send(lead, edit(setup, {instrumentHeightM: '1.7'}));
  await crew.setOnline(true);
  await eventually(async () => (await crew.sync.listHeld()).length > 0);

  const held = await crew.sync.listHeld();
  expect(held).toMatchObject([
    {
      hold: {conflict: true},
      record: {instrumentHeightM: '1.4'},
      server: {instrumentHeightM: '1.7'},
    },
  ]);
  await crew.sync.keepMine(held);
  await Promise.all([lead, crew].map((device) => expectLastElevation(device, 48.9)));
});
