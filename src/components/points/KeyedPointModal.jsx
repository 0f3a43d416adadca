import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {useDialogs} from '../../context/DialogContext.jsx';
import {useServices} from '../../context/ServicesContext.jsx';
import {usePointName} from '../../hooks/survey/usePointName.js';
import {useStoreReading} from '../../hooks/survey/useStoreReading.js';
import {useForm} from '../../hooks/useForm.js';
import {COORDINATE_INPUTS, NAME_INPUTS} from '../../utils/pointInputs.js';
import {FormModal} from '../index.js';
import CoordinateFields from './CoordinateFields.jsx';
import NameFields from './NameFields.jsx';

const SCHEMA = object({...NAME_INPUTS, ...COORDINATE_INPUTS});

/** Stores a point from typed coordinates. `initial` may fill any of the fields. */
const KeyedPointModal = ({initial, onStored, onClose}) => {
  const {t} = useTranslation();
  const {points} = useServices();
  const {toast} = useDialogs();
  const series = usePointName();
  const store = useStoreReading();

  const form = useForm({
    schema: SCHEMA,
    initialValues: {name: series.name, code: '', n: '', e: '', elev: '', ...initial},
    onSubmit: async ({name, code, ...coordinates}) => {
      const point = await store(points.keyedReading(coordinates), {name, code});
      if (!point) return;
      if (name === series.name) await series.advancePast(point);
      toast(t('survey.stored', {name: point.name}));
      onClose();
      onStored?.(point);
    },
  });

  return (
    <FormModal
      form={form}
      title={t('point.keyIn')}
      submitLabel={t('survey.store')}
      onClose={onClose}>
      <NameFields />
      <CoordinateFields />
    </FormModal>
  );
};

export default KeyedPointModal;
