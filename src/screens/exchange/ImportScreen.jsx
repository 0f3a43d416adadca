import {useTranslation} from 'react-i18next';
import {
  Banner,
  Button,
  Card,
  IconButton,
  ListRow,
  Screen,
  Section,
} from '../../components/index.js';
import {useDialogs} from '../../context/DialogContext.jsx';
import {useLanguage} from '../../context/LanguageContext.jsx';
import {useImportHistory} from '../../hooks/exchange/useImportHistory.js';
import {useOpenFile} from '../../hooks/exchange/useOpenFile.js';
import {useUndoImport} from '../../hooks/exchange/useUndoImport.js';
import {useAccess} from '../../hooks/useAccess.js';
import {useJob} from '../../hooks/useJob.js';
import {formatAgo} from '../../utils/dates.js';
import {describeImport} from '../../utils/describeImport.js';
import {joinParts} from '../../utils/format.js';

const FILE_ICONS = {
  points: 'location-outline',
  drawings: 'layers-outline',
  roads: 'git-commit-outline',
  raw: 'hardware-chip-outline',
};

const RecentImports = ({jobId, canUndo}) => {
  const {t} = useTranslation();
  const language = useLanguage();
  const {confirm} = useDialogs();
  const entries = useImportHistory(jobId);
  const undo = useUndoImport(jobId);
  if (entries.length === 0) return null;

  const handleUndo = async (entry) => {
    const agreed = await confirm({
      tone: 'danger',
      icon: 'arrow-undo',
      title: t('importing.undoQuestion'),
      message: t('importing.undoMessage', {name: entry.name}),
      confirmLabel: t('common.undo'),
    });
    if (agreed) await undo(entry);
  };

  return (
    <Section title={t('importing.recent')}>
      <Card flush>
        {entries.map((entry) => (
          <ListRow
            key={entry.id}
            title={entry.name}
            subtitle={joinParts(describeImport(t, entry), formatAgo(entry.at, language))}
            accessory={
              <IconButton
                icon="arrow-undo-outline"
                label={t('importing.undoOne', {name: entry.name})}
                disabled={!canUndo}
                onPress={() => handleUndo(entry)}
              />
            }
          />
        ))}
      </Card>
    </Section>
  );
};

const ImportScreen = () => {
  const {t} = useTranslation();
  const {job} = useJob();
  const {canAdd} = useAccess(job.projectId);
  const [handleOpen, busy] = useOpenFile(job.projectId);

  return (
    <Screen
      title={t('importing.title')}
      subtitle={job.name}
      footer={
        <Button
          icon="folder-open-outline"
          title={t('importing.chooseFile')}
          busy={busy}
          disabled={!canAdd}
          onPress={handleOpen}
        />
      }>
      {canAdd ? null : <Banner tone="warning" message={t('store.readOnly')} />}
      <RecentImports jobId={job.id} canUndo={canAdd} />
      <Section title={t('importing.opens')}>
        <Card flush>
          {Object.entries(FILE_ICONS).map(([id, icon]) => (
            <ListRow
              key={id}
              icon={icon}
              title={t(`importing.kinds.${id}`)}
              subtitle={t(`importing.formats.${id}`)}
            />
          ))}
        </Card>
      </Section>
    </Screen>
  );
};

export default ImportScreen;
