import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {useForm} from '../../hooks/useForm.js';
import {CIRCLE} from '../../utils/setupInputs.js';
import {typedNumber} from '../../utils/validation.js';
import {AngleField, FormModal, NumberField} from '../index.js';

const KeyedReadingModal = ({anglesOnly, isSecond, answer, cancel}) => {
  const {t} = useTranslation();
  const slopeM = typedNumber({min: 0.001, max: 20000, optional: anglesOnly});
  const form = useForm({
    schema: object({hzDeg: CIRCLE, zenithDeg: CIRCLE, slopeM}),
    initialValues: {hzDeg: '', zenithDeg: '', slopeM: ''},
    onSubmit: (face) => answer(face),
  });
  return (
    <FormModal
      form={form}
      title={isSecond ? t('ts.keyOtherFace') : t('ts.keyReading')}
      submitLabel={t('ts.useReading')}
      onClose={cancel}>
      <AngleField name="hzDeg" label={t('ts.hz')} autoFocus />
      <AngleField name="zenithDeg" label={t('ts.zenith')} placeholder="90 00 00" />
      {anglesOnly ? null : <NumberField name="slopeM" label={t('ts.slope')} unit="m" />}
    </FormModal>
  );
};

export default KeyedReadingModal;
