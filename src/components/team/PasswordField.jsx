import {useFormikContext} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton, TextField} from '../index.js';

/** The last field of its form, so the keyboard's Enter submits. */
const PasswordField = (props) => {
  const {t} = useTranslation();
  const {submitForm} = useFormikContext();
  const [shown, setShown] = useState(false);
  return (
    <TextField
      name="password"
      label={t('account.password')}
      icon="lock-closed-outline"
      autoCapitalize="none"
      autoComplete="current-password"
      enterKeyHint="go"
      secureTextEntry={!shown}
      onSubmitEditing={() => submitForm()}
      trailing={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          tone="muted"
          label={shown ? t('account.hideTyping') : t('account.showTyping')}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
};

export default PasswordField;
