import {useTranslation} from 'react-i18next';
import {EmptyState, Header, ScreenFrame} from '../../components/index.js';
import JobList from '../../components/job/JobList.jsx';

const LocalJobsScreen = ({navigation}) => {
  const {t} = useTranslation();
  const deletedJobs = {
    icon: 'trash-outline',
    label: t('job.deletedJobs'),
    onPress: () => navigation.navigate('DeletedJobs', {projectId: null}),
  };
  return (
    <ScreenFrame>
      <Header
        title={t('jobList.local')}
        subtitle={t('jobList.localDetail')}
        actions={[deletedJobs]}
      />
      <JobList
        projectId={null}
        empty={
          <EmptyState
            icon="phone-portrait-outline"
            tone="info"
            title={t('jobList.localEmptyTitle')}
            message={t('jobList.localEmptyMessage')}
          />
        }
      />
    </ScreenFrame>
  );
};

export default LocalJobsScreen;
