import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/index.js';
import DeletedList from '../../components/job/DeletedList.jsx';
import {useServices} from '../../context/ServicesContext.jsx';
import {useDeleted} from '../../hooks/useDeleted.js';

const DeletedJobsScreen = ({route}) => {
  const {t} = useTranslation();
  const deleted = useDeleted('jobs', route.params, useServices().jobs.restore);
  return (
    <Screen scroll={false} title={t('job.deletedJobs')}>
      <DeletedList {...deleted} />
    </Screen>
  );
};

export default DeletedJobsScreen;
