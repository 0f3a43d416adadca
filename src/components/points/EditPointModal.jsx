import {useTranslation} from 'react-i18next';
import {useJobCodes} from '../../hooks/codes/useCodes.js';
import {LINE_MARKS, usePointForm} from '../../hooks/points/usePointForm.js';
import {drawsLines} from '../../survey/codes/codeList.js';
import {Chip, Field, FieldFrame, FormModal, NumberField, Row, TextField} from '../index.js';
import CoordinateFields from './CoordinateFields.jsx';
import NameFields from './NameFields.jsx';

const LineMarks = ({value, onChange}) => {
  const {t} = useTranslation();
  return (
    <FieldFrame label={t('lines.marks')}>
      <Row wrap>
        {LINE_MARKS.map((mark) => (
          <Chip
            key={mark}
            label={t(`lines.${mark}`)}
            selected={Boolean(value[mark])}
            onPress={() => onChange({...value, [mark]: !value[mark]})}
          />
        ))}
      </Row>
    </FieldFrame>
  );
};

const EditPointModal = ({point, onClose}) => {
  const {t} = useTranslation();
  const form = usePointForm(point, onClose);
  const onLine = drawsLines(useJobCodes().featureOf(form.values.code)) && point.kind === 'topo';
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
      {onLine ? <Field as={LineMarks} name="line" /> : null}
      <TextField name="note" label={t('point.note')} multiline />
    </FormModal>
  );
};

export default EditPointModal;
