import {useTranslation} from 'react-i18next';
import {Banner, Card, ListRow, Row, Screen, Section} from '../../components/index.js';
import JobSummary from '../../components/job/JobSummary.jsx';
import TaskTile from '../../components/job/TaskTile.jsx';
import ConnectionBanner from '../../components/sync/ConnectionBanner.jsx';
import {useJob} from '../../hooks/useJob.js';
import {useProject} from '../../hooks/useProjects.js';
import {GROUPS, TASKS} from './jobMenu.js';

const JobScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {job} = useJob();
  const {id: jobId, projectId} = job;
  const project = useProject(projectId);
  const params = {Quality: {projectId, jobId}, CodeList: {projectId}, JobEditor: {jobId}};
  const go = (route) => () => navigation.navigate(route, params[route]);

  return (
    <Screen
      title={job.name}
      subtitle={project?.name}
      actions={[{icon: 'settings-outline', label: t('job.settings'), onPress: go('JobEditor')}]}>
      <ConnectionBanner />
      {job.deleted ? <Banner tone="danger" message={t('job.deleted')} /> : null}
      <JobSummary job={job} />
      <Row wrap>
        {TASKS.map(({key, route, ...look}) => (
          <TaskTile key={key} title={t(`job.${key}`)} onPress={go(route)} {...look} />
        ))}
      </Row>
      {Object.entries(GROUPS).map(([group, entries]) => (
        <Section key={group} title={t(`job.groups.${group}`)}>
          <Card flush>
            {entries.map(({key, route, ...look}) => (
              <ListRow
                key={key}
                aria-label={t(`job.${key}`)}
                title={t(`job.${key}`)}
                subtitle={t(`job.about.${key}`)}
                onPress={go(route)}
                {...look}
              />
            ))}
          </Card>
        </Section>
      ))}
    </Screen>
  );
};

export default JobScreen;
