import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useDialogs} from '../../context/DialogContext.jsx';
import {useServices} from '../../context/ServicesContext.jsx';
import {useAction} from '../useAction.js';
import {useWork} from '../useWork.js';

/** A set's points in its own coordinates, as `useWork` gives them. */
export const useSetPoints = ({projectId, fileId}) => {
  const {references} = useServices();
  return useWork(
    useCallback(() => references.read({projectId, fileId}), [references, projectId, fileId]),
  );
};

export const useSetActions = () => {
  const {t} = useTranslation();
  const {references} = useServices();
  const {confirmDelete, toastWithUndo} = useDialogs();

  const [remove] = useAction(async ({id, name}) => {
    const agreed = await confirmDelete({
      title: t('reference.removeQuestion', {name}),
      message: t('reference.removeMessage'),
      confirmLabel: t('common.remove'),
    });
    if (!agreed) return;
    await references.remove(id);
    toastWithUndo(t('reference.removed', {name}), () => references.restore(id));
  });

  return {remove, rename: references.rename};
};
