import {useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDialogs} from '../../context/DialogContext.jsx';
import {useServices} from '../../context/ServicesContext.jsx';
import {Problem} from '../../survey/problem.js';
import {withSolvedIps} from '../../survey/roads/editing.js';
import {useAccess} from '../useAccess.js';
import {useAction} from '../useAction.js';
import {useDiscardGuard} from '../useDiscardGuard.js';
import {useJob} from '../useJob.js';

const solve = (draft) => {
  try {
    return {alignment: withSolvedIps(draft)};
  } catch (problem) {
    if (!(problem instanceof Problem)) throw problem;
    return {problem};
  }
};

/** Edits a copy of an alignment. There is either a whole `alignment`, or the IP table's `problem`. */
export const useAlignmentEditor = (original, onDone) => {
  const {t} = useTranslation();
  const {alignments} = useServices();
  const {confirmDelete, toast, toastWithUndo} = useDialogs();
  const {canAdd, canEdit} = useAccess(useJob().job.projectId);
  const [edited, setDraft] = useState(null);
  const [done, setDone] = useState(false);
  const draft = edited ?? original;
  const {alignment, problem} = useMemo(() => solve(draft), [draft]);

  useDiscardGuard(edited != null && !done);
  useEffect(() => {
    if (done) onDone();
  }, [done, onDone]);

  const [save, saving] = useAction(async () => {
    await alignments.save([alignment]);
    toast(t('alignment.saved'));
    setDone(true);
  });

  const [remove] = useAction(async () => {
    const agreed = await confirmDelete({
      title: t('alignment.deleteTitle', {name: original.name}),
      message: t('alignment.deleteMessage'),
    });
    if (!agreed) return;
    await alignments.remove(original.id);
    toastWithUndo(t('alignment.deleted'), () => alignments.restore(original.id));
    setDone(true);
  });

  const editable = original.id ? canEdit(original) : canAdd;
  const unsaved = edited != null || !original.id;
  return {draft, setDraft, alignment, problem, editable, unsaved, save, saving, remove};
};
