import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDialogs} from '../../context/DialogContext.jsx';
import {useServices} from '../../context/ServicesContext.jsx';
import {MAX_GEOID_BYTES, readGeoid} from '../../formats/geoid/index.js';
import {gridValues} from '../../survey/geoid/grid.js';
import {runInSlices} from '../../survey/slices.js';
import {useAction} from '../useAction.js';

const guessKind = (name) => (/kngeoid/i.test(name) ? 'national' : 'user');

/**
 * Picks and reads a geoid file, and holds it as `preview` until the user saves it or backs out.
 * Render `<GeoidPreviewModal {...preview} />` while there is one.
 */
export const useGeoidInstall = (projectId, onInstalled) => {
  const {t} = useTranslation();
  const {documents, geoids} = useServices();
  const {withProgress, toast} = useDialogs();
  const [model, setModel] = useState(null);

  /** Reads `file`, or one that the user picks now. */
  const [open, busy] = useAction(async ({kind, file: given} = {}) => {
    const file = given ?? (await documents.pick({maxBytes: MAX_GEOID_BYTES}));
    if (!file) return;
    const read = (task) => runInSlices(readGeoid(file.bytes), task);
    const {grid, format, name} = await withProgress(t('geoids.reading'), read);
    setModel({
      grid,
      format,
      values: gridValues(grid),
      name: name ?? file.name.replace(/\.\w+$/, ''),
      kind: kind ?? guessKind(file.name),
    });
  });

  const onClose = () => setModel(null);
  const onSave = async (named) => {
    const file = await geoids.install({...model, ...named, projectId});
    onClose();
    toast(t('geoids.installed', {name: file.name}));
    onInstalled?.(file);
  };

  return {open, busy, preview: model && {model, onSave, onClose}};
};
