import {resolveFrame} from '../../../../src/survey/frame/index.js';
import {preview} from '../../support/pointFiles.js';
import {startJob} from './support.js';

const CENTRAL = resolveFrame({crsId: 'KR-TM-CENTRAL'});

const share = async (text, reading) => {
  const {device} = await startJob();
  const {id: projectId} = await device.projects.create({
    name: 'Riverside',
    defaultCrsId: 'KR-TM-CENTRAL',
  });
  const {points} = preview(text).listing;
  const set = await device.references.add({projectId, name: 'control.csv', points, reading});
  return {device: await device.restart(), projectId, set};
};

test('reference points keep their own values and are placed in each job’s frame', async () => {
  const {device, set} = await share('CP1,450000.5,198000.25,12', {crsId: 'EPSG:5181'});
  expect(await device.references.inFrame(set, CENTRAL)).toMatchObject([
    {
      name: 'CP1',
      n: '550000.5',
      elev: '12',
      origin: 'reference',
      design: {crsId: 'EPSG:5181', n: '450000.5'},
    },
  ]);
  const [inOldGrid] = await device.references.inFrame(set, resolveFrame({crsId: 'EPSG:5181'}));
  expect(inOldGrid.n).toBe('450000.5');
});

test('they say where a project is before it has a point', async () => {
  const {device, projectId} = await share('name,lat,lon\nO,38,127', {});
  expect((await device.whereabouts.find(projectId)).anchors).toEqual([{n: 600000, e: 200000}]);
});

test('a set whose file is unreadable gives a reason, and no points', async () => {
  const {device, projectId, set} = await share('CP1,1.5,2.5', {crsId: null});
  const bytes = Buffer.from('{"version":1,"rows":[["A","","x","2",null]]}');
  const broken = {...set, fileId: await device.sharedFiles.put({projectId, name: 'x', bytes})};
  await expect(device.references.read(broken)).rejects.toThrow('reference.unreadable');
  expect(await device.references.inFrame(broken, CENTRAL)).toEqual([]);
});
