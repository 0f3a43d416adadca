import {useTranslation} from 'react-i18next';
import {useDialogs} from '../context/DialogContext.jsx';
import {useServices} from '../context/ServicesContext.jsx';
import {useAccess} from './useAccess.js';
import {useAction} from './useAction.js';
import {useDeviceQuery} from './useDeviceQuery.js';

const lastDeletedFirst = (a, b) => b.updatedAt - a.updatedAt;

/** The deleted records of a job or a project. `bringBack(record)` resolves to the restored one. */
export const useDeleted = (collection, {projectId, jobId}, bringBack) => {
  const {t} = useTranslation();
  const {store} = useServices();
  const {toast} = useDialogs();
  const {canEdit} = useAccess(projectId);
  const scopeId = jobId ?? projectId;
  const {data, isPending, refetch} = useDeviceQuery(['deleted', collection, scopeId], async () =>
    (await store.listDeleted(collection, scopeId)).sort(lastDeletedFirst),
  );

  const [restore] = useAction(async (record) => {
    const {name} = await bringBack(record);
    toast(t('point.restored', {name}));
    await refetch();
  });

  return {records: data ?? [], loading: isPending, canEdit, restore};
};
