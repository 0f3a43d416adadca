import {useTranslation} from 'react-i18next';
import {Button, EmptyState, List, ListRow, Screen} from '../../components/index.js';
import {useDeletedPoints} from '../../hooks/points/useDeletedPoints.js';
import {formatDateTime} from '../../utils/dates.js';
import {joinParts} from '../../utils/format.js';

const DeletedPointsScreen = () => {
  const {t} = useTranslation();
  const {points, loading, canEdit, restore} = useDeletedPoints();
  return (
    <Screen scroll={false} title={t('point.deletedPoints')}>
      <List
        items={points}
        loading={loading}
        empty={<EmptyState icon="trash" tone="muted" title={t('point.noneDeleted')} />}
        renderRow={(point) => (
          <ListRow
            title={joinParts(point.name, point.code)}
            subtitle={formatDateTime(point.updatedAt)}
            accessory={
              canEdit(point) && (
                <Button
                  variant="tinted"
                  title={t('point.restore')}
                  aria-label={`${t('point.restore')} ${point.name}`}
                  onPress={() => restore(point)}
                />
              )
            }
          />
        )}
      />
    </Screen>
  );
};

export default DeletedPointsScreen;
