import {useTranslation} from 'react-i18next';
import {useDialogs} from '../../context/DialogContext.jsx';
import {useServices} from '../../context/ServicesContext.jsx';
import {controlSummary} from '../../survey/checks/control.js';
import {withoutObservation} from '../../survey/observations.js';
import {useAccess} from '../useAccess.js';
import {useAction} from '../useAction.js';
import {useJob} from '../useJob.js';

export const useSessions = (point) => {
  const {t} = useTranslation();
  const {points} = useServices();
  const {chooseOrCancel} = useDialogs();
  const {job, deriver} = useJob();
  const editable = useAccess(job.projectId).canEdit(point);
  const summary = controlSummary(point, deriver);

  const [removeOne] = useAction(async () => {
    const index = await chooseOrCancel({
      icon: 'trash',
      tone: 'danger',
      title: t('control.remove'),
      message: t('control.removeMessage'),
      choices: summary.sessions.map((_, value) => ({
        value,
        label: `${t('control.session')} ${value + 1}`,
        variant: 'danger',
      })),
    });
    if (index != null) await points.edit(point, withoutObservation(point, index));
  });

  return {summary, editable, removeOne};
};
