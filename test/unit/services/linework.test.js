import {BLANK_CODE} from '../../../src/survey/codes/codeList.js';
import {createTestDevice} from '../support/device.js';
import {goodReading} from '../support/shots.js';

let device, job;

const settle = async () => {
  await device.session.whenLoaded();
  await device.linework.whenSettled();
};

beforeEach(async () => {
  let time = Date.UTC(2027, 0, 8);
  device = await createTestDevice({platform: {now: () => (time += 1000)}});
  job = await device.jobs.create({name: 'Site', crsId: 'KR-TM-CENTRAL', geoidKind: 'none'});
  await device.session.open(job.id);
  await settle();
});

afterEach(() => device.dispose());

const draft = (name, code) => ({name, code, line: device.linework.marksFor(code)});

const named = (name) => device.points.named(job.id, name);

const shoot = async (code, names) => {
  for (const name of names) {
    await device.measure.storeNew(goodReading(), draft(name, code));
    await settle();
  }
};

const overwrite = async (name, code) =>
  device.measure.overwrite(await named(name), goodReading(), draft(name, code));

const end = async (code) => {
  const {openLines} = device.linework.state.getState();
  await device.linework.finish(openLines.find((line) => line.code === code));
  await settle();
};

const lines = async () => {
  await settle();
  const spelt = ({code, points}) => `${code} ${points.map(({name}) => name).join('')}`;
  return device.linework.lines().map(spelt).sort();
};

test('several lines are open at once, and an ended one stays ended without its last point', async () => {
  await shoot('EP', 'AB');
  await shoot('FN', 'CD');
  await shoot('EP', 'E');
  await end('EP');
  await shoot('EP', 'FG');
  expect(await lines()).toEqual(['EP ABE', 'EP FG', 'FN CD']);

  await device.points.remove(await named('E'));
  expect(await lines()).toEqual(['EP AB', 'EP FG', 'FN CD']);
});

test('a point that is overwritten under its own code keeps its place in its line', async () => {
  await shoot('EP', 'ABC');
  await end('EP');
  await overwrite('B', 'EP');
  expect(await lines()).toEqual(['EP ABC']);
});

test('a shot that overwrites another feature is the latest of its own line', async () => {
  await shoot('EP', 'A');
  await shoot('MH', 'X');
  await shoot('EP', 'B');
  await end('EP');
  await shoot('EP', 'C');
  await overwrite('X', 'EP');
  await shoot('EP', 'D');
  expect(await lines()).toEqual(['EP AB', 'EP CXD']);
});

test('a shot made before the lines are joined continues the open one', async () => {
  await shoot('EP', 'AB');
  device = await device.restart();
  const early = new Promise((resolve) =>
    device.session.state.subscribe(({loaded}) => loaded && resolve(draft('C', 'EP'))),
  );
  await device.session.open(job.id);
  await device.measure.storeNew(goodReading(), await early);
  expect(await lines()).toEqual(['EP ABC']);
});

test('points become a line when the code list says that their code is one', async () => {
  await shoot('PIPE', 'AB');
  expect(await lines()).toEqual([]);
  await device.codes.save(null, [{...BLANK_CODE, code: 'PIPE', type: 'line', layer: 'PIPES'}]);
  expect(await lines()).toEqual(['PIPE AB']);
});
