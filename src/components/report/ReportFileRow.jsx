import {useTranslation} from 'react-i18next';
import {useReportFile} from '../../hooks/report/useReportFile.js';
import {formatBytes, joinParts} from '../../utils/format.js';
import {IconButton, ListRow} from '../index.js';

const ICONS = {pdf: 'document-text', dxf: 'map', xlsx: 'grid'};

/** `named` shows the file's name, to tell the drawings of several frames apart. */
const ReportFileRow = ({projectId, file, named}) => {
  const {t} = useTranslation();
  const {onDevice, share, save} = useReportFile(projectId, file);
  const {kind, name, size} = file;
  return (
    <ListRow
      icon={ICONS[kind]}
      title={t(`reports.kinds.${kind}`)}
      subtitle={joinParts(named && name, formatBytes(size), onDevice && t('reports.onDevice'))}
      accessory={
        <IconButton icon="save-outline" label={t('reports.save', {name})} onPress={save} />
      }
      onPress={share}
    />
  );
};

export default ReportFileRow;
