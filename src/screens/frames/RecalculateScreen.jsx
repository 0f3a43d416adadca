import {useTranslation} from 'react-i18next';
import CrsPicker from '../../components/frames/CrsPicker.jsx';
import GeoidPicker from '../../components/frames/GeoidPicker.jsx';
import {
  Banner,
  Card,
  DetailRow,
  Field,
  FormScreen,
  Hint,
  ProgressBar,
  Section,
  SwitchRow,
  Text,
} from '../../components/index.js';
import {useRecalculation} from '../../hooks/frames/useRecalculation.js';
import {SITE_CRS_ID} from '../../survey/crs/index.js';
import {formatDateTime} from '../../utils/dates.js';
import {crsLabel} from '../../utils/describeCrs.js';
import {formatCount, joinParts} from '../../utils/format.js';

const RunStatus = ({run: {status, crsId, pointsDone, pointsTotal, updatedAt}}) => {
  const {t} = useTranslation();
  const title = t(`recalculate.status.${status}`, {crs: crsLabel(t, crsId)});
  const progress = t('recalculate.progress', {done: formatCount(pointsDone), count: pointsTotal});
  if (status === 'done') {
    const message = joinParts(progress, formatDateTime(updatedAt));
    return <Banner tone="success" title={title} message={message} />;
  }
  if (status === 'failed') {
    return <Banner tone="danger" title={title} message={t('recalculate.runAgain')} />;
  }
  return (
    <Card>
      <Text variant="strong">{title}</Text>
      <ProgressBar label={title} progress={pointsDone / (pointsTotal || 1)} />
      <Hint>{progress}</Hint>
    </Card>
  );
};

const JobSystems = ({jobs}) => {
  const {t} = useTranslation();
  const systems = jobs.map((job) => (job.localization?.site ? SITE_CRS_ID : job.crsId));
  return (
    <Section title={t('recalculate.jobsNow')}>
      <Card>
        {[...new Set(systems)].map((crsId) => (
          <DetailRow
            key={crsId}
            label={crsLabel(t, crsId)}
            value={t('reports.jobCount', {count: systems.filter((id) => id === crsId).length})}
          />
        ))}
      </Card>
    </Section>
  );
};

const RecalculateScreen = ({route}) => {
  const {t} = useTranslation();
  const {projectId} = route.params;
  const {project, form, run, jobs} = useRecalculation(projectId);
  return (
    <FormScreen
      form={form}
      title={t('recalculate.title')}
      subtitle={project?.name}
      submitLabel={t('recalculate.start')}>
      {run ? <RunStatus run={run} /> : null}
      <Hint>{t('recalculate.about')}</Hint>
      <Field as={CrsPicker} name="crsId" />
      <Card flush>
        <Field
          as={SwitchRow}
          name="changeGeoid"
          title={t('recalculate.changeGeoid')}
          subtitle={t('recalculate.changeGeoidHint')}
        />
      </Card>
      {form.values.changeGeoid ? (
        <Field as={GeoidPicker} name="geoid" projectId={projectId} />
      ) : null}
      {jobs.length > 0 ? <JobSystems jobs={jobs} /> : null}
    </FormScreen>
  );
};

export default RecalculateScreen;
