import {useMemo} from 'react';
import {designTargets, isWithdrawn} from '../../survey/stakeout/targets.js';
import {useReferencePoints} from '../exchange/useReferencePoints.js';
import {useJob, useJobPoints} from '../useJob.js';
import {useRecords} from '../useRecords.js';
import {useStakeContext} from './useStakeContext.js';
import {useStakeRecords} from './useStakeRecords.js';

/** The list's entries, less those of a superseded design. */
const useEntries = () => {
  const {job} = useJob();
  const {getPoint} = useStakeContext();
  const {loaded: pointsLoaded} = useJobPoints();
  const {records, loaded} = useRecords('stakeTargets', job.id);
  const {records: referenceSets, loaded: setsLoaded} = useRecords('referenceSets', job.projectId);
  const entries = useMemo(
    () => records.filter(({targetId}) => !isWithdrawn(targetId, {getPoint, referenceSets})),
    [records, getPoint, referenceSets],
  );
  return {entries, loaded: loaded && setsLoaded && pointsLoaded};
};

/** The targets that are still `open`. Until someone makes a list, every design point is one. */
export const useStakeList = () => {
  const {frame, getPoint} = useStakeContext();
  const {points} = useJobPoints();
  const references = useReferencePoints();
  const {entries, loaded: listLoaded} = useEntries();
  const {records, staked, loaded} = useStakeRecords();
  const automatic = listLoaded && entries.length === 0;
  const referencesById = useMemo(
    () => new Map(references.map((one) => [one.id, one])),
    [references],
  );

  const open = useMemo(() => {
    const listed = new Set(entries.map(({targetId}) => targetId));
    const targets = automatic
      ? designTargets(frame, points, references)
      : Array.from(listed, (id) => getPoint(id) ?? referencesById.get(id));
    return targets.filter((target) => target?.n != null && !staked.has(target.id));
  }, [automatic, frame, points, references, entries, getPoint, referencesById, staked]);

  return {open, entries, records, automatic, loaded: loaded && listLoaded};
};
