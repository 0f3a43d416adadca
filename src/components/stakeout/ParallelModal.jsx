import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {useForm} from '../../hooks/useForm.js';
import {OFFSET_INPUT} from '../../utils/roadInputs.js';
import {FormModal, NumberField} from '../index.js';

const SCHEMA = object({offset: OFFSET_INPUT});

const ParallelModal = ({value, onChange, onClose}) => {
  const {t} = useTranslation();
  const form = useForm({
    schema: SCHEMA,
    initialValues: {offset: value},
    onSubmit: ({offset}) => {
      onChange(offset);
      onClose();
    },
  });
  return (
    <FormModal
      form={form}
      title={t('lineStake.parallelTitle')}
      submitLabel={t('common.apply')}
      onClose={onClose}>
      <NumberField
        name="offset"
        label={t('coordinate.offset')}
        hint={t('road.offsetHint')}
        unit="m"
      />
    </FormModal>
  );
};

export default ParallelModal;
