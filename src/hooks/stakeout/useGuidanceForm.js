import {boolean, mixed, object, string} from 'yup';
import {useServices} from '../../context/ServicesContext.jsx';
import {REQUIRED, typedNumber} from '../../utils/validation.js';
import {useAccess} from '../useAccess.js';
import {useForm} from '../useForm.js';
import {useJob} from '../useJob.js';
import {usePreference} from '../usePreference.js';
import {useOrientation} from './useOrientation.js';

const SCHEMA = object({
  orientation: string(),
  reference: mixed()
    .nullable()
    .when('orientation', {is: 'reference', then: (point) => point.required(REQUIRED)}),
  stakeTolM: typedNumber({min: 0.001, max: 1}),
  vibration: boolean(),
  speech: boolean(),
});

/** The tolerance belongs to the job, and so to its owner and leads. The rest is the user's own. */
export const useGuidanceForm = (kind, onSaved) => {
  const {prefs, stakeout} = useServices();
  const {job} = useJob();
  const {choices, orientation, setOrientation, reference, setReference} = useOrientation(kind);
  const [vibration] = usePreference('vibration', true);
  const [speech] = usePreference('speech', true);

  const form = useForm({
    schema: SCHEMA,
    initialValues: {orientation, reference, stakeTolM: job.stakeTolM, vibration, speech},
    onSubmit: async (values) => {
      if (Number(values.stakeTolM) !== Number(job.stakeTolM)) {
        await stakeout.setTolerance(values.stakeTolM);
      }
      await prefs.set({vibration: values.vibration, speech: values.speech});
      await Promise.all([setReference(values.reference), setOrientation(values.orientation)]);
      onSaved();
    },
  });
  return {form, choices, ownsJob: useAccess(job.projectId).canEdit(job)};
};
