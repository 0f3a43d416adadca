import {useTranslation} from 'react-i18next';
import {useFormField} from '../../hooks/useFormField.js';
import {AngleField, ChipGroup, Field} from '../index.js';
import PlacePicker from './PlacePicker.jsx';

/** What a sight is aimed at. From a known station, that may be an azimuth instead of a point. */
const TargetFields = ({method}) => {
  const {t} = useTranslation();
  const byAzimuth = useFormField('orientBy').value === 'azimuth';
  const label = method === 'known' ? t('setup.backsightPoint') : t('setup.knownPoint');
  return (
    <>
      {method === 'known' ? (
        <Field
          as={ChipGroup}
          name="orientBy"
          hideLabel
          label={t('setup.orientBy')}
          options={[
            {value: 'point', label: t('setup.knownPoint')},
            {value: 'azimuth', label: t('coordinate.azimuth')},
          ]}
        />
      ) : null}
      {byAzimuth ? (
        <AngleField name="azimuthDeg" label={t('setup.backsightAzimuth')} />
      ) : (
        <Field as={PlacePicker} name="target" label={label} icon="flag" />
      )}
    </>
  );
};

export default TargetFields;
