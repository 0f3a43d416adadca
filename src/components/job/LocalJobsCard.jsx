import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useRecords} from '../../hooks/useRecords.js';
import {Card, ListRow, Pill} from '../index.js';

const LocalJobsCard = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const count = useRecords('jobs', null).records.length;
  return (
    <Card flush>
      <ListRow
        icon="phone-portrait-outline"
        tone="info"
        title={t('jobList.local')}
        subtitle={t('jobList.localDetail')}
        trailing={count > 0 ? <Pill label={String(count)} /> : null}
        onPress={() => navigation.navigate('LocalJobs')}
      />
    </Card>
  );
};

export default LocalJobsCard;
