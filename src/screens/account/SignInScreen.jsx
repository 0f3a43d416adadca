import {FormikProvider} from 'formik';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {Button, Card, Stack, Text} from '../../components/index.js';
import EmailField from '../../components/team/EmailField.jsx';
import FormRefusal from '../../components/team/FormRefusal.jsx';
import HeroScreen from '../../components/team/HeroScreen.jsx';
import PasswordField from '../../components/team/PasswordField.jsx';
import {useServices} from '../../context/ServicesContext.jsx';
import {useCloudForm} from '../../hooks/team/useCloudForm.js';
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
        <Text role="heading" aria-level={2} variant="subtitle">
          {t('account.welcome')}
        </Text>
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
          <Text variant="small" tone="muted" align="center">
            {t('account.newHere')}
          </Text>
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
