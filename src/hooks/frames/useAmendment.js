import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDialogs} from '../../context/DialogContext.jsx';
import {useServices} from '../../context/ServicesContext.jsx';

/**
 * Corrects a job in three steps: work out a plan, show how far points will move, and apply it.
 * Render `<MovementModal review={review} />` beside the screen that calls `amend`.
 */
export const useAmendment = () => {
  const {t} = useTranslation();
  const {amendments} = useServices();
  const {withProgress, toast, toastWithUndo} = useDialogs();
  const [review, setReview] = useState(null);

  const ask = (question) =>
    new Promise((answer) => setReview({...question, answer})).finally(() => setReview(null));

  // The answer is true to apply, null to give up, or other options to plan with.
  const agreeOn = async (makePlan, view, options = {}) => {
    const plan = await withProgress(t('amend.working'), (task) => makePlan(task, options));
    if (plan.movement.total === 0 && !plan.canKeepTyped) return plan;
    const answer = await ask({...view, plan, options});
    if (answer === true) return plan;
    return answer && agreeOn(makePlan, view, answer);
  };

  const store = (plan, also) =>
    withProgress(t('amend.applying'), (task) => amendments.apply(plan, {...task, also}));

  const undo = async (plan) => {
    await store(await withProgress(t('amend.working'), plan.undo));
    toast(t('amend.undone'));
  };

  /** Resolves to whether it was applied. `makePlan(task, options)` is one of `amendments.plan…`. */
  const amend = async (makePlan, {done, also, ...view}) => {
    const plan = await agreeOn(makePlan, view);
    if (!plan) return false;
    await store(plan, also);
    if (plan.undo) toastWithUndo(done, () => undo(plan));
    else toast(done);
    return true;
  };

  return {amend, review};
};
