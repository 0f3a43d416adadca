import {isEmpty} from '../../../src/survey/plan/bounds.js';
import {createTestDevice} from '../support/device.js';
import {dxfText, entity, line, xyz} from '../support/dxfText.js';

const CRS_ID = 'KR-TM-CENTRAL';
const PIPE = line([200_000_000, 550_000_000], [200_030_000, 550_020_000]);
const PIPE_BOUNDS = {minE: 200_000, minN: 550_000, maxE: 200_030, maxN: 550_020};

let device;
beforeEach(async () => {
  device = await createTestDevice();
});
afterEach(() => device.dispose());

const showJob = async (id) => {
  await device.session.open(id);
  device.plan.start();
};

const newJob = async (projectId = null) => {
  const job = await device.jobs.create({
    projectId,
    name: 'Day 1',
    crsId: CRS_ID,
    geoidKind: 'none',
  });
  await showJob(job.id);
  return job;
};

const addDrawing = async (home, entities = PIPE, task) => {
  const {parsed} = await device.drawings.open(Buffer.from(dxfText(entities)));
  return device.drawings.add({parsed, name: 'site.dxf', crsId: CRS_ID, units: 'mm', ...home}, task);
};

/** Resolves to the first answer of `look` at the scene that is not false. */
const whenScene = (look) =>
  new Promise((resolve) => {
    const check = (scene) => look(scene) && resolve(look(scene));
    device.plan.state.subscribe(check);
    check(device.plan.state.getState());
  });

const sourceFor = (id) => whenScene(({sources}) => sources.find(({key}) => key === id));

test('a drawing reaches the plan in metres, outlasts a restart, and leaves when deleted', async () => {
  const job = await newJob();
  const entry = await addDrawing({projectId: null, jobId: job.id});
  expect((await sourceFor(entry.id)).bounds()).toEqual(PIPE_BOUNDS);

  device = await device.restart();
  await showJob(job.id);
  expect((await sourceFor(entry.id)).bounds()).toEqual(PIPE_BOUNDS);

  await device.drawings.remove(entry);
  await whenScene(({sources}) => sources.every(({key}) => key !== entry.id));
});

test('a reference drawing shows in every job of its project, and in no other', async () => {
  const {id: projectId} = await device.projects.create({name: 'Riverside', defaultCrsId: CRS_ID});
  const entry = await addDrawing({projectId});
  await newJob(projectId);
  expect((await sourceFor(entry.id)).bounds()).toEqual(PIPE_BOUNDS);
  await newJob();
  expect(device.plan.state.getState().sources.every((source) => isEmpty(source.bounds()))).toBe(
    true,
  );
  await newJob(projectId);
  expect((await sourceFor(entry.id)).name).toBe('site.dxf');
});

test('a curve is traced to a millimetre on the ground, whatever the units', async () => {
  const job = await newJob();
  const storedVertices = async (units, radius) => {
    const ellipse = entity('ELLIPSE', xyz(10, [0, 0]), xyz(11, [radius, 0]), 40, 1);
    const {id} = await addDrawing({projectId: null, jobId: job.id, units}, ellipse);
    return (await device.drawings.read(await device.store.get('drawings', id))).vertices.length / 4;
  };
  // A chord of a 10 m circle strays 1 mm when it spans 2·acos(1 − 0.0001), or 1/222.1 of a turn.
  expect([await storedVertices('m', 10), await storedVertices('mm', 10_000)]).toEqual([223, 223]);
});

test('an import that is cancelled, or has nothing to draw, stores nothing', async () => {
  const home = {projectId: null, jobId: (await newJob()).id};
  await expect(addDrawing(home, PIPE, {signal: AbortSignal.abort()})).rejects.toThrow(
    'common.cancelled',
  );
  await expect(addDrawing(home, entity('3DSOLID'))).rejects.toThrow('dxf.nothingToDraw');
  expect(await device.store.list('drawings', home.jobId)).toEqual([]);
});

test('a drawing whose file is missing is reported, and shows once the file arrives', async () => {
  const job = await newJob();
  jest.spyOn(device.sharedFiles, 'read').mockRejectedValue(new Error('not here yet'));
  const {id} = await addDrawing({projectId: null, jobId: job.id});
  const notice = await whenScene(({notices}) => notices.find(({error}) => error));
  expect(notice.name).toBe('site.dxf');

  device.sharedFiles.read.mockRestore();
  device.sharedFiles.state.setState(({version}) => ({version: version + 1}));
  await sourceFor(id);
  expect(device.plan.state.getState().notices).toEqual([]);
});
