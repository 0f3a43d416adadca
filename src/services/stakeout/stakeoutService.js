import {Problem} from '../../survey/problem.js';
import {MAX_NAME} from '../../survey/records/points.js';
import {skippedSections} from '../../survey/roads/sections.js';
import {stakedIds} from '../../survey/stakeout/stakeList.js';
import {newStakeRecord} from '../../survey/stakeout/stakes.js';
import {isWithdrawn, storedTarget} from '../../survey/stakeout/targets.js';

const MAX_TARGETS = 5000;

const SUFFIX = '-S';
const COUNTER_DIGITS = 5;

/** The open job's stake list and stake records. */
export const createStakeoutService = ({store, session, points}) => {
  const current = () => session.state.getState();
  const listed = (collection) => store.list(collection, current().job.id);

  const getPoint = (id) => session.points.get(id);

  const listedIds = async () => {
    const [entries, referenceSets] = await Promise.all([
      listed('stakeTargets'),
      store.list('referenceSets', current().job.projectId),
      session.whenLoaded(),
    ]);
    const ids = entries.map(({targetId}) => targetId);
    return new Set(ids.filter((id) => !isWithdrawn(id, {getPoint, referenceSets})));
  };

  const addTargets = async (targets, task) => {
    const {job, frame} = current();
    const present = await listedIds();
    const fresh = targets.filter(({id}) => !present.has(id));
    if (present.size + fresh.length > MAX_TARGETS) {
      throw new Problem('stakeList.tooLong', {max: MAX_TARGETS});
    }
    const entryFor = (target) => ({
      collection: 'stakeTargets',
      create: {jobId: job.id, ...storedTarget(frame, target)},
    });
    return store.commit(fresh.map(entryFor), task);
  };

  const removeEntries = (entries) =>
    store.commit(entries.map(({id}) => ({collection: 'stakeTargets', id, patch: {deleted: true}})));

  /** A free name for an as-staked point: `K12-S1`, and `K12-S2` when K12 is staked again. */
  const stakedName = (stem) =>
    points.freeName(
      current().job.id,
      `${stem.slice(0, MAX_NAME - SUFFIX.length - COUNTER_DIGITS)}${SUFFIX}1`,
    );

  /** The change that records `{kind, target, line}` as staked by `point`. */
  const stakeChange = (aim, point) => {
    const {job, frame} = current();
    const fields = newStakeRecord({frame, stakeTolM: job.stakeTolM, ...aim}, point);
    return {collection: 'stakeRecords', create: {jobId: job.id, ...fields}};
  };

  const setTolerance = (stakeTolM) =>
    store.commit([{collection: 'jobs', id: current().job.id, patch: {stakeTolM}}]);

  /** How many listed targets are not staked, and how many cross-sections were passed over. */
  const openWork = async () => {
    const [targetIds, records, alignments] = await Promise.all([
      listedIds(),
      listed('stakeRecords'),
      listed('alignments'),
    ]);
    const staked = stakedIds(records, getPoint);
    const open = Array.from(targetIds).filter((id) => !staked.has(id));
    return {
      openTargets: open.length,
      missingSections: alignments.flatMap((road) => skippedSections(road, session.list())).length,
    };
  };

  return {addTargets, removeEntries, stakedName, stakeChange, setTolerance, openWork};
};
