import {useTranslation} from 'react-i18next';
import {mixed, object} from 'yup';
import {useForm} from '../../hooks/useForm.js';
import {areApart} from '../../survey/stakeout/lines.js';
import {message, REQUIRED} from '../../utils/validation.js';
import {Field, FormModal} from '../index.js';
import PointPicker from '../points/PointPicker.jsx';

const isApart = (to, {parent: {from}}) => !from || !to || areApart(from, to);

const SCHEMA = object({
  from: mixed().required(REQUIRED),
  to: mixed().required(REQUIRED).test('apart', message('lineStake.samePlace'), isApart),
});

const TwoPointsModal = ({onChoose, onClose}) => {
  const {t} = useTranslation();
  const form = useForm({
    schema: SCHEMA,
    initialValues: {from: null, to: null},
    onSubmit: ({from, to}) => {
      onClose();
      return onChoose(from, to);
    },
  });
  return (
    <FormModal
      form={form}
      title={t('lineStake.choose')}
      submitLabel={t('alignment.useLine')}
      onClose={onClose}>
      <Field as={PointPicker} name="from" label={t('lineStake.from')} />
      <Field as={PointPicker} name="to" label={t('lineStake.to')} />
    </FormModal>
  );
};

export default TwoPointsModal;
