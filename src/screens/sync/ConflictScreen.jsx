import {useTranslation} from 'react-i18next';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  Row,
  Screen,
  Skeleton,
  Table,
  Text,
} from '../../components/index.js';
import VersionAuthor from '../../components/sync/VersionAuthor.jsx';
import {useConflict} from '../../hooks/sync/useConflict.js';
import {compareVersions, describeRecord} from '../../utils/describeVersions.js';

const tone = ({differs}) => (differs ? 'warning' : undefined);

const ConflictScreen = ({route}) => {
  const {t} = useTranslation();
  const {collection, id} = route.params;
  const {settled, mine, theirs, busy, canKeepMine, keepMine, keepTheirs} = useConflict(
    collection,
    id,
  );

  if (!mine) {
    return (
      <Screen title={t('conflict.title')}>
        {settled ? <EmptyState icon="checkmark" title={t('conflict.settled')} /> : <Skeleton />}
      </Screen>
    );
  }

  const columns = [
    {title: t('conflict.value'), flex: 0.8, tone: () => 'muted', text: ({label}) => label},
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
      <Text variant="small" tone="muted">
        {t(`conflict.about.${collection}`)}
      </Text>
      {canKeepMine ? null : <Banner icon="lock-closed" message={t('store.notYours')} />}
      <Card>
        <Row equal>
          <VersionAuthor label={t('conflict.mine')} version={mine} />
          <VersionAuthor label={t('conflict.theirs')} version={theirs} />
        </Row>
        <Table
          label={t('conflict.title')}
          columns={columns}
          rows={compareVersions(t, collection, mine, theirs)}
        />
      </Card>
    </Screen>
  );
};

export default ConflictScreen;
