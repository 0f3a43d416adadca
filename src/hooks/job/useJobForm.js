import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {object, string} from 'yup';
import {useServices} from '../../context/ServicesContext.jsx';
import {DEFAULT_CRS_ID} from '../../survey/crs/index.js';
import {defaultGeoidKind, JOB_DEFAULTS} from '../../survey/frame/settings.js';
import {HEIGHTS} from '../../survey/heights.js';
import {MAX_JOB_NAME} from '../../survey/records/frames.js';
import {pickFields} from '../../survey/sync/collections.js';
import {isSame} from '../../survey/sync/envelope.js';
import {formatMetres} from '../../utils/format.js';
import {geoidChoice} from '../../utils/geoidInputs.js';
import {REQUIRED, requiredText, typedNumber} from '../../utils/validation.js';
import {useAmendment} from '../frames/useAmendment.js';
import {useReceiverZone} from '../frames/useReceiverZone.js';
import {useForm} from '../useForm.js';
import {useProject} from '../useProjects.js';
import {useOpenJob} from './useOpenJob.js';

const tolerance = () => typedNumber({min: 0.001, max: 100});

const SCHEMA = object({
  name: requiredText(MAX_JOB_NAME),
  crsId: string().required(REQUIRED),
  geoid: geoidChoice(),
  antennaHeightM: typedNumber(HEIGHTS.gnss),
  hTolM: tolerance(),
  vTolM: tolerance(),
  stakeTolM: tolerance(),
});

const defaultGeoid = (crsId) => ({geoidKind: defaultGeoidKind(crsId), geoidFileId: null});

const valuesOf = ({name, crsId, geoidKind, geoidFileId, ...job}) => ({
  name,
  crsId,
  geoid: {geoidKind, geoidFileId: geoidFileId ?? null},
  ...Object.fromEntries(Object.keys(JOB_DEFAULTS).map((key) => [key, formatMetres(job[key])])),
});

// Only what the user touched is saved, so a recalculation that arrives meanwhile is not undone.
const touched = (values, initialValues) => {
  const initial = SCHEMA.cast(initialValues);
  const names = Object.keys(values).filter((name) => !isSame(values[name], initial[name]));
  return pickFields(values, names);
};

/** The form for a new job in `projectId`, or for an existing `job`. */
export const useJobForm = ({projectId, job}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {jobs, amendments, store} = useServices();
  const openJob = useOpenJob();
  const {amend, review} = useAmendment();
  const {suggestedId} = useReceiverZone();
  const usualCrsId = useProject(projectId)?.defaultCrsId ?? suggestedId ?? DEFAULT_CRS_ID;
  const [initialValues] = useState(() =>
    valuesOf(job ?? {name: '', crsId: usualCrsId, ...defaultGeoid(usualCrsId), ...JOB_DEFAULTS}),
  );

  const create = async ({geoid, ...values}) => {
    const {id} = await jobs.create({projectId, ...values, ...geoid});
    await openJob(id, 'Job', {replace: true});
  };

  const changeFrame = (wanted, also) =>
    amend((task, options) => amendments.planFrame(job.id, {...wanted, ...options}, task), {
      title: t('jobEditor.reviewTitle'),
      done: t('jobEditor.changed'),
      also,
    });

  const update = async (values) => {
    const {crsId, geoid, ...patch} = touched(values, initialValues);
    const edits = [{collection: 'jobs', id: job.id, patch}];
    if (!crsId && !geoid) await store.commit(edits);
    else if (!(await changeFrame({...(crsId && {crsId}), ...geoid}, edits))) return;
    navigation.goBack();
  };

  const form = useForm({schema: SCHEMA, initialValues, onSubmit: job ? update : create});

  /** In a new job, the geoid follows the system until the user has chosen one. */
  const chooseCrs = (crsId) => {
    const follows = !job && isSame(form.values.geoid, defaultGeoid(form.values.crsId));
    form.setValues({...form.values, crsId, ...(follows && {geoid: defaultGeoid(crsId)})});
  };

  return {form, chooseCrs, review};
};
