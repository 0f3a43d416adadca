import {lazy, object, string} from 'yup';
import {DEFAULT_EPOCHS, MAX_EPOCHS} from '../../config/constants.js';
import {useServices} from '../../context/ServicesContext.jsx';
import {RULE_PROFILES} from '../../survey/rules/profiles.js';
import {typedNumber} from '../../utils/validation.js';
import {useAccess} from '../useAccess.js';
import {useForm} from '../useForm.js';
import {useJob} from '../useJob.js';
import {usePreference} from '../usePreference.js';

const tolerance = typedNumber({min: 0.001, max: 100});
const limit = typedNumber({min: 0, max: 600});

const SCHEMA = object({
  epochs: typedNumber({min: 1, max: MAX_EPOCHS, whole: true}),
  ruleProfile: string(),
  hTolM: tolerance,
  vTolM: tolerance,
  limits: lazy((limits) => object(Object.fromEntries(Object.keys(limits).map((k) => [k, limit])))),
});

/** Averaging is the user's own choice. The rules belong to the job, and so to its owner and leads. */
export const useRulesForm = (onSaved) => {
  const {store} = useServices();
  const {job} = useJob();
  const editable = useAccess(job.projectId).canEdit(job);
  const [epochs, setEpochs] = usePreference('epochs', DEFAULT_EPOCHS);
  const ruleProfile = job.ruleProfile ?? 'standard';
  const saved = {
    ruleProfile,
    hTolM: job.hTolM,
    vTolM: job.vTolM,
    ruleLimits: {...RULE_PROFILES[ruleProfile].limits, ...job.ruleLimits},
  };

  const onSubmit = async ({epochs: typedEpochs, limits, ...values}) => {
    const changed = Object.keys(values).filter((field) => values[field] !== saved[field]);
    const patch = Object.fromEntries(changed.map((field) => [field, values[field]]));
    const limitChanged = Object.keys(limits).some(
      (name) => limits[name] !== saved.ruleLimits[name],
    );
    if (patch.ruleProfile || limitChanged) patch.ruleLimits = limits;
    if (Object.keys(patch).length > 0) {
      await store.commit([{collection: 'jobs', id: job.id, patch}]);
    }
    await setEpochs(Number(typedEpochs));
    onSaved();
  };

  const {ruleLimits, ...initial} = saved;
  const form = useForm({
    schema: SCHEMA,
    initialValues: {...initial, epochs, limits: ruleLimits},
    onSubmit,
  });

  const chooseProfile = (chosen) => {
    const {precision, limits} = RULE_PROFILES[chosen];
    form.setValues({...form.values, ...precision, ruleProfile: chosen, limits});
  };

  return {form, editable, chooseProfile};
};
