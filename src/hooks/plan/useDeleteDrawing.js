import {useTranslation} from 'react-i18next';
import {useDialogs} from '../../context/DialogContext.jsx';
import {useServices} from '../../context/ServicesContext.jsx';
import {useAction} from '../useAction.js';

/** `[remove, busy]` for a drawing of the open job. */
export const useDeleteDrawing = () => {
  const {t} = useTranslation();
  const {drawings} = useServices();
  const {confirmDelete, toastWithUndo} = useDialogs();
  return useAction(async ({id, name}) => {
    const agreed = await confirmDelete({
      title: t('drawings.deleteTitle'),
      message: t('drawings.deleteMessage', {name}),
    });
    if (!agreed) return;
    const entry = {collection: 'drawings', id};
    await drawings.remove(entry);
    toastWithUndo(t('drawings.deleted'), () => drawings.restore(entry));
  });
};
