import {useTranslation} from 'react-i18next';
import {TextField} from '../index.js';

/** No number pad has a plus sign and letters. This keyboard has a row of digits above them. */
const StationField = (props) => {
  const {t} = useTranslation();
  return (
    <TextField
      keyboardType="visible-password"
      autoCapitalize="none"
      selectTextOnFocus
      maxLength={32}
      hint={t('road.stationHint')}
      {...props}
    />
  );
};

export default StationField;
