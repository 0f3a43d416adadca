import {useTranslation} from 'react-i18next';
import {useRenamePoint} from '../../hooks/points/useRenamePoint.js';
import {useAccess} from '../../hooks/useAccess.js';
import {useMemberName} from '../../hooks/useMembers.js';
import {formatDateTime} from '../../utils/dates.js';
import {joinParts} from '../../utils/format.js';
import {Button, Card, ListRow} from '../index.js';

/** Points of one job that share a name, with a way to rename those that the user may edit. */
const ClashCard = ({points, jobName}) => {
  const {t} = useTranslation();
  const {canEdit} = useAccess(points[0].projectId);
  const nameOf = useMemberName(points[0].projectId);
  const rename = useRenamePoint();
  return (
    <Card flush>
      {points.map((point) => (
        <ListRow
          key={point.id}
          title={joinParts(point.name, nameOf(point.createdBy))}
          subtitle={joinParts(jobName, formatDateTime(point.createdAt))}
          accessory={
            canEdit(point) ? (
              <Button variant="ghost" title={t('syncWork.rename')} onPress={() => rename(point)} />
            ) : null
          }
        />
      ))}
    </Card>
  );
};

export default ClashCard;
