import {useTranslation} from 'react-i18next';
import TextField from './TextField.jsx';

const EmailField = (props) => {
  const {t} = useTranslation();
  return (
    <TextField
      name="email"
      label={t('account.email')}
      icon="mail-outline"
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      {...props}
    />
  );
};

export default EmailField;
