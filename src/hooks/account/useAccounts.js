import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {useDialogs} from '../../context/DialogContext.jsx';
import {useServices} from '../../context/ServicesContext.jsx';
import {useAction} from '../useAction.js';

const QUERY_KEY = ['accounts'];

const NOBODY = {pending: [], certified: []};

const splitByStatus = (accounts) => {
  const newestFirst = [...accounts].sort((a, b) => b.createdAt - a.createdAt);
  return {
    pending: newestFirst.filter(({certified}) => !certified),
    certified: newestFirst.filter(({certified}) => certified),
  };
};

const withdrawQuestion = (t, {displayName: name, email}) => ({
  tone: 'danger',
  icon: 'shield',
  title: t('admin.withdrawTitle', {name}),
  message: t('admin.withdrawMessage', {email}),
  confirmLabel: t('admin.withdraw'),
});

const certifyQuestion = (t, {displayName: name, email, emailVerified}) => ({
  tone: emailVerified ? 'brand' : 'warning',
  icon: 'shield-checkmark',
  title: t('admin.certifyTitle', {name}),
  message: emailVerified
    ? t('admin.certifyMessage', {email})
    : t('admin.certifyUnverified', {email}),
  confirmLabel: t('admin.certify'),
});

/** Every account, for an admin, as `{pending, certified}`. `toggle` moves one to the other list. */
export const useAccounts = () => {
  const {t} = useTranslation();
  const {admin} = useServices();
  const {confirm, toast, withProgress} = useDialogs();
  const queryClient = useQueryClient();
  const {data, error, isPending, isRefetching, refetch} = useQuery({
    queryKey: QUERY_KEY,
    queryFn: admin.listAccounts,
    select: splitByStatus,
  });

  const [toggle] = useAction(async (account) => {
    const {uid, displayName: name} = account;
    const certified = !account.certified;
    const question = certified ? certifyQuestion : withdrawQuestion;
    if (!(await confirm(question(t, account)))) return;
    const save = () => admin.setCertified(uid, certified);
    await withProgress(t('members.saving'), save, {cancellable: false});
    queryClient.setQueryData(QUERY_KEY, (all) =>
      all.map((other) => (other.uid === uid ? {...other, certified} : other)),
    );
    toast(certified ? t('admin.certifiedToast', {name}) : t('admin.withdrawnToast', {name}));
  });

  return {accounts: data ?? NOBODY, error, isPending, isRefetching, refetch, toggle};
};
