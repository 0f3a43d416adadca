import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useGeoidFiles} from '../../hooks/frames/useGeoidFiles.js';
import {useGeoidInstall} from '../../hooks/frames/useGeoidInstall.js';
import {useRecord} from '../../hooks/useRecords.js';
import {GEOID_KINDS} from '../../survey/records/frames.js';
import {geoidExtent} from '../../utils/describeGeoid.js';
import {optionsOf} from '../../utils/options.js';
import {Banner, Button, ChipGroup, Select, Stack} from '../index.js';
import GeoidPreviewModal from './GeoidPreviewModal.jsx';

const asOption = (file) => ({value: file.id, label: file.name, detail: geoidExtent(file)});

/** Chooses `{geoidKind, geoidFileId}`. The national model with no file means the newest. */
const GeoidPicker = ({projectId, value: {geoidKind, geoidFileId}, onChange, error}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {files, loaded} = useGeoidFiles(projectId);
  const chosen = useRecord('geoidFiles', geoidFileId);
  const {open, busy, preview} = useGeoidInstall(projectId, (file) =>
    onChange({geoidKind: file.kind, geoidFileId: file.id}),
  );

  const ofKind = (kind) => files.filter((file) => file.kind === kind);
  const newestId = (kind) => ofKind(kind).pop()?.id ?? null;
  const listed = ofKind(geoidKind);
  const offered = chosen && !listed.some(({id}) => id === chosen.id) ? [chosen, ...listed] : listed;
  const handleKind = (kind) => {
    if (kind !== geoidKind) onChange({geoidKind: kind, geoidFileId: newestId(kind)});
  };

  return (
    <Stack gap="sm">
      <ChipGroup
        label={t('geoids.label')}
        options={optionsOf(t, 'geoids.kind', GEOID_KINDS)}
        value={geoidKind}
        hint={geoidKind === 'none' ? t('geoids.noneHint') : null}
        error={error}
        onChange={handleKind}
      />
      {offered.length > 0 ? (
        <Select
          compact
          icon="layers-outline"
          label={t('geoids.file')}
          options={offered.map(asOption)}
          value={geoidFileId ?? newestId(geoidKind)}
          onChange={(id) => onChange({geoidKind, geoidFileId: id})}
        />
      ) : null}
      {geoidKind === 'national' && loaded && offered.length === 0 ? (
        <Banner
          tone="warning"
          title={t('geoids.nationalMissing')}
          message={t('geoids.measureMeanwhile')}
          action={{
            label: t('frameWarning.install'),
            onPress: () => navigation.navigate('Geoids', {projectId}),
          }}
        />
      ) : null}
      {geoidKind === 'user' ? (
        <Button
          variant="tinted"
          icon="add"
          title={t('geoids.addGrid')}
          busy={busy}
          onPress={() => open({kind: 'user'})}
        />
      ) : null}
      {preview ? <GeoidPreviewModal {...preview} /> : null}
    </Stack>
  );
};

export default GeoidPicker;
