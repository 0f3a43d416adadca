import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {useCloudForm} from '../../hooks/useCloudForm.js';
import {optionsOf} from '../../utils/options.js';
import {emailInput, roleInput, ROLES} from '../../utils/teamInputs.js';
import {ChipGroup, EmailField, Field, FormModal, FormRefusal} from '../index.js';

const SCHEMA = object({email: emailInput, role: roleInput});

const InviteModal = ({onInvite, onClose}) => {
  const {t} = useTranslation();
  const form = useCloudForm({
    schema: SCHEMA,
    initialValues: {email: '', role: 'member'},
    onSubmit: async (invite) => {
      await onInvite(invite);
      onClose();
    },
  });
  return (
    <FormModal
      form={form}
      title={t('members.invite')}
      submitLabel={t('members.inviteConfirm')}
      onClose={onClose}>
      <FormRefusal />
      <EmailField autoFocus autoComplete="off" hint={t('members.inviteHint')} />
      <Field
        as={ChipGroup}
        name="role"
        label={t('members.role')}
        options={optionsOf(t, 'members.roles', ROLES)}
        hint={t(`members.roleDetails.${form.values.role}`)}
      />
    </FormModal>
  );
};

export default InviteModal;
