import {useTranslation} from 'react-i18next';
import {useForm} from '../../hooks/useForm.js';
import {useJob} from '../../hooks/useJob.js';
import {keyedCrsId} from '../../survey/frame/index.js';
import {FormModal, NumberField} from '../index.js';
import {stationFields, stationSchema, stationValues} from '../../utils/setupInputs.js';
import StationFields from './StationFields.jsx';

const StationModal = ({setup, onChange, onClose}) => {
  const {t} = useTranslation();
  const {frame} = useJob();
  const form = useForm({
    schema: stationSchema(setup.method),
    initialValues: stationValues(setup),
    onSubmit: (values) => {
      const rescaled = Number(values.fixedScale) !== Number(setup.fixedScale);
      onChange({...stationFields(values), ...(rescaled && {scaleCrsId: keyedCrsId(frame)})});
      onClose();
    },
  });
  return (
    <FormModal
      form={form}
      title={t('setup.station')}
      submitLabel={t('common.apply')}
      onClose={onClose}>
      <StationFields method={setup.method} />
      <NumberField name="fixedScale" label={t('setup.scale')} hint={t('setup.scaleHint')} />
    </FormModal>
  );
};

export default StationModal;
