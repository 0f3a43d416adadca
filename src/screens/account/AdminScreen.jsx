import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import PersonRow from '../../components/account/PersonRow.jsx';
import {
  Button,
  ChipGroup,
  EmptyState,
  ErrorBanner,
  List,
  NoMatches,
  Pill,
  Screen,
  SearchBar,
  Toolbar,
} from '../../components/index.js';
import {useAccounts} from '../../hooks/account/useAccounts.js';
import {useSearch} from '../../hooks/useSearch.js';

const uidOf = ({uid}) => uid;

const nameAndEmail = ({displayName, email}) => `${displayName} ${email}`;

const AccountRow = ({account, onToggle}) => {
  const {t} = useTranslation();
  const {certified, admin, emailVerified} = account;
  return (
    <PersonRow
      person={account}
      tone={certified ? 'brand' : 'muted'}
      accessory={
        <Button
          variant={certified ? 'danger' : 'tinted'}
          title={certified ? t('admin.withdraw') : t('admin.certify')}
          onPress={() => onToggle(account)}
        />
      }>
      {admin ? <Pill tone="info" label={t('admin.admin')} /> : null}
      {emailVerified ? null : <Pill tone="warning" label={t('admin.unverified')} />}
    </PersonRow>
  );
};

const AdminScreen = () => {
  const {t} = useTranslation();
  const {accounts, error, isPending, isRefetching, refetch, toggle} = useAccounts();
  const [status, setStatus] = useState('pending');
  const {found, searching, searchBar} = useSearch(accounts[status], nameAndEmail);

  const statuses = Object.entries(accounts).map(([value, {length}]) => ({
    value,
    label: t(`admin.${value}Filter`, {total: length}),
  }));
  const empty =
    searching || status === 'certified' ? (
      <NoMatches />
    ) : (
      <EmptyState
        icon="checkmark-done"
        title={t('admin.nobodyWaiting')}
        message={t('admin.nobodyWaitingMessage')}
      />
    );

  return (
    <Screen
      scroll={false}
      title={t('admin.title')}
      actions={[
        {icon: 'refresh', label: t('account.checkAgain'), disabled: isRefetching, onPress: refetch},
      ]}>
      <Toolbar>
        <ChipGroup
          hideLabel
          label={t('admin.title')}
          options={statuses}
          value={status}
          onChange={setStatus}
        />
        <SearchBar {...searchBar} />
        <ErrorBanner title={t('admin.loadFailed')} error={error} onRetry={refetch} />
      </Toolbar>
      <List
        items={found}
        keyOf={uidOf}
        loading={isPending}
        empty={error ? null : empty}
        renderRow={(account) => <AccountRow account={account} onToggle={toggle} />}
      />
    </Screen>
  );
};

export default AdminScreen;
