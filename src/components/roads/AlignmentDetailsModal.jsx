import {useTranslation} from 'react-i18next';
import {object, string} from 'yup';
import {useStationStyle} from '../../hooks/roads/useStationStyle.js';
import {useForm} from '../../hooks/useForm.js';
import {MAX_DESIGN_NAME} from '../../survey/records/stakeout.js';
import {shownStart, withStartStation} from '../../survey/roads/editing.js';
import {formatStation, parseStation} from '../../survey/roads/stationText.js';
import {typedStation} from '../../utils/roadInputs.js';
import {requiredText} from '../../utils/validation.js';
import SourceCrsPicker from '../frames/SourceCrsPicker.jsx';
import {Field, FormModal, TextField} from '../index.js';
import StationField from './StationField.jsx';

const AlignmentDetailsModal = ({alignment, onChange, onClose}) => {
  const {t} = useTranslation();
  const [style] = useStationStyle();
  const form = useForm({
    schema: object({
      name: requiredText(MAX_DESIGN_NAME),
      start: typedStation(style),
      crsId: string().nullable(),
    }),
    initialValues: {
      name: alignment.name,
      start: formatStation(shownStart(alignment), style),
      crsId: alignment.crsId ?? null,
    },
    onSubmit: ({start, ...details}) => {
      onChange(withStartStation({...alignment, ...details}, parseStation(start, style)));
      onClose();
    },
  });
  return (
    <FormModal
      form={form}
      title={t('alignment.details')}
      submitLabel={t('common.apply')}
      onClose={onClose}>
      <TextField name="name" label={t('common.name')} selectTextOnFocus />
      <StationField name="start" label={t('alignment.startStation')} />
      <Field as={SourceCrsPicker} name="crsId" />
    </FormModal>
  );
};

export default AlignmentDetailsModal;
