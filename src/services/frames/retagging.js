import {RETAGGERS, retagPoint, tagOfCrs, untagPoint} from '../../survey/frame/retag.js';

const patches = (collection, records, patchOf) =>
  records
    .map((record) => ({collection, id: record.id, patch: patchOf(record)}))
    .filter(({patch}) => patch);

const tagsBetween = (before, after) => ({from: tagOfCrs(before.crsId), to: tagOfCrs(after.crsId)});

const otherRecords = async (store, jobId, tags) => {
  const lists = Object.entries(RETAGGERS).map(async ([collection, retag]) =>
    patches(collection, await store.list(collection, jobId), (record) => retag(record, tags)),
  );
  return (await Promise.all(lists)).flat();
};

/** The changes that let a job's typed coordinates keep their numbers in the system of `next`. */
export const retagging = async (store, {job, points}, next) => {
  const tags = tagsBetween(job, next);
  const others = await otherRecords(store, job.id, tags);
  return {
    retagged: others.map(({id}) => id),
    changes: patches('points', points, (point) => retagPoint(point, tags)).concat(others),
  };
};

/** The changes that take back a frame's retagging, on the way to `previous`. */
export const untagging = async (store, {job, points}, {retagged}, previous) => {
  const tags = tagsBetween(job, previous);
  const others = (await otherRecords(store, job.id, tags)).filter(({id}) => retagged.includes(id));
  return patches('points', points, (point) => untagPoint(point, tags)).concat(others);
};
