import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {useDialogs} from '../../context/DialogContext.jsx';
import {useServices} from '../../context/ServicesContext.jsx';
import {useAccess} from '../useAccess.js';
import {useAction} from '../useAction.js';
import {useJob} from '../useJob.js';

const lastDeletedFirst = (a, b) => b.updatedAt - a.updatedAt;

export const useDeletedPoints = () => {
  const {t} = useTranslation();
  const {store, points} = useServices();
  const {toast} = useDialogs();
  const {job} = useJob();
  const {canEdit} = useAccess(job.projectId);
  const {
    data = [],
    isPending,
    refetch,
  } = useQuery({
    queryKey: ['deletedPoints', job.id],
    queryFn: async () => (await store.listDeleted('points', job.id)).sort(lastDeletedFirst),
    gcTime: 0,
    throwOnError: true,
  });

  const [restore] = useAction(async (point) => {
    const {name} = await points.restore(point);
    toast(t('point.restored', {name}));
    await refetch();
  });

  return {points: data, loading: isPending, canEdit, restore};
};
