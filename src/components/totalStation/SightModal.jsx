import {useTranslation} from 'react-i18next';
import {useForm} from '../../hooks/useForm.js';
import {useJob} from '../../hooks/useJob.js';
import {optionsOf} from '../../utils/options.js';
import {
  orientationFields,
  prismFields,
  SIGHT_SCHEMA,
  sightValues,
} from '../../utils/setupInputs.js';
import {ChipGroup, Field, FormModal, NumberField} from '../index.js';
import PrismFields from './PrismFields.jsx';
import TargetFields from './TargetFields.jsx';

const USES = ['all', 'plan', 'none'];

/** Corrects what was said about a sight. What the instrument read stays as it is. */
const SightModal = ({setup, sight, onChange, onClose}) => {
  const {t} = useTranslation();
  const job = useJob();
  const form = useForm({
    schema: SIGHT_SCHEMA,
    initialValues: sightValues(setup, sight),
    onSubmit: (values) => {
      const {target, azimuth} = orientationFields(values, setup, job);
      const corrected = {
        ...sight,
        target,
        use: values.use,
        targetHeightM: values.targetHeightM,
        ...prismFields(values),
      };
      onChange({azimuth, sights: setup.sights.map((each) => (each === sight ? corrected : each))});
      onClose();
    },
  });
  return (
    <FormModal
      form={form}
      title={t('setup.sight')}
      submitLabel={t('common.apply')}
      onClose={onClose}>
      <TargetFields method={setup.method} />
      {setup.method === 'resection' ? (
        <Field
          as={ChipGroup}
          name="use"
          label={t('setup.useFor')}
          options={optionsOf(t, 'setup.uses', USES)}
        />
      ) : null}
      <NumberField name="targetHeightM" label={t('setup.targetHeight')} unit="m" />
      {sight.slopeM == null ? null : <PrismFields />}
    </FormModal>
  );
};

export default SightModal;
