import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useServices} from '../../context/ServicesContext.jsx';
import {crsLabel} from '../../utils/describeCrs.js';
import {Card, Hint, Row, Stack, Text} from '../index.js';
import JobSyncPill from '../sync/JobSyncPill.jsx';

const JobSummary = ({job}) => {
  const {t} = useTranslation();
  const {session} = useServices();
  const count = useStore(session.state, () => session.points.size);
  return (
    <Card>
      <Row>
        <Stack grow gap="none">
          <Text variant="strong">{t('point.count', {count})}</Text>
          <Hint>{crsLabel(t, job.crsId)}</Hint>
        </Stack>
        <JobSyncPill job={job} />
      </Row>
    </Card>
  );
};

export default JobSummary;
