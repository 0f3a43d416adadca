import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACE} from '../../css/theme.js';
import {useIsSilent} from '../../hooks/useIsSilent.js';
import {useOnline} from '../../hooks/useOnline.js';
import {formatDateTime} from '../../utils/dates.js';
import {describeReport} from '../../utils/describeReport.js';
import {Banner, Card, ListRow, Pill, ProgressBar} from '../index.js';
import ReportFileRow from './ReportFileRow.jsx';

const LOOKS = {
  pending: {tone: 'info', icon: 'time'},
  done: {tone: 'success', icon: 'checkmark-circle'},
  failed: {tone: 'danger', icon: 'alert-circle'},
};

const DIED = {status: 'failed', failure: {key: 'reports.died'}};

const ReportCard = ({report, jobs, onRetry}) => {
  const {t} = useTranslation();
  const silent = useIsSilent(report, report.status === 'pending');
  // With no network it is this device that hears nothing.
  const {status, failure} = useOnline() && silent ? DIED : report;
  const {projectId, files} = report;
  const severalDrawings = files.filter(({kind}) => kind === 'dxf').length > 1;

  return (
    <Card flush>
      <ListRow
        title={formatDateTime(status === 'done' ? report.updatedAt : report.createdAt)}
        subtitle={describeReport(t, report, jobs)}
        trailing={<Pill label={t(`reports.status.${status}`)} {...LOOKS[status]} />}
      />
      {status === 'pending' ? (
        <View style={styles.progress}>
          <ProgressBar label={t('reports.making')} progress={report.percent / 100} />
        </View>
      ) : null}
      {failure ? (
        <Banner
          flush
          tone="danger"
          message={t(failure.key, failure.params)}
          action={onRetry && {label: t('common.retry'), onPress: () => onRetry(report)}}
        />
      ) : null}
      {files.map((file) => (
        <ReportFileRow
          key={file.fileId}
          projectId={projectId}
          file={file}
          named={severalDrawings && file.kind === 'dxf'}
        />
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  progress: {paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg},
});

export default ReportCard;
