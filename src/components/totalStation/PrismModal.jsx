import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {useServices} from '../../context/ServicesContext.jsx';
import {useForm} from '../../hooks/useForm.js';
import {FormModal, NumberField, Text} from '../index.js';
import {PRISM_MM} from '../../utils/setupInputs.js';

const schema = object({tsPrismMm: PRISM_MM, tsAppliedMm: PRISM_MM});

const PrismModal = ({onClose}) => {
  const {t} = useTranslation();
  const {prefs} = useServices();
  const form = useForm({
    schema,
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
      <Text variant="small" tone="muted">
        {t('ts.prismHelp')}
      </Text>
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
