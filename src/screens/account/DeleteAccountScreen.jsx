import {FormikProvider} from 'formik';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {Banner, Button, Card, ListRow, PasswordField, Screen} from '../../components/index.js';
import {useUser} from '../../context/AccountContext.jsx';
import {useDialogs} from '../../context/DialogContext.jsx';
import {useServices} from '../../context/ServicesContext.jsx';
import {useUnsentCount} from '../../hooks/sync/useUnsentCount.js';
import {useForm} from '../../hooks/useForm.js';
import {useRecords} from '../../hooks/useRecords.js';
import {passwordInput} from '../../utils/teamInputs.js';

const SCHEMA = object({password: passwordInput});

const DeleteAccountScreen = () => {
  const {t} = useTranslation();
  const {team} = useServices();
  const {confirmDelete} = useDialogs();
  const {email} = useUser();
  const unsent = useUnsentCount();
  const localJobs = useRecords('jobs', null).records.length;

  const form = useForm({
    schema: SCHEMA,
    initialValues: {password: ''},
    onSubmit: async ({password}) => {
      const agreed = await confirmDelete({
        title: t('account.deleteTitle'),
        message: t('account.deleteMessage', {email}),
        confirmLabel: t('account.deleteConfirm'),
      });
      if (agreed) await team.deleteAccount(password);
    },
  });

  return (
    <FormikProvider value={form}>
      <Screen
        title={t('account.delete')}
        subtitle={email}
        footer={
          <Button
            variant="danger"
            title={t('account.delete')}
            busy={form.isSubmitting}
            onPress={form.handleSubmit}
          />
        }>
        {localJobs > 0 ? (
          <Banner tone="warning" message={t('account.deleteLocalJobs', {count: localJobs})} />
        ) : null}
        {unsent > 0 ? (
          <Banner tone="warning" message={t('account.deleteUnsent', {count: unsent})} />
        ) : null}
        <Card flush>
          <ListRow
            icon="trash"
            tone="danger"
            title={t('account.deleteErases')}
            subtitle={t('account.deleteErasesDetail')}
          />
          <ListRow
            icon="people"
            title={t('account.deleteKeeps')}
            subtitle={t('account.deleteKeepsDetail')}
          />
        </Card>
        <PasswordField />
      </Screen>
    </FormikProvider>
  );
};

export default DeleteAccountScreen;
