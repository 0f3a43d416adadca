import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {MenuModal} from '../index.js';

const JobMenuModal = ({job, onMove, onDelete, onClose}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const items = [
    {
      icon: 'options',
      label: t('job.settings'),
      onPress: () => navigation.navigate('JobEditor', {jobId: job.id}),
    },
    onMove && {icon: 'cloud-upload', label: t('jobList.move'), onPress: () => onMove(job)},
    {icon: 'trash', tone: 'danger', label: t('jobList.delete'), onPress: () => onDelete(job)},
  ];
  return <MenuModal title={job.name} items={items} onClose={onClose} />;
};

export default JobMenuModal;
