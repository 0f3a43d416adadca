import {useMemo} from 'react';
import {heightRuns, rodHeightOf} from '../../survey/frame/heights.js';
import {byAge} from '../../survey/sync/envelope.js';
import {useAccess} from '../useAccess.js';
import {useJob, useJobPoints} from '../useJob.js';

/**
 * The open job's runs of one height, newest first. A last one, with no height of its own, holds
 * every GNSS point that the user may edit, for a wrong antenna offset.
 */
export const useHeightRuns = () => {
  const {points, loaded} = useJobPoints();
  const {canEdit} = useAccess(useJob().job.projectId);
  const runs = useMemo(() => {
    if (!loaded) return [];
    const oldestFirst = [...points].sort(byAge);
    const found = heightRuns(oldestFirst)
      .map((run) => ({...run, id: run.points[0].id, editable: canEdit(run.points[0])}))
      .reverse();
    if (found.filter((run) => run.source === 'gnss' && run.editable).length < 2) return found;
    const onPole = ({observation}) => observation.source === 'gnss' && rodHeightOf(observation);
    const all = oldestFirst.filter((point) => onPole(point) && canEdit(point));
    return [...found, {id: 'all', source: 'gnss', heightM: null, editable: true, points: all}];
  }, [points, loaded, canEdit]);
  return {runs, loaded};
};
