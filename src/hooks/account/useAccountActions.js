import {useTranslation} from 'react-i18next';
import {useDialogs} from '../../context/DialogContext.jsx';
import {useLanguage} from '../../context/LanguageContext.jsx';
import {useServices} from '../../context/ServicesContext.jsx';
import {useUnsentCount} from '../sync/useUnsentCount.js';
import {useAction} from '../useAction.js';

/** Asks the server about the account again, and toasts what `describe(user)` makes of it. */
export const useAccountCheck = (describe) => {
  const {account, team} = useServices();
  const {toast} = useDialogs();
  return useAction(async () => {
    await team.refresh();
    const {user} = account.state.getState();
    if (user) toast(describe(user));
  });
};

export const useResendVerification = () => {
  const {t} = useTranslation();
  const {account} = useServices();
  const {toast} = useDialogs();
  const language = useLanguage();
  return useAction(async () => {
    const {email} = account.state.getState().user;
    await account.sendVerification(language);
    toast(t('account.verificationSent', {email}));
  });
};

export const useSignOut = () => {
  const {t} = useTranslation();
  const {account} = useServices();
  const count = useUnsentCount();
  const {confirm} = useDialogs();
  return useAction(async () => {
    const agreed = await confirm({
      tone: count > 0 ? 'danger' : 'brand',
      icon: count > 0 ? 'cloud-offline' : 'log-out',
      title: t('account.signOutTitle'),
      message: count > 0 ? t('account.signOutUnsent', {count}) : t('account.signOutMessage'),
      confirmLabel: t('account.signOut'),
    });
    if (agreed) await account.signOut();
  });
};
