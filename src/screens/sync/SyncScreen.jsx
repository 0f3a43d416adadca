import {useTranslation} from 'react-i18next';
import {Button, Screen, Skeleton} from '../../components/index.js';
import ClashCard from '../../components/sync/ClashCard.jsx';
import ConflictCard from '../../components/sync/ConflictCard.jsx';
import DownloadProgress from '../../components/sync/DownloadProgress.jsx';
import RejectedCard from '../../components/sync/RejectedCard.jsx';
import SyncSummary from '../../components/sync/SyncSummary.jsx';
import WaitingCard from '../../components/sync/WaitingCard.jsx';
import WorkSection from '../../components/sync/WorkSection.jsx';
import {useServices} from '../../context/ServicesContext.jsx';
import {useSyncWork} from '../../hooks/sync/useSyncWork.js';
import {useAction} from '../../hooks/useAction.js';

const Work = ({conflicts, rejected, clashes, waiting, jobNames}) => {
  const {t} = useTranslation();
  const [retry] = useAction(useServices().sync.retry);
  const jobName = ({jobId}) => jobNames.get(jobId);
  return (
    <>
      <WorkSection
        title={t('syncWork.conflicts')}
        hint={t('syncWork.conflictsHint')}
        items={conflicts}
        renderItem={(row) => (
          <ConflictCard key={row.record.id} row={row} jobName={jobName(row.record)} />
        )}
      />
      <WorkSection
        title={t('syncWork.rejected')}
        hint={t('syncWork.rejectedHint')}
        items={rejected}
        renderItem={(row) => (
          <RejectedCard
            key={row.record.id}
            row={row}
            jobName={jobName(row.record)}
            onRetry={() => retry([row])}
          />
        )}>
        {rejected.length > 1 ? (
          <Button variant="tinted" title={t('syncWork.retryAll')} onPress={() => retry(rejected)} />
        ) : null}
      </WorkSection>
      <WorkSection
        title={t('syncWork.clashes')}
        hint={t('syncWork.clashesHint')}
        items={clashes}
        renderItem={(points) => (
          <ClashCard key={points[0].id} points={points} jobName={jobName(points[0])} />
        )}
      />
      <WorkSection
        title={t('syncWork.waiting')}
        hint={t('syncWork.waitingHint')}
        items={waiting}
        renderItem={(work) => <WaitingCard key={work.project.id} {...work} jobNames={jobNames} />}
      />
    </>
  );
};

const SyncScreen = () => {
  const {t} = useTranslation();
  const {sync} = useServices();
  const work = useSyncWork();
  const [handleSync, busy] = useAction(sync.refresh);
  return (
    <Screen
      title={t('home.sync')}
      onRefresh={sync.refresh}
      footer={
        <Button icon="sync" title={t('syncWork.syncNow')} busy={busy} onPress={handleSync} />
      }>
      <SyncSummary />
      <DownloadProgress />
      {work ? <Work {...work} /> : <Skeleton rows={1} />}
    </Screen>
  );
};

export default SyncScreen;
