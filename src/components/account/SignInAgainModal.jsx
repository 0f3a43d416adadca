import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {useUser} from '../../context/AccountContext.jsx';
import {useServices} from '../../context/ServicesContext.jsx';
import {useCloudForm} from '../../hooks/useCloudForm.js';
import {passwordInput} from '../../utils/teamInputs.js';
import {FormModal, FormRefusal, PasswordField, Text} from '../index.js';

const SCHEMA = object({password: passwordInput});

// The address is fixed, so that this account's unsent work cannot go out under another's name.
const SignInAgainModal = ({onClose}) => {
  const {t} = useTranslation();
  const {account} = useServices();
  const {email} = useUser();
  const form = useCloudForm({
    schema: SCHEMA,
    initialValues: {password: ''},
    onSubmit: async ({password}) => {
      await account.signIn({email, password});
      onClose();
    },
  });
  return (
    <FormModal
      form={form}
      title={t('account.signInAgain')}
      submitLabel={t('account.signIn')}
      onClose={onClose}>
      <Text tone="muted">{email}</Text>
      <PasswordField autoFocus />
      <FormRefusal />
    </FormModal>
  );
};

export default SignInAgainModal;
