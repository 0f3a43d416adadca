import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDialogs} from '../../context/DialogContext.jsx';
import {useServices} from '../../context/ServicesContext.jsx';
import {isCheck} from '../../survey/observations.js';
import {hasReason, isAcceptable, isOfProfile} from '../../survey/quality/issues.js';
import {MAX_ACCEPTANCE_NOTE} from '../../survey/records/report.js';
import {useRenamePoint} from '../points/useRenamePoint.js';
import {useAccess} from '../useAccess.js';
import {useAction} from '../useAction.js';

const wantsMeasuring = ({point, reasons}) => !isCheck(point) && reasons.some(isOfProfile);

/** Returns `actionsFor(issue)`: the menu items for all that this user can do about it. */
export const useIssueActions = (projectId) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {session, quality} = useServices();
  const {prompt, toast} = useDialogs();
  const {canAdd, canEdit} = useAccess(projectId);
  const rename = useRenamePoint();

  // Without the job's menu in between, so that Back returns to the list.
  const [goTo] = useAction(async ({jobId}, route, params) => {
    await session.open(jobId);
    navigation.navigate(route, params);
  });

  const [accept] = useAction(async (issue) => {
    const {name} = issue;
    const note = await prompt({
      title: t('quality.acceptTitle', {name}),
      message: t('quality.acceptMessage'),
      label: t('quality.note'),
      maxLength: MAX_ACCEPTANCE_NOTE,
      confirmLabel: t('quality.acceptConfirm'),
    });
    if (!note) return;
    await quality.accept(issue, note);
    toast(t('quality.acceptedToast', {name}));
  });

  const [withdraw] = useAction(({acceptance}) => quality.withdraw(acceptance));

  return (issue) => {
    const {id, collection, point, stake, setup, acceptance} = issue;
    const item = (icon, label, act) => ({icon, label, onPress: () => act(issue)});
    const link = (icon, label, ...to) => item(icon, label, () => goTo(issue, ...to));
    const mine = canEdit(point ?? setup);
    const measureRoute =
      point?.kind === 'control' ? ['Control', {name: point.name}] : ['MeasureAgain', {pointId: id}];

    return [
      hasReason(issue, 'conflict') &&
        link('git-compare', t('quality.resolve'), 'Conflict', {collection, id}),
      point && link('location', t('quality.openPoint'), 'Point', {pointId: id}),
      setup && link('telescope', t('quality.openSetup'), 'Setup', {setupId: id}),
      hasReason(issue, 'stakeout') &&
        canAdd &&
        link('flag', t('stake.again'), 'Stakeout', {
          target: {...stake.target, id: stake.record.targetId},
        }),
      point &&
        mine &&
        wantsMeasuring(issue) &&
        link('locate', t('point.measureAgain'), ...measureRoute),
      hasReason(issue, 'duplicateName') &&
        mine &&
        item('create', t('duplicate.rename'), () => rename(point)),
      !acceptance &&
        isAcceptable(issue) && {
          ...item('checkmark-done', t('quality.accept'), accept),
          ...(!mine && {disabled: true, detail: t('quality.notYours')}),
        },
      acceptance && canEdit(acceptance) && item('arrow-undo', t('quality.withdraw'), withdraw),
    ];
  };
};
