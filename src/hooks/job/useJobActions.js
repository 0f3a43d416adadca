import {useTranslation} from 'react-i18next';
import {useDialogs} from '../../context/DialogContext.jsx';
import {useServices} from '../../context/ServicesContext.jsx';
import {Problem} from '../../survey/problem.js';
import {useAccess} from '../useAccess.js';
import {useAction} from '../useAction.js';

export const useJobActions = (projectId) => {
  const {t} = useTranslation();
  const {store, sync, jobs} = useServices();
  const {confirm, confirmDelete, toast, toastWithUndo, withProgress} = useDialogs();
  const {isLead, canEdit} = useAccess(projectId);

  const [remove] = useAction(async (job) => {
    if (!isLead && !(await store.list('points', job.id)).every(canEdit)) {
      throw new Problem('jobList.holdsOthersPoints');
    }
    const {name} = job;
    const agreed = await confirmDelete({
      title: t('jobList.deleteTitle', {name}),
      message: projectId ? t('jobList.deleteMessage') : t('jobList.deleteLocalMessage'),
    });
    if (!agreed) return;
    await jobs.remove(job);
    toastWithUndo(t('jobList.deleted', {name}), () => jobs.restore(job));
  });

  const [move] = useAction(async (job, project) => {
    const agreed = await confirm({
      icon: 'cloud-upload',
      title: t('jobList.moveTitle', {name: job.name}),
      message: t('jobList.moveMessage', {project: project.name}),
      confirmLabel: t('jobList.moveConfirm'),
    });
    if (!agreed) return;
    const work = () => sync.moveJob(job.id, project.id);
    await withProgress(t('jobList.moving'), work, {cancellable: false});
    toast(t('jobList.moved', {project: project.name}));
  });

  return {remove, move};
};
