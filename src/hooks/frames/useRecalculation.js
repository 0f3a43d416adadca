import {useTranslation} from 'react-i18next';
import {boolean, mixed, object, string} from 'yup';
import {useDialogs} from '../../context/DialogContext.jsx';
import {useServices} from '../../context/ServicesContext.jsx';
import {hasDatumShift} from '../../survey/crs/index.js';
import {crsLabel} from '../../utils/describeCrs.js';
import {geoidChoice} from '../../utils/geoidInputs.js';
import {REQUIRED} from '../../utils/validation.js';
import {useForm} from '../useForm.js';
import {useIsSilent} from '../useIsSilent.js';
import {useProject} from '../useProjects.js';
import {useRecords} from '../useRecords.js';

const SCHEMA = object({
  crsId: string().required(REQUIRED),
  changeGeoid: boolean(),
  geoid: mixed().when('changeGeoid', {is: true, then: geoidChoice}),
});

/** The project's latest run, with a silent one counted as failed; null if it has had none. */
const useLatestRun = (projectId) => {
  const [run = null] = useRecords('recalculations', projectId).records;
  return useIsSilent(run, run?.status === 'running') ? {...run, status: 'failed'} : run;
};

export const useRecalculation = (projectId) => {
  const {t} = useTranslation();
  const {recalculation, sync} = useServices();
  const {confirm, withProgress} = useDialogs();
  const project = useProject(projectId);

  const form = useForm({
    schema: SCHEMA,
    initialValues: {
      crsId: project?.defaultCrsId,
      changeGeoid: false,
      geoid: {geoidKind: 'national', geoidFileId: null},
    },
    onSubmit: async (values, {resetForm}) => {
      const {crsId, changeGeoid, geoid} = values;
      const caution = hasDatumShift(crsId) ? `\n\n${t('amend.besselIsRough')}` : '';
      const agreed = await confirm({
        icon: 'calculator',
        title: t('recalculate.confirmTitle', {crs: crsLabel(t, crsId)}),
        message: t('recalculate.confirmMessage') + caution,
        confirmLabel: t('recalculate.start'),
      });
      if (!agreed) return;
      await withProgress(t('sync.sendingFirst'), (task) => sync.whenSent(projectId, task));
      await recalculation.run(projectId, {crsId, geoid: changeGeoid ? geoid : null});
      resetForm({values});
    },
  });

  return {project, form, run: useLatestRun(projectId), jobs: useRecords('jobs', projectId).records};
};
