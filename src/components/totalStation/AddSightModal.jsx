import {useTranslation} from 'react-i18next';
import {useSightForm} from '../../hooks/totalStation/useSightForm.js';
import {FormModal} from '../index.js';
import ReadingFields from './ReadingFields.jsx';
import TargetFields from './TargetFields.jsx';

const AddSightModal = ({setup, onChange, onClose}) => {
  const {t} = useTranslation();
  const form = useSightForm(setup, (fields) => {
    onChange(fields);
    onClose();
  });
  return (
    <FormModal
      form={form}
      title={t('setup.addSight')}
      submitLabel={t('setup.measureSight')}
      onClose={onClose}>
      <TargetFields method={setup.method} />
      <ReadingFields />
    </FormModal>
  );
};

export default AddSightModal;
