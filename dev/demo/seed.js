import {readGeoid} from '../../src/formats/geoid/index.js';
import {runToEnd} from '../../src/survey/slices.js';
import {createCloudDevice} from '../../test/cloud/support/device.js';
import {DEMO_GEOID_NAME, demoGeoidText} from './demoGeoid.js';
import {doFieldwork} from './fieldwork.js';
import {createLogin, LOGINS} from './logins.js';
import {CONTROL, CRS_ID, designDrawing, PILES} from './site.js';

/** Builds the demo project on a device through the app's own services. Resolves to its job. */
export const buildDemoProject = async (device) => {
  const {projects, geoids, jobs, session, references, drawings} = device;
  const {id: projectId} = await projects.create({name: 'Demo site', defaultCrsId: CRS_ID});
  const grid = runToEnd(readGeoid(Buffer.from(demoGeoidText())));
  const geoid = await geoids.install({...grid, projectId, name: DEMO_GEOID_NAME, kind: 'user'});
  const job = await jobs.create({
    projectId,
    name: 'Demo survey',
    crsId: CRS_ID,
    geoidKind: 'user',
    geoidFileId: geoid.id,
    antennaHeightM: '2',
  });
  await session.open(job.id);

  const share = async (name, points) => {
    const set = await references.add({projectId, name, points, reading: {crsId: CRS_ID}});
    return references.inFrame(set, session.state.getState().frame);
  };
  const [benchmark] = await share('Site control', CONTROL);
  const piles = await share('Piles', PILES);
  const {parsed} = await drawings.open(designDrawing());
  await drawings.add({parsed, projectId, name: 'Site plan', crsId: CRS_ID, units: 'm'});

  await doFieldwork(device, {benchmark, piles});
  return job;
};

/** Fills the emulators with the dev logins and the demo project. */
export const seedDemo = async () => {
  const [lead, crew] = await Promise.all(LOGINS.map(createLogin));
  const device = await createCloudDevice(lead);
  const {projectId} = await buildDemoProject(device);
  await device.sync.whenSent(projectId);
  await device.team.invite({projectId, email: crew.email, role: 'member'});
  await device.kill();
};
