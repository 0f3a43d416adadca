import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useDialogs} from '../../context/DialogContext.jsx';
import {useServices} from '../../context/ServicesContext.jsx';
import {isCheck} from '../../survey/observations.js';
import {useAccess} from '../useAccess.js';
import {useAction} from '../useAction.js';
import {useJob, useJobPoint} from '../useJob.js';
import {useMemberName} from '../useMembers.js';
import {usePointFindings} from './usePointFindings.js';

export const usePointDetail = (pointId) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {points, session} = useServices();
  const {confirmDelete, toastWithUndo} = useDialogs();
  const {projectId} = useJob().job;
  const {canEdit} = useAccess(projectId);
  const nameOf = useMemberName(projectId);
  const point = useJobPoint(pointId);
  const loaded = useStore(session.state, (state) => state.loaded);
  const findingsOf = usePointFindings();

  const [remove] = useAction(async () => {
    // A check bears the name of its known point, which is not what is being deleted.
    const name = isCheck(point) ? t('checks.named', {name: point.name}) : point.name;
    const agreed = await confirmDelete({
      title: t('point.deleteTitle', {name}),
      message: t('point.deleteMessage'),
    });
    if (!agreed) return;
    await points.remove(point);
    navigation.goBack();
    toastWithUndo(t('point.deleted', {name}), () => points.restore(point), t('point.restore'));
  });

  if (!point) return {loaded};
  const author = nameOf(point.createdBy);
  return {point, findings: findingsOf(point), author, editable: canEdit(point), remove};
};
