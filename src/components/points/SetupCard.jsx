import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useJob} from '../../hooks/useJob.js';
import {describeError} from '../../utils/describeError.js';
import {Card, ListRow} from '../index.js';

/** Leads to the setup that a point was shot from, and says so if it cannot be solved. */
const SetupCard = ({setupId}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {setups} = useJob().deriver;
  const setup = setups.setupOf(setupId);
  const {problem} = setups.solve(setupId);
  return (
    <Card flush>
      <ListRow
        icon="telescope"
        tone={problem ? 'danger' : 'info'}
        title={t('job.station')}
        subtitle={problem ? describeError(t, problem) : setup.name}
        onPress={setup ? () => navigation.push('Setup', {setupId}) : undefined}
      />
    </Card>
  );
};

export default SetupCard;
