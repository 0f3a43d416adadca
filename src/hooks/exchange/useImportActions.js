import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDialogs} from '../../context/DialogContext.jsx';
import {useServices} from '../../context/ServicesContext.jsx';
import {describeImport} from '../../utils/describeImport.js';
import {useAction} from '../useAction.js';
import {useImportQuestions} from './useImportQuestions.js';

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

/** Where a previewed `file` can go. Each action asks what it must, and leaves the preview when done. */
export const useImportActions = (file, {job, projectId}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {imports, references} = useServices();
  const {inform, toast, withProgress} = useDialogs();
  const {confirmAxes, choosePolicy} = useImportQuestions();
  const undo = useUndoImport(job?.id);
  const working = (work) => withProgress(t('importing.working'), work);

  const intoJob = async () => {
    const policy = await choosePolicy(await imports.duplicates(job, file.listing.points));
    if (!policy) return;
    const entry = await working((task) => imports.run(job, {...file, policy}, task));
    const undoable = entry.added + entry.replaced > 0;
    navigation.goBack();
    toast(
      describeImport(t, entry),
      undoable && {label: t('common.undo'), onPress: () => undo(entry)},
    );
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

  return useAction(async (destination) => {
    if (await confirmAxes(file)) await {intoJob, asNewJob, asReference}[destination]();
  });
};
