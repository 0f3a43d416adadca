import {useTranslation} from 'react-i18next';
import {useRescueExport} from '../../hooks/sync/useRescueExport.js';
import {describeRecord} from '../../utils/describeVersions.js';
import {joinParts} from '../../utils/format.js';
import {Banner, Card, IconButton, ListRow} from '../index.js';

const NAMED = 4;

/** A project's unsent work, job by job, and why it cannot be sent if that is so. */
const WaitingCard = ({project, jobs, jobNames}) => {
  const {t} = useTranslation();
  const exportJob = useRescueExport();
  const obstacle = project.removed ? 'syncWork.removed' : project.refusal;

  const describeRows = ({unsent, rows}) => {
    const named = rows.slice(0, NAMED).map((row) => describeRecord(t, row));
    const list = [...new Set(named), ...(unsent > named.length ? ['…'] : [])].join(', ');
    return `${t('syncWork.records', {count: unsent})}: ${list}`;
  };

  return (
    <Card flush>
      {obstacle ? <Banner flush tone="danger" message={t(obstacle)} /> : null}
      {project.pending ? (
        <ListRow
          icon="folder"
          tone="warning"
          title={project.name}
          subtitle={t('syncWork.newProject')}
        />
      ) : null}
      {jobs.map(({jobId, ...work}) => (
        <ListRow
          key={jobId}
          icon="cloud-upload"
          tone="warning"
          title={joinParts(project.name, jobNames.get(jobId))}
          subtitle={describeRows(work)}
          accessory={
            jobId ? (
              <IconButton
                icon="share-outline"
                label={t('syncWork.exportOne', {name: jobNames.get(jobId)})}
                onPress={() => exportJob(jobId)}
              />
            ) : null
          }
        />
      ))}
    </Card>
  );
};

export default WaitingCard;
