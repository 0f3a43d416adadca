import {useNavigation} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDialogs} from '../../context/DialogContext.jsx';
import {useServices} from '../../context/ServicesContext.jsx';
import {SITE_CRS_ID} from '../../survey/crs/index.js';
import {DRAWING_UNITS, likelyUnits} from '../../survey/drawing/units.js';
import {keyedCrsId} from '../../survey/frame/index.js';
import {skippedTotal} from '../../utils/describeDrawing.js';
import {joinParts} from '../../utils/format.js';
import {useAction} from '../useAction.js';
import {useJob} from '../useJob.js';
import {useProject} from '../useProjects.js';
import {useWork} from '../useWork.js';

const asTag = (crsId) => (crsId === SITE_CRS_ID ? null : (crsId ?? null));

/** Where the drawing will be kept, and the system that it is most likely in. */
const useDestination = (projectId) => {
  const {job, frame} = useJob();
  const project = useProject(projectId);
  return projectId
    ? {home: {projectId}, crsId: asTag(project?.defaultCrsId)}
    : {home: {projectId: job.projectId, jobId: job.id}, crsId: keyedCrsId(frame)};
};

/** The choices, preview and saving of an `opened` DXF, for the open job or for a project. */
export const useDrawingImport = ({name, opened, projectId}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {drawings} = useServices();
  const {withProgress, toastWithUndo} = useDialogs();
  const {home, crsId} = useDestination(projectId);
  const {parsed, declaredUnits, positions} = opened;
  const [choices, setChoices] = useState(() => ({
    crsId,
    units: likelyUnits(declaredUnits, positions, crsId !== null),
    swapped: false,
    encoding: null,
  }));
  const {units, swapped, encoding} = choices;

  const preview = useWork(
    useCallback(
      ({signal}) => drawings.preview(parsed, {units, swapped, encoding}, {signal}),
      [drawings, parsed, units, swapped, encoding],
    ),
  );

  const choose = (changes) => setChoices((last) => ({...last, ...changes}));

  const chooseReading = ({metresPerUnit, ...reading}) => {
    const match = Object.keys(DRAWING_UNITS).find(
      (key) => DRAWING_UNITS[key] === Number(metresPerUnit),
    );
    choose({...reading, units: match});
  };

  const [save, saving] = useAction(async () => {
    const {count, skipped} = preview.result;
    const entry = await withProgress(t('drawings.saving'), (task) =>
      drawings.add({...home, ...choices, parsed, name}, task),
    );
    const report = joinParts(
      t('drawings.imported', {count}),
      skipped.size > 0 && t('drawings.skipped', {count: skippedTotal(skipped)}),
    );
    toastWithUndo(report, () => drawings.remove(entry));
    if (projectId) {
      navigation.goBack();
    } else {
      navigation.popTo('Job');
      navigation.navigate('Plan');
    }
  });

  return {
    choices,
    choose,
    reading: {crsId: choices.crsId, swapped, metresPerUnit: DRAWING_UNITS[units]},
    chooseReading,
    preview,
    save,
    saving,
  };
};
