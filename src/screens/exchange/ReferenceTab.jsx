import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ReferencePointsModal from '../../components/exchange/ReferencePointsModal.jsx';
import {
  Button,
  EmptyState,
  IconButton,
  List,
  ListRow,
  MenuModal,
  Page,
  SingleFieldModal,
} from '../../components/index.js';
import {useOpenFile} from '../../hooks/exchange/useOpenFile.js';
import {useSetActions} from '../../hooks/exchange/useReferenceSet.js';
import {useAccess} from '../../hooks/useAccess.js';
import {useMemberName} from '../../hooks/useMembers.js';
import {useRecords} from '../../hooks/useRecords.js';
import {MAX_SET_NAME} from '../../survey/records/exchange.js';
import {crsLabel} from '../../utils/describeCrs.js';
import {joinParts} from '../../utils/format.js';
import {requiredText} from '../../utils/validation.js';

const NAME_INPUT = requiredText(MAX_SET_NAME);

const ReferenceTab = ({projectId}) => {
  const {t} = useTranslation();
  const {records, loaded} = useRecords('referenceSets', projectId);
  const {canAdd, canEdit} = useAccess(projectId);
  const nameOf = useMemberName(projectId);
  const {remove, rename} = useSetActions();
  const [onPress, busy] = useOpenFile(projectId, {asReference: true});
  const [{sheet, set: chosen}, setOpen] = useState({});
  const handleClose = () => setOpen({});
  const upload = {icon: 'cloud-upload-outline', busy, onPress};

  const renderSet = (set) => {
    const ofPoints = set.kind === 'points';
    const content = ofPoints ? t('point.count', {count: set.count}) : t('reference.drawing');
    return (
      <ListRow
        icon={ofPoints ? 'location-outline' : 'layers-outline'}
        title={set.name}
        subtitle={joinParts(content, crsLabel(t, set.crsId), nameOf(set.createdBy))}
        onPress={ofPoints ? () => setOpen({sheet: 'points', set}) : undefined}
        accessory={
          canEdit(set) ? (
            <IconButton
              icon="ellipsis-vertical"
              tone="muted"
              label={t('common.optionsFor', {name: set.name})}
              onPress={() => setOpen({sheet: 'menu', set})}
            />
          ) : null
        }
      />
    );
  };

  return (
    <Page
      scroll={false}
      footer={canAdd && records.length > 0 && <Button title={t('reference.upload')} {...upload} />}>
      <List
        items={records}
        loading={!loaded}
        renderRow={renderSet}
        empty={
          <EmptyState
            icon="layers-outline"
            title={t('reference.empty')}
            message={t('reference.emptyMessage')}
            action={canAdd && {label: t('reference.upload'), ...upload}}
          />
        }
      />
      {sheet === 'points' ? <ReferencePointsModal set={chosen} onClose={handleClose} /> : null}
      {sheet === 'rename' ? (
        <SingleFieldModal
          title={t('reference.rename')}
          label={t('common.name')}
          value={chosen.name}
          input={NAME_INPUT}
          onSave={(name) => rename(chosen.id, name)}
          onClose={handleClose}
        />
      ) : null}
      {sheet === 'menu' ? (
        <MenuModal
          title={chosen.name}
          onClose={handleClose}
          items={[
            {
              icon: 'create-outline',
              label: t('reference.rename'),
              onPress: () => setOpen({sheet: 'rename', set: chosen}),
            },
            {
              icon: 'trash-outline',
              tone: 'danger',
              label: t('common.remove'),
              onPress: () => remove(chosen),
            },
          ]}
        />
      ) : null}
    </Page>
  );
};

export default ReferenceTab;
