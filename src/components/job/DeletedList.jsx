import {useTranslation} from 'react-i18next';
import {formatDateTime} from '../../utils/dates.js';
import {joinParts} from '../../utils/format.js';
import {Button, EmptyState, List, ListRow} from '../index.js';

/** The points or jobs of a `useDeleted()`. */
const DeletedList = ({records, loading, canEdit, restore}) => {
  const {t} = useTranslation();
  return (
    <List
      items={records}
      loading={loading}
      empty={<EmptyState icon="trash" tone="muted" title={t('point.noneDeleted')} />}
      renderRow={(record) => (
        <ListRow
          title={joinParts(record.name, record.code)}
          subtitle={formatDateTime(record.updatedAt)}
          accessory={
            canEdit(record) && (
              <Button
                variant="tinted"
                title={t('point.restore')}
                aria-label={`${t('point.restore')} ${record.name}`}
                onPress={() => restore(record)}
              />
            )
          }
        />
      )}
    />
  );
};

export default DeletedList;
