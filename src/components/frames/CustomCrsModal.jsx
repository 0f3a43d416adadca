import {useTranslation} from 'react-i18next';
import {object, string} from 'yup';
import {useForm} from '../../hooks/useForm.js';
import {
  crsById,
  CUSTOM_LIMITS,
  customCrsId,
  DEFAULT_CRS_ID,
  ELLIPSOIDS,
} from '../../survey/crs/index.js';
import {optionsOf} from '../../utils/options.js';
import {typedAngle, typedNumber} from '../../utils/validation.js';
import {ChipGroup, Field, FormModal, NumberField} from '../index.js';

const SCHEMA = object({
  ellipsoid: string(),
  lat0: typedAngle(CUSTOM_LIMITS.lat0),
  lon0: typedAngle(CUSTOM_LIMITS.lon0),
  k0: typedNumber(CUSTOM_LIMITS.k0),
  falseN: typedNumber(CUSTOM_LIMITS.falseN),
  falseE: typedNumber(CUSTOM_LIMITS.falseE),
});

const valuesOf = (crsId) => {
  const crs = crsById(crsId)?.ellipsoid ? crsById(crsId) : crsById(DEFAULT_CRS_ID);
  return Object.fromEntries(Object.keys(SCHEMA.fields).map((name) => [name, String(crs[name])]));
};

/** Defines a transverse Mercator, starting from the parameters of the system `value`. */
const CustomCrsModal = ({value, onChange, onClose}) => {
  const {t} = useTranslation();
  const form = useForm({
    schema: SCHEMA,
    initialValues: valuesOf(value),
    onSubmit: (params) => {
      onClose();
      onChange(customCrsId(params));
    },
  });
  const ellipsoids = optionsOf(t, 'crs.ellipsoids', Object.keys(ELLIPSOIDS));
  return (
    <FormModal form={form} title={t('crs.custom')} submitLabel={t('crs.use')} onClose={onClose}>
      <Field as={ChipGroup} name="ellipsoid" label={t('crs.ellipsoid')} options={ellipsoids} />
      <NumberField name="lat0" label={t('crs.lat0')} unit="°" hint={t('crs.angleHint')} />
      <NumberField name="lon0" label={t('crs.lon0')} unit="°" />
      <NumberField name="k0" label={t('crs.k0')} />
      <NumberField name="falseN" label={t('crs.falseN')} unit="m" />
      <NumberField name="falseE" label={t('crs.falseE')} unit="m" />
    </FormModal>
  );
};

export default CustomCrsModal;
