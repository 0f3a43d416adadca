import {useTranslation} from 'react-i18next';
import {useDialogs} from '../../context/DialogContext.jsx';
import {useServices} from '../../context/ServicesContext.jsx';
import {useAccess} from '../useAccess.js';
import {useAction} from '../useAction.js';
import {useJob} from '../useJob.js';

/** Changes to the stake list. A member removes only the entries that they added. */
export const useStakeListActions = (entries) => {
  const {t} = useTranslation();
  const {stakeout} = useServices();
  const {confirm, withProgress} = useDialogs();
  const {canAdd, canEdit} = useAccess(useJob().job.projectId);
  const own = entries.filter((entry) => canEdit(entry));

  const [add] = useAction((targets) =>
    withProgress(t('stakeList.add'), (task) => stakeout.addTargets(targets, task)),
  );
  const [remove] = useAction((target) =>
    stakeout.removeEntries(own.filter(({targetId}) => targetId === target.id)),
  );
  const [clear] = useAction(async () => {
    const title = t('stakeList.clear');
    const question = {tone: 'danger', icon: 'trash', title, message: t('stakeList.clearMessage')};
    if (await confirm({...question, confirmLabel: t('common.clear')})) {
      await stakeout.removeEntries(own);
    }
  });

  return {canAdd, removable: new Set(own.map(({targetId}) => targetId)), add, remove, clear};
};
