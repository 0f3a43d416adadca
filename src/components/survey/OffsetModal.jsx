import {useTranslation} from 'react-i18next';
import {object, string} from 'yup';
import {useForm} from '../../hooks/useForm.js';
import {SIDES} from '../../survey/offsetShot.js';
import {optionsOf} from '../../utils/options.js';
import {typedAngle, typedNumber} from '../../utils/validation.js';
import {AngleField, ChipGroup, Field, FormModal, NumberField, Row, Text} from '../index.js';

const SCHEMA = object({
  side: string(),
  azimuthDeg: string()
    .nullable()
    .when('side', {is: 'azimuth', then: () => typedAngle({min: 0, max: 360})}),
  distanceM: typedNumber({min: 0, max: 100}),
  dH: typedNumber({min: -100, max: 100, optional: true}),
});

/** Sets the offset of the next shot. Sides are offered once there is a `previous` shot. */
const OffsetModal = ({previous, onSet, onClose}) => {
  const {t} = useTranslation();
  const sides = [...(previous ? Object.keys(SIDES) : []), 'azimuth'];
  const form = useForm({
    schema: SCHEMA,
    initialValues: {side: sides[0], azimuthDeg: '', distanceM: '', dH: ''},
    onSubmit: (offset) => {
      onSet(offset);
      onClose();
    },
  });
  const byAzimuth = form.values.side === 'azimuth';

  return (
    <FormModal
      form={form}
      title={t('offsetShot.title')}
      submitLabel={t('offsetShot.use')}
      onClose={onClose}>
      <Text tone="muted">{t('offsetShot.intro')}</Text>
      <Field
        as={ChipGroup}
        name="side"
        label={t('offsetShot.direction')}
        hint={!byAzimuth && t('offsetShot.travel', {name: previous.name})}
        options={optionsOf(t, 'offsetShot.sides', sides)}
      />
      {byAzimuth ? <AngleField name="azimuthDeg" label={t('offsetShot.azimuth')} /> : null}
      <Row equal>
        <NumberField name="distanceM" label={t('coordinate.distance')} unit="m" />
        <NumberField name="dH" label={t('offsetShot.up')} unit="m" placeholder="0" />
      </Row>
    </FormModal>
  );
};

export default OffsetModal;
