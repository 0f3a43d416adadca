import {useTranslation} from 'react-i18next';
import {Field, NumberField, TextField} from '../index.js';
import PlacePicker from './PlacePicker.jsx';

const StationFields = ({method}) => {
  const {t} = useTranslation();
  const isKnown = method === 'known';
  return (
    <>
      {isKnown ? (
        <Field as={PlacePicker} name="station" label={t('setup.stationPoint')} icon="location" />
      ) : (
        <TextField name="name" label={t('setup.stationName')} autoCapitalize="characters" />
      )}
      <NumberField
        name="instrumentHeightM"
        label={t('setup.instrumentHeight')}
        hint={isKnown ? t('setup.heightHint') : t('setup.freeHeightHint')}
        unit="m"
      />
    </>
  );
};

export default StationFields;
