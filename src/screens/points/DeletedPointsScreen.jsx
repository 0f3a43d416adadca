import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/index.js';
import DeletedList from '../../components/job/DeletedList.jsx';
import {useServices} from '../../context/ServicesContext.jsx';
import {useDeleted} from '../../hooks/useDeleted.js';
import {useJob} from '../../hooks/useJob.js';

const DeletedPointsScreen = () => {
  const {t} = useTranslation();
  const {id: jobId, projectId} = useJob().job;
  const deleted = useDeleted('points', {projectId, jobId}, useServices().points.restore);
  return (
    <Screen scroll={false} title={t('point.deletedPoints')}>
      <DeletedList {...deleted} />
    </Screen>
  );
};

export default DeletedPointsScreen;
