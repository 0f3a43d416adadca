import {useTranslation} from 'react-i18next';
import {useDialogs} from '../../context/DialogContext.jsx';
import {useServices} from '../../context/ServicesContext.jsx';
import {useAction} from '../useAction.js';

/** A function that shares a job as this device has it, unsent work included, without opening it. */
export const useRescueExport = () => {
  const {t} = useTranslation();
  const {exports, documents} = useServices();
  const {chooseOrCancel, withProgress} = useDialogs();

  const [exportJob] = useAction(async (jobId) => {
    const format = await chooseOrCancel({
      icon: 'share-outline',
      title: t('syncWork.exportTitle'),
      message: t('syncWork.exportMessage'),
      choices: [
        {value: 'tribrach', label: t('syncWork.exportWhole')},
        {value: 'csv', label: t('syncWork.exportCsv'), variant: 'tinted'},
      ],
    });
    if (!format) return;
    const build = (task) => exports.build(jobId, format, {t}, task);
    await documents.share(await withProgress(t('syncWork.exportTitle'), build));
  });
  return exportJob;
};
