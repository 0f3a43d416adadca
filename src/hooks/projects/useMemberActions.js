import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDialogs} from '../../context/DialogContext.jsx';
import {useServices} from '../../context/ServicesContext.jsx';
import {useAction} from '../useAction.js';

export const useMemberActions = (project) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {team, uid} = useServices();
  const {confirm, toast, withProgress} = useDialogs();
  const projectId = project.id;

  const save = (change) => withProgress(t('members.saving'), change, {cancellable: false});

  const mayStepDown = () =>
    confirm({
      tone: 'danger',
      icon: 'person',
      title: t('members.stepDownTitle'),
      message: t('members.stepDownMessage'),
      confirmLabel: t('members.stepDown'),
    });

  const [setRole] = useAction(async ({userId}, role) => {
    if (userId === uid && !(await mayStepDown())) return;
    await save(() => team.setRole({projectId, userId, role}));
    toast(t('members.roleChanged'));
  });

  const [remove] = useAction(async ({userId, displayName: name}) => {
    const agreed = await confirm({
      tone: 'danger',
      icon: 'person-remove',
      title: t('members.removeTitle', {name}),
      message: t('members.removeMessage'),
      confirmLabel: t('common.remove'),
    });
    if (!agreed) return;
    await save(() => team.removeMember({projectId, userId}));
    toast(t('members.removed', {name}));
  });

  const [leave] = useAction(async () => {
    const {name} = project;
    const agreed = await confirm({
      tone: 'danger',
      icon: 'exit',
      title: t('projects.leaveTitle', {name}),
      message: t('projects.leaveMessage'),
      confirmLabel: t('projects.leaveConfirm'),
    });
    if (!agreed) return;
    await withProgress(t('sync.sendingFirst'), ({signal}) => team.leave(projectId, {signal}));
    navigation.popToTop();
    toast(t('projects.left', {name}));
  });

  return {setRole, remove, leave};
};
