import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {useServices} from '../../context/ServicesContext.jsx';
import {useForm} from '../../hooks/useForm.js';
import {PRISM_MM} from '../../utils/setupInputs.js';
import {FormModal, Hint, NumberField} from '../index.js';

const SCHEMA = object({tsPrismMm: PRISM_MM, tsAppliedMm: PRISM_MM});

const PrismModal = ({onClose}) => {
  const {t} = useTranslation();
  const {prefs} = useServices();
  const form = useForm({
    schema: SCHEMA,
    initialValues: {
      tsPrismMm: prefs.get('tsPrismMm') ?? '',
      tsAppliedMm: prefs.get('tsAppliedMm') ?? '',
    },
    onSubmit: async (values) => {
      await prefs.set(values);
      onClose();
    },
  });
  return (
    <FormModal form={form} title={t('ts.prism')} onClose={onClose}>
      <Hint>{t('ts.prismHelp')}</Hint>
      <NumberField name="tsPrismMm" label={t('ts.prismInUse')} unit="mm" />
      <NumberField
        name="tsAppliedMm"
        label={t('ts.prismApplied')}
        hint={t('ts.prismAppliedHint')}
        unit="mm"
      />
    </FormModal>
  );
};

export default PrismModal;
