import {useTranslation} from 'react-i18next';
import {object, string} from 'yup';
import {useStationStyle} from '../../hooks/roads/useStationStyle.js';
import {useForm} from '../../hooks/useForm.js';
import {DEFAULT_STATION_STYLE, formatStation} from '../../survey/roads/stationText.js';
import {typedNumber} from '../../utils/validation.js';
import {ChipGroup, Field, FormModal, NumberField} from '../index.js';

const SCHEMA = object({notation: string(), chainM: typedNumber({min: 1, max: 100})});

const NOTATIONS = ['km', 'chain'].map((notation) => ({
  value: notation,
  label: formatStation(245, {...DEFAULT_STATION_STYLE, notation}),
}));

const NotationModal = ({onClose}) => {
  const {t} = useTranslation();
  const [style, setStyle] = useStationStyle();
  const form = useForm({
    schema: SCHEMA,
    initialValues: style,
    onSubmit: (values) => setStyle(values).then(onClose),
  });
  return (
    <FormModal form={form} title={t('road.notation')} onClose={onClose}>
      <Field
        as={ChipGroup}
        hideLabel
        name="notation"
        label={t('road.notation')}
        options={NOTATIONS}
      />
      <NumberField name="chainM" label={t('road.chain')} unit="m" />
    </FormModal>
  );
};

export default NotationModal;
