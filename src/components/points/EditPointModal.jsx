import {useTranslation} from 'react-i18next';
import {usePointForm} from '../../hooks/points/usePointForm.js';
import {FormModal, NumberField, TextField} from '../index.js';
import CoordinateFields from './CoordinateFields.jsx';
import NameFields from './NameFields.jsx';

const EditPointModal = ({point, onClose}) => {
  const {t} = useTranslation();
  const form = usePointForm(point, onClose);
  return (
    <FormModal form={form} title={t('point.edit')} onClose={onClose}>
      <NameFields />
      {'n' in form.initialValues ? <CoordinateFields /> : null}
      {'heightM' in form.initialValues ? (
        <NumberField
          name="heightM"
          label={t(`survey.height.${point.observation.source}`)}
          unit="m"
        />
      ) : null}
      <TextField name="note" label={t('point.note')} multiline />
    </FormModal>
  );
};

export default EditPointModal;
