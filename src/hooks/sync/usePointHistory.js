import {useTranslation} from 'react-i18next';
import {useDialogs} from '../../context/DialogContext.jsx';
import {useServices} from '../../context/ServicesContext.jsx';
import {isCheck} from '../../survey/observations.js';
import {earlierVersions, restoring} from '../../survey/sync/history.js';
import {useAccess} from '../useAccess.js';
import {useAction} from '../useAction.js';
import {useRecord} from '../useRecords.js';
import {useStoreQuery} from '../useStoreQuery.js';
import {useDeriver} from './useDeriver.js';

/** A point's `current` version and its `earlier` ones, all derived in the job's present frame. */
export const usePointHistory = (pointId) => {
  const {t} = useTranslation();
  const {store, points} = useServices();
  const {toast} = useDialogs();
  const point = useRecord('points', pointId);
  const history = useStoreQuery(['pointHistory', pointId], () => store.pointHistory(pointId));
  const deriver = useDeriver(point?.jobId);
  const {canEdit} = useAccess(point?.projectId);

  const [restore] = useAction(async (version) => {
    const keepsName = isCheck(version) || (!point.deleted && version.name === point.name);
    const name = keepsName ? version.name : await points.freeName(point.jobId, version.name);
    await store.commit([restoring(pointId, {...version, name})]);
    toast(t('point.restored', {name}));
  });

  if (!point || !history || !deriver) return {};
  const derived = (version) => ({...version, ...deriver.results(version)});
  return {
    current: derived(point),
    earlier: earlierVersions(point, history).map(derived),
    restore: canEdit(point) ? restore : null,
  };
};
