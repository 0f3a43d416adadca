import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {
  EmailField,
  EmptyState,
  FormRefusal,
  FormScreen,
  Screen,
  Text,
} from '../../components/index.js';
import {useLanguage} from '../../context/LanguageContext.jsx';
import {useServices} from '../../context/ServicesContext.jsx';
import {useCloudForm} from '../../hooks/useCloudForm.js';
import {emailInput} from '../../utils/teamInputs.js';

const SCHEMA = object({email: emailInput});

const ResetPasswordScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {account} = useServices();
  const language = useLanguage();
  const [sentTo, setSentTo] = useState(null);
  const form = useCloudForm({
    schema: SCHEMA,
    initialValues: {email: route.params.email},
    onSubmit: async ({email}) => {
      await account.sendPasswordReset({email, language});
      setSentTo(email);
    },
  });

  if (sentTo) {
    return (
      <Screen title={t('account.resetTitle')}>
        <EmptyState
          icon="mail-open"
          title={t('account.resetSentTitle')}
          message={t('account.resetSentMessage', {email: sentTo})}
          action={{label: t('account.backToSignIn'), onPress: navigation.goBack}}
        />
      </Screen>
    );
  }

  return (
    <FormScreen form={form} title={t('account.resetTitle')} submitLabel={t('account.resetSend')}>
      <Text tone="muted">{t('account.resetIntro')}</Text>
      <EmailField enterKeyHint="send" onSubmitEditing={() => form.submitForm()} />
      <FormRefusal />
    </FormScreen>
  );
};

export default ResetPasswordScreen;
