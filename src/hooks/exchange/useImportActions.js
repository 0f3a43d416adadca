import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDialogs} from '../../context/DialogContext.jsx';
import {useServices} from '../../context/ServicesContext.jsx';
import {describeImport} from '../../utils/describeImport.js';
import {useAction} from '../useAction.js';
import {useImportQuestions} from './useImportQuestions.js';
import {useUndoImport} from './useUndoImport.js';

/** Where a previewed `file` can go. Each action asks what it must, and leaves the preview when done. */
export const useImportActions = (file, {job, projectId}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {imports, references} = useServices();
  const {inform, toast, toastWithUndo, withProgress} = useDialogs();
  const {confirmAxes, choosePolicy} = useImportQuestions();
  const undo = useUndoImport(job?.id);
  const working = (work) => withProgress(t('importing.working'), work);

  const intoJob = async () => {
    const policy = await choosePolicy(await imports.duplicates(job, file.listing.points));
    if (!policy) return;
    const entry = await working((task) => imports.run(job, {...file, policy}, task));
    const undoable = entry.added + entry.replaced > 0;
    navigation.goBack();
    if (undoable) toastWithUndo(describeImport(t, entry), () => undo(entry));
    else toast(describeImport(t, entry));
  };

  const asNewJob = async () => {
    const {name} = await working((task) => imports.restoreJob(job.projectId, file, task));
    navigation.goBack();
    await inform({
      icon: 'checkmark',
      title: t('archive.restored'),
      message: t('archive.restoredAs', {name}),
    });
  };

  const asReference = async () => {
    const set = {projectId, name: file.name, points: file.listing.points, reading: file.settings};
    const {count} = await working((task) => references.add(set, task));
    navigation.goBack();
    toast(t('reference.added', {count}));
  };

  const destinations = {intoJob, asNewJob, asReference};
  return useAction(async (destination) => {
    if (await confirmAxes(file)) await destinations[destination]();
  });
};
