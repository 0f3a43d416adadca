import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {
  Banner,
  EmailField,
  FormRefusal,
  FormScreen,
  PasswordField,
  TextField,
} from '../../components/index.js';
import {useLanguage} from '../../context/LanguageContext.jsx';
import {useServices} from '../../context/ServicesContext.jsx';
import {useCloudForm} from '../../hooks/useCloudForm.js';
import {
  displayNameInput,
  emailInput,
  MIN_PASSWORD_LENGTH,
  newPasswordInput,
} from '../../utils/teamInputs.js';

const SCHEMA = object({
  displayName: displayNameInput,
  email: emailInput,
  password: newPasswordInput,
});

const SignUpScreen = ({route}) => {
  const {t} = useTranslation();
  const {account} = useServices();
  const language = useLanguage();
  const form = useCloudForm({
    schema: SCHEMA,
    initialValues: {displayName: '', email: route.params.email, password: ''},
    onSubmit: (values) => account.signUp({...values, language}),
  });
  return (
    <FormScreen form={form} title={t('account.signUp')} submitLabel={t('account.signUp')}>
      <FormRefusal />
      <TextField
        name="displayName"
        label={t('account.displayName')}
        hint={t('account.displayNameHint')}
        icon="person-outline"
        autoCapitalize="words"
        autoComplete="name"
      />
      <EmailField />
      <PasswordField
        autoComplete="new-password"
        hint={t('account.passwordHint', {min: MIN_PASSWORD_LENGTH})}
      />
      <Banner tone="brand" message={t('account.signUpIntro')} />
    </FormScreen>
  );
};

export default SignUpScreen;
