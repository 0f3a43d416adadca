import {useTranslation} from 'react-i18next';
import {useLanguage} from '../../context/LanguageContext.jsx';
import {useConnection} from '../../hooks/sync/useConnection.js';
import {useSyncState} from '../../hooks/sync/useSyncState.js';
import {useProjects} from '../../hooks/useProjects.js';
import {formatAgo} from '../../utils/dates.js';
import {describeError} from '../../utils/describeError.js';
import {Card, ListRow} from '../index.js';

const SyncSummary = () => {
  const {t} = useTranslation();
  const language = useLanguage();
  const connection = useConnection();
  const {projects} = useProjects();
  const {unsent, conflicts, rejected, clashes, connected, failure} = useSyncState();
  const needed = conflicts + rejected + clashes;
  const waiting = unsent + projects.filter(({pending}) => pending).length;
  const lastSyncedAt = Math.max(0, ...projects.map((project) => project.lastSyncedAt));

  const headline = () => {
    if (needed > 0) {
      return {icon: 'alert-circle', tone: 'danger', title: t('sync.needsYou', {count: needed})};
    }
    if (waiting === 0) return {icon: 'cloud-done', tone: 'success', title: t('syncWork.allSent')};
    const title = t('syncWork.unsent', {count: waiting});
    return {icon: 'cloud-upload', tone: 'warning', title};
  };

  const detail = () => {
    if (connection !== 'online') return t(`sync.${connection}`);
    if (!connected) return t('syncWork.paused');
    if (failure) return describeError(t, failure);
    return lastSyncedAt ? t('projects.syncedAgo', {ago: formatAgo(lastSyncedAt, language)}) : null;
  };

  return (
    <Card flush>
      <ListRow {...headline()} subtitle={detail()} />
    </Card>
  );
};

export default SyncSummary;
