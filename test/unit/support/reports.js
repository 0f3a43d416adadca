import {resolve} from 'node:path';
import {makeDeliverables} from '../../../functions/src/report/deliverables.js';

const fontPath = (weight) =>
  resolve(`node_modules/@expo-google-fonts/noto-sans-kr/${weight}/NotoSansKR_${weight}.ttf`);

/** What `makeDeliverables` takes, read from a device in place of the cloud. */
export const reportRequest = async (device, jobs, options) => ({
  uid: device.uid,
  language: 'en',
  utcOffsetMinutes: 540,
  issuedAt: Date.UTC(2027, 0, 8, 9),
  project: device.projects.find(jobs[0].projectId) ?? {name: 'Site'},
  members: [{userId: device.uid, role: 'lead', active: true, displayName: 'Lead'}],
  codes: await device.codes.load(jobs[0].projectId),
  jobs: await Promise.all(
    jobs.map(async ({id}) => ({
      ...(await device.quality.load(id)),
      alignments: await device.store.list('alignments', id),
    })),
  ),
  ...options,
});

/** The deliverables of a device's jobs, with the bytes of the first file of each kind by that kind. */
export const deliverablesOf = async (...wanted) => {
  const fonts = {regular: fontPath('400Regular'), bold: fontPath('700Bold')};
  const made = await makeDeliverables(await reportRequest(...wanted), {fonts});
  return {
    ...made,
    ...Object.fromEntries(made.files.map(({kind, bytes}) => [kind, bytes]).reverse()),
  };
};
