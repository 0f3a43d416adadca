import {useTranslation} from 'react-i18next';
import {Button, EmptyState, IconButton, List, ListRow, Screen} from '../../components/index.js';
import {useDeleteDrawing} from '../../hooks/plan/useDeleteDrawing.js';
import {usePickDrawing} from '../../hooks/plan/usePickDrawing.js';
import {useAccess} from '../../hooks/useAccess.js';
import {useJob} from '../../hooks/useJob.js';
import {useRecords} from '../../hooks/useRecords.js';
import {crsLabel} from '../../utils/describeCrs.js';
import {joinParts} from '../../utils/format.js';

/** The job's own drawings, and those that its project shares, which are managed there. */
const DrawingsScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {job} = useJob();
  const {canAdd, canEdit} = useAccess(job.projectId);
  const own = useRecords('drawings', job.id);
  const shared = useRecords('referenceSets', job.projectId);
  const [pick, picking] = usePickDrawing(() => navigation.navigate('DrawingImport'));
  const [remove] = useDeleteDrawing();

  const renderRow = (drawing) => (
    <ListRow
      icon={drawing.kind ? 'people' : 'map'}
      title={drawing.name}
      subtitle={joinParts(
        drawing.kind && t('plan.reference'),
        t('drawings.entities', {count: drawing.count}),
        crsLabel(t, drawing.crsId),
      )}
      accessory={
        !drawing.kind && canEdit(drawing) ? (
          <IconButton
            icon="trash-outline"
            tone="danger"
            label={t('drawings.deleteNamed', {name: drawing.name})}
            onPress={() => remove(drawing)}
          />
        ) : null
      }
    />
  );

  return (
    <Screen
      scroll={false}
      title={t('drawings.title')}
      subtitle={job.name}
      footer={
        canAdd && <Button icon="add" title={t('drawings.add')} busy={picking} onPress={pick} />
      }>
      <List
        items={own.records.concat(shared.records.filter(({kind}) => kind === 'drawing'))}
        loading={!own.loaded}
        renderRow={renderRow}
        empty={
          <EmptyState
            icon="map"
            title={t('drawings.emptyTitle')}
            message={t('drawings.emptyMessage')}
          />
        }
      />
    </Screen>
  );
};

export default DrawingsScreen;
