import {FormikProvider} from 'formik';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {
  Button,
  Card,
  EmailField,
  FormRefusal,
  HeroScreen,
  Hint,
  PasswordField,
  Stack,
  Subheading,
} from '../../components/index.js';
import {useServices} from '../../context/ServicesContext.jsx';
import {useCloudForm} from '../../hooks/useCloudForm.js';
import {emailInput, passwordInput} from '../../utils/teamInputs.js';

const SCHEMA = object({email: emailInput, password: passwordInput});

const SignInScreen = ({navigation}) => {
  const {t} = useTranslation();
  const form = useCloudForm({
    schema: SCHEMA,
    initialValues: {email: '', password: ''},
    onSubmit: useServices().account.signIn,
  });
  const openWithEmail = (route) => navigation.navigate(route, {email: form.values.email});

  const card = (
    <Card>
      <Stack>
        <Subheading variant="subtitle">{t('account.welcome')}</Subheading>
        <EmailField />
        <PasswordField />
        <FormRefusal />
        <Button title={t('account.signIn')} busy={form.isSubmitting} onPress={form.handleSubmit} />
      </Stack>
      <Button
        variant="ghost"
        title={t('account.forgotPassword')}
        onPress={() => openWithEmail('ResetPassword')}
      />
    </Card>
  );

  return (
    <FormikProvider value={form}>
      <HeroScreen title={t('about.appName')} subtitle={t('about.tagline')} card={card}>
        <Stack gap="sm">
          <Hint align="center">{t('account.newHere')}</Hint>
          <Button
            variant="tinted"
            title={t('account.signUp')}
            onPress={() => openWithEmail('SignUp')}
          />
        </Stack>
      </HeroScreen>
    </FormikProvider>
  );
};

export default SignInScreen;
