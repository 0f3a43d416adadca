import {useFormikContext} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import IconButton from '../IconButton.jsx';
import TextField from './TextField.jsx';

/** As the last field of its form, it `submits` on the keyboard's Enter. */
const PasswordField = ({submits = true, ...props}) => {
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
      enterKeyHint={submits ? 'go' : undefined}
      secureTextEntry={!shown}
      onSubmitEditing={() => submits && submitForm()}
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
