import {createTestDevice} from '../support/device.js';

let device;
let project;

beforeEach(async () => {
  device = await createTestDevice();
  project = await device.projects.create({name: 'Bridge', defaultCrsId: 'UTM-52N'});
  await device.projects.update(project.id, {pending: false});
});

afterEach(() => device.dispose());

const createJob = (projectId) => device.jobs.create({projectId, name: 'Day 1', crsId: 'UTM-52N'});

test('an account that loses its certification can add to local jobs only', async () => {
  const job = await createJob(project.id);
  device.account.state.setState(({user}) => ({user: {...user, certified: false}}));

  await expect(createJob(null)).resolves.toMatchObject({projectId: null});
  await expect(createJob(project.id)).rejects.toMatchObject({key: 'store.readOnly'});
  expect(await device.store.list('jobs', project.id)).toEqual([job]);
});

test('nobody leaves a project while their work for it is unsent', async () => {
  await createJob(project.id);
  const call = jest.spyOn(device.cloud, 'call');
  await expect(device.team.leave(project.id)).rejects.toMatchObject({key: 'cloud.unreachable'});
  expect(call).not.toHaveBeenCalled();
});

test('nothing on the device is erased unless the server deleted the account', async () => {
  const job = await createJob(null);
  device.account.signIn = async () => {};
  await expect(device.team.deleteAccount('secret')).rejects.toMatchObject({
    key: 'cloud.unreachable',
  });
  device = await device.restart();
  expect(await device.store.list('jobs', null)).toEqual([job]);
});
