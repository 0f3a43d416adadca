import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useMemberName} from '../../hooks/useMembers.js';
import {describeRecord} from '../../utils/describeVersions.js';
import {joinParts} from '../../utils/format.js';
import {Card, ListRow} from '../index.js';

const ConflictCard = ({row, jobName}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {collection, server} = row;
  const who = useMemberName(server.projectId)(server.updatedBy);
  const what = t(server.deleted ? 'conflict.deletedBy' : 'conflict.changedBy', {who});
  return (
    <Card flush>
      <ListRow
        icon="git-compare"
        tone="danger"
        title={describeRecord(t, row)}
        subtitle={joinParts(jobName, what)}
        onPress={() => navigation.navigate('Conflict', {collection, id: server.id})}
      />
    </Card>
  );
};

export default ConflictCard;
