import {useTranslation} from 'react-i18next';
import {useSyncState} from '../../hooks/sync/useSyncState.js';
import {useProject} from '../../hooks/useProjects.js';
import {formatCount, joinParts} from '../../utils/format.js';
import {Hint, ProgressBar, Stack} from '../index.js';

/** How far the download of a project, or of one of its files, has come. Nothing if none runs. */
const DownloadProgress = ({style}) => {
  const {t} = useTranslation();
  const records = useSyncState(({downloads}) => downloads.find(({done, total}) => done < total));
  const file = useSyncState((state) => state.file);
  const project = useProject(records?.projectId);
  if (!records && !file) return null;

  const label = t('sync.downloading', {name: (project ?? file).name});
  const count =
    records &&
    t('sync.downloadCount', {done: formatCount(records.done), total: formatCount(records.total)});
  return (
    <Stack gap="xs" style={style}>
      <Hint>{joinParts(label, count)}</Hint>
      <ProgressBar
        label={label}
        progress={records ? records.done / records.total : file.progress}
      />
    </Stack>
  );
};

export default DownloadProgress;
