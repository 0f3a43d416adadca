import {useTranslation} from 'react-i18next';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  Hint,
  Row,
  Screen,
  Skeleton,
  Table,
} from '../../components/index.js';
import {useConflict} from '../../hooks/sync/useConflict.js';
import {useMemberName} from '../../hooks/useMembers.js';
import {formatDateTime} from '../../utils/dates.js';
import {compareVersions, describeRecord} from '../../utils/describeVersions.js';

const tone = ({differs}) => (differs ? 'warning' : undefined);

const when = ({updatedAt}) => formatDateTime(updatedAt).replace(' ', '\n');

const ConflictScreen = ({route}) => {
  const {t} = useTranslation();
  const {collection, id} = route.params;
  const {settled, mine, theirs, busy, canKeepMine, keepMine, keepTheirs} = useConflict(
    collection,
    id,
  );
  const nameOf = useMemberName(mine?.projectId);

  if (!mine) {
    return (
      <Screen title={t('conflict.title')}>
        {settled ? <EmptyState icon="checkmark" title={t('conflict.settled')} /> : <Skeleton />}
      </Screen>
    );
  }

  const rows = [
    {label: t('conflict.who'), a: nameOf(mine.updatedBy), b: nameOf(theirs.updatedBy)},
    {label: t('conflict.when'), a: when(mine), b: when(theirs)},
    ...compareVersions(t, collection, mine, theirs),
  ];
  const columns = [
    {
      title: t('conflict.value'),
      flex: 0.75,
      tone: () => 'muted',
      text: ({label, differs}) => (differs ? `${label} ≠` : label),
    },
    {title: t('conflict.mine'), tone, text: ({a}) => a},
    {title: t('conflict.theirs'), tone, text: ({b, apart}) => (apart ? `${b}\n${apart}` : b)},
  ];

  const footer = (
    <Row equal>
      <Button title={t('conflict.keepMine')} disabled={busy || !canKeepMine} onPress={keepMine} />
      <Button title={t('conflict.keepTheirs')} disabled={busy} onPress={keepTheirs} />
    </Row>
  );

  return (
    <Screen
      title={t('conflict.title')}
      subtitle={describeRecord(t, {collection, record: mine})}
      footer={footer}>
      <Hint>{t(`conflict.about.${collection}`)}</Hint>
      {canKeepMine ? null : <Banner icon="lock-closed" message={t('store.notYours')} />}
      <Card>
        <Table label={t('conflict.title')} columns={columns} rows={rows} />
      </Card>
    </Screen>
  );
};

export default ConflictScreen;
