import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useDialogs} from '../../context/DialogContext.jsx';
import {useServices} from '../../context/ServicesContext.jsx';
import {useAction} from '../useAction.js';

/** One file of a report: whether it is `onDevice`, and the two ways to hand it on. */
export const useReportFile = (projectId, file) => {
  const {t} = useTranslation();
  const {reports, documents, sharedFiles} = useServices();
  const {withProgress, toast} = useDialogs();
  const {name, fileId} = file;
  const arrivals = useStore(sharedFiles.state, ({version}) => version);
  const {data: onDevice} = useQuery({
    queryKey: ['hasFile', fileId, arrivals],
    queryFn: () => sharedFiles.has(fileId),
    placeholderData: keepPreviousData,
  });

  const read = () =>
    withProgress(t('reports.opening', {name}), (task) => reports.read(projectId, file, task), {
      cancellable: false,
    });
  const [share] = useAction(async () => documents.share(await read()));
  const [save] = useAction(async () => {
    if (await documents.save(await read())) toast(t('reports.saved', {name}));
  });

  return {onDevice, share, save};
};
