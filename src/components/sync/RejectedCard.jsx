import {useTranslation} from 'react-i18next';
import {useDialogs} from '../../context/DialogContext.jsx';
import {useServices} from '../../context/ServicesContext.jsx';
import {useRescueExport} from '../../hooks/sync/useRescueExport.js';
import {useAction} from '../../hooks/useAction.js';
import {jobOf} from '../../survey/sync/collections.js';
import {describeRecord} from '../../utils/describeVersions.js';
import {joinParts} from '../../utils/format.js';
import {Button, Card, Row, Text} from '../index.js';

const RejectedCard = ({row, jobName, onRetry}) => {
  const {t} = useTranslation();
  const {sync} = useServices();
  const {confirm} = useDialogs();
  const exportJob = useRescueExport();
  const jobId = jobOf(row.collection, row.record);

  const [handleDiscard] = useAction(async () => {
    const agreed = await confirm({
      icon: 'arrow-undo',
      tone: 'danger',
      title: t('syncWork.discardTitle'),
      message: t('syncWork.discardMessage'),
      confirmLabel: t('form.discard'),
    });
    if (agreed) await sync.discard([row]);
  });

  return (
    <Card>
      <Text variant="strong">{joinParts(describeRecord(t, row), jobName)}</Text>
      <Text variant="small" tone="danger">
        {t(row.hold.reason)}
      </Text>
      <Row equal>
        {jobId ? (
          <Button
            variant="secondary"
            title={t('syncWork.export')}
            onPress={() => exportJob(jobId)}
          />
        ) : null}
        <Button variant="tinted" title={t('common.retry')} onPress={onRetry} />
      </Row>
      {row.base || row.server ? (
        <Button variant="ghost" title={t('syncWork.discard')} onPress={handleDiscard} />
      ) : null}
    </Card>
  );
};

export default RejectedCard;
