import {storePulled} from '../../../../src/services/sync/store/pulled.js';
import {createTestDevice} from '../../support/device.js';
import {newJob} from '../../support/records.js';

/** An offline phone whose user leads a project with one job. */
export const createProjectJob = async () => {
  const phone = await createTestDevice();
  const project = await phone.projects.create({name: 'Site', defaultCrsId: 'UTM-52N'});
  const [job] = await phone.store.commit([newJob(project.id)]);
  return {phone, job};
};

/** Hands the phone a record as a pull would. */
export const receive = async ({ledger}, collection, record) => {
  await storePulled(ledger, collection, [record]);
  return record;
};
