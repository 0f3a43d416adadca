import {useTranslation} from 'react-i18next';
import {useDialogs} from '../../context/DialogContext.jsx';
import {useServices} from '../../context/ServicesContext.jsx';
import {MAX_NAME} from '../../survey/records/points.js';
import {useAction} from '../useAction.js';

/** A function that asks for a point's new name, starting from the next free one, and stores it. */
export const useRenamePoint = () => {
  const {t} = useTranslation();
  const {points} = useServices();
  const {prompt} = useDialogs();

  const askFreeName = async (point, taken, message) => {
    const name = await prompt({
      title: t('syncWork.renameOne', {name: point.name}),
      message,
      label: t('point.newName'),
      initialText: await points.freeName(point.jobId, taken),
      maxLength: MAX_NAME,
      confirmLabel: t('common.save'),
    });
    const isTaken = name && (await points.named(point.jobId, name));
    return isTaken ? askFreeName(point, name, t('point.nameTaken')) : name;
  };

  const [rename] = useAction(async (point) => {
    const name = await askFreeName(point, point.name);
    if (name) await points.edit(point, {name});
  });
  return rename;
};
