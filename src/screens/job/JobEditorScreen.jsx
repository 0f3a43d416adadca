import {useTranslation} from 'react-i18next';
import {Banner, Card, DetailRow, Screen, Skeleton} from '../../components/index.js';
import JobForm from '../../components/job/JobForm.jsx';
import {useAccess} from '../../hooks/useAccess.js';
import {useRecord, useRecords} from '../../hooks/useRecords.js';
import {awaitsNationalModel, nationalModels} from '../../survey/geoid/choice.js';
import {crsLabel} from '../../utils/describeCrs.js';
import {formatMetres} from '../../utils/format.js';

const JobSettings = ({job}) => {
  const {t} = useTranslation();
  const tolerances = [job.hTolM, job.vTolM, job.stakeTolM].map(formatMetres).join(' / ');
  return (
    <>
      <Banner icon="lock-closed" message={t('jobEditor.notYours')} />
      <Card>
        <DetailRow label={t('jobEditor.name')} value={job.name} />
        <DetailRow label={t('crs.label')} value={crsLabel(t, job.crsId)} />
        <DetailRow label={t('geoids.label')} value={t(`geoids.kind.${job.geoidKind}`)} />
        <DetailRow label={t('jobEditor.antennaHeight')} value={formatMetres(job.antennaHeightM)} />
        <DetailRow label={t('jobEditor.tolerances')} value={tolerances} />
      </Card>
    </>
  );
};

const withItsGeoid = (job, files) =>
  awaitsNationalModel(job) ? {...job, geoidFileId: nationalModels(files)[0]?.id} : job;

const JobEditorScreen = ({route}) => {
  const {t} = useTranslation();
  const {jobId, projectId = null} = route.params ?? {};
  const job = useRecord('jobs', jobId);
  const geoids = useRecords('geoidFiles', job?.projectId);
  const {canEdit} = useAccess(job?.projectId);

  if (!jobId) return <JobForm projectId={projectId} />;
  const ready = job && geoids.loaded;
  if (ready && canEdit(job)) {
    return <JobForm projectId={job.projectId} job={withItsGeoid(job, geoids.records)} />;
  }
  return (
    <Screen title={t('job.settings')}>{ready ? <JobSettings job={job} /> : <Skeleton />}</Screen>
  );
};

export default JobEditorScreen;
