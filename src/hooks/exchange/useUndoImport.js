import {useTranslation} from 'react-i18next';
import {useDialogs} from '../../context/DialogContext.jsx';
import {useServices} from '../../context/ServicesContext.jsx';
import {useAction} from '../useAction.js';

/** Gives `undo(entry)` for the imports of a job. */
export const useUndoImport = (jobId) => {
  const {t} = useTranslation();
  const {imports} = useServices();
  const {inform, toast, withProgress} = useDialogs();
  const [undo] = useAction(async (entry) => {
    const kept = await withProgress(t('importing.undoing'), (task) =>
      imports.undo(jobId, entry, task),
    );
    if (kept === 0) toast(t('importing.undone'));
    else await inform({title: t('importing.undone'), message: t('importing.kept', {count: kept})});
  });
  return undo;
};
