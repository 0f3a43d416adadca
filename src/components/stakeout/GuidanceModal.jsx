import {useTranslation} from 'react-i18next';
import {useGuidanceForm} from '../../hooks/stakeout/useGuidanceForm.js';
import {optionsOf} from '../../utils/options.js';
import {Card, ChipGroup, Field, FormModal, NumberField, SwitchRow} from '../index.js';
import PointPicker from '../points/PointPicker.jsx';

const GuidanceModal = ({kind, onClose}) => {
  const {t} = useTranslation();
  const {form, choices, ownsJob} = useGuidanceForm(kind, onClose);
  const {orientation} = form.values;
  return (
    <FormModal form={form} title={t('guidance.title')} onClose={onClose}>
      <Field
        as={ChipGroup}
        name="orientation"
        label={t('guidance.orientation')}
        hint={t(`guidance.hint.${orientation}`)}
        options={optionsOf(t, 'guidance.by', choices)}
      />
      {orientation === 'reference' ? (
        <Field as={PointPicker} name="reference" label={t('guidance.reference')} />
      ) : null}
      <Card flush>
        {['vibration', 'speech'].map((name) => (
          <Field
            key={name}
            as={SwitchRow}
            name={name}
            title={t(`guidance.${name}`)}
            subtitle={t(`guidance.${name}Detail`)}
          />
        ))}
      </Card>
      <NumberField
        name="stakeTolM"
        label={t('guidance.tolerance')}
        hint={!ownsJob && t('guidance.toleranceOwner')}
        unit="m"
        readOnly={!ownsJob}
      />
    </FormModal>
  );
};

export default GuidanceModal;
