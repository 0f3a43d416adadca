import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useLanguage} from '../../context/LanguageContext.jsx';
import {useServices} from '../../context/ServicesContext.jsx';
import {useAccess} from '../../hooks/useAccess.js';
import {useJob} from '../../hooks/useJob.js';
import {useMemberName} from '../../hooks/useMembers.js';
import {useRecord} from '../../hooks/useRecords.js';
import {formatAgo} from '../../utils/dates.js';
import {crsLabel} from '../../utils/describeCrs.js';
import {geoidLabel} from '../../utils/describeGeoid.js';
import {joinParts} from '../../utils/format.js';
import {Card, ListRow} from '../index.js';

/** The open job's frame, each part leading to where it is changed, and the ways back. */
const FrameCard = ({onUndo}) => {
  const {t} = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const {amendments} = useServices();
  const {lastHeights} = useStore(amendments.state);
  const {job, frame} = useJob();
  const nameOf = useMemberName(job.projectId);
  const latest = useRecord('frames', job.frameId);
  const canUndo = useAccess(job.projectId).canEdit(job) && latest?.previousId;
  const pairs = frame.localization?.pairs.filter((pair) => pair.used);
  return (
    <Card flush>
      <ListRow
        icon="globe"
        title={t('correct.system')}
        subtitle={joinParts(crsLabel(t, job.crsId), geoidLabel(t, frame))}
        onPress={() => navigation.navigate('JobEditor', {jobId: job.id})}
      />
      <ListRow
        icon="move"
        title={t('localization.title')}
        subtitle={
          pairs ? t('localization.pairCount', {count: pairs.length}) : t('correct.notLocalized')
        }
        onPress={() => navigation.navigate('Localization')}
      />
      {canUndo ? (
        <ListRow
          icon="arrow-undo"
          tone="warning"
          title={t(`correct.undo.${latest.reason}`)}
          subtitle={joinParts(nameOf(latest.createdBy), formatAgo(latest.createdAt, language))}
          onPress={() => onUndo((task) => amendments.planUndo(job.id, task))}
        />
      ) : null}
      {lastHeights?.jobId === job.id ? (
        <ListRow
          icon="arrow-undo"
          tone="warning"
          title={t('correct.undo.heights')}
          subtitle={t('point.count', {count: lastHeights.count})}
          onPress={() => onUndo(lastHeights.undo)}
        />
      ) : null}
    </Card>
  );
};

export default FrameCard;
