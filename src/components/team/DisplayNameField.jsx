import {useTranslation} from 'react-i18next';
import {TextField} from '../index.js';

const DisplayNameField = (props) => {
  const {t} = useTranslation();
  return (
    <TextField
      name="displayName"
      label={t('account.displayName')}
      hint={t('account.displayNameHint')}
      icon="person-outline"
      autoCapitalize="words"
      autoComplete="name"
      {...props}
    />
  );
};

export default DisplayNameField;
