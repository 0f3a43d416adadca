import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDialogs} from '../../context/DialogContext.jsx';
import {useServices} from '../../context/ServicesContext.jsx';
import {computeDraft, draftObstacle} from '../../survey/localization/draft.js';
import {pairByName} from '../../survey/localization/pairs.js';
import {describeFault} from '../../utils/describeLocalization.js';
import {useReferencePoints} from '../exchange/useReferencePoints.js';
import {useAction} from '../useAction.js';
import {useJob} from '../useJob.js';
import {useAmendment} from './useAmendment.js';
import {useLocalizationDraft} from './useLocalizationDraft.js';

/** The localization screen. Once computed, the result follows every change to the pairs. */
export const useLocalization = () => {
  const {t} = useTranslation();
  const {amendments, session} = useServices();
  const {confirm, inform, toast} = useDialogs();
  const {job, frame} = useJob();
  const reference = useReferencePoints();
  const editor = useLocalizationDraft();
  const {amend, review} = useAmendment();
  const [computing, setComputing] = useState(Boolean(job.localization));

  const {draft} = editor;
  const obstacle = useMemo(() => draftObstacle(frame, draft), [frame, draft]);
  const result = useMemo(
    () => (computing && !obstacle ? computeDraft(frame, draft) : null),
    [computing, obstacle, frame, draft],
  );

  const setLocalization = (localization, view) =>
    amend((task) => amendments.planFrame(job.id, {localization}, task), view);

  const acceptsFault = () =>
    confirm({
      tone: 'danger',
      icon: 'warning',
      title: t('localization.faultTitle'),
      message: describeFault(t, result),
      confirmLabel: t('localization.applyAnyway'),
    });

  const [apply] = useAction(async () => {
    if (result.fault && !(await acceptsFault())) return;
    const view = {title: t('localization.applyTitle'), done: t('localization.applied')};
    if (await setLocalization(result.localization, view)) await editor.change({applied: true});
  });

  const [remove] = useAction(() =>
    setLocalization(null, {title: t('localization.remove'), done: t('localization.removed')}),
  );

  const [addByName] = useAction(async () => {
    await session.whenLoaded();
    const found = pairByName(session.list().concat(reference), draft.pairs);
    if (found.length === 0) {
      await inform({
        icon: 'link',
        title: t('localization.noNames'),
        message: t('localization.noNamesMessage'),
      });
      return;
    }
    await editor.addPairs(found);
    toast(t('localization.paired', {count: found.length}));
  });

  const compute = () => setComputing(true);
  return {...editor, obstacle, result, review, compute, apply, remove, addByName};
};
