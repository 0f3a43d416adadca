import {useTranslation} from 'react-i18next';
import {useCorrections, useEpoch, useLinkState} from '../../hooks/instruments/useInstruments.js';
import {usePolled} from '../../hooks/usePolled.js';
import {hasPosition} from '../../instruments/nmea/epoch.js';
import {baselineM} from '../../survey/crs/earth.js';
import {formatCount, formatDistance} from '../../utils/format.js';
import {Banner, Card, ErrorBanner, Figure, ListRow, Pill, Row} from '../index.js';
import {STATUS_TONES} from './looks.js';
import OldCorrectionsBanner from './OldCorrectionsBanner.jsx';

const RetryBanner = ({problem, retryAt}) => {
  const {t} = useTranslation();
  const now = usePolled(Date.now, 1000);
  const seconds = Math.max(1, Math.round((retryAt - now) / 1000));
  const title = t('corrections.retryIn', {seconds});
  return <ErrorBanner flush tone="warning" title={title} error={problem} />;
};

const StreamFigures = ({bytesPerSecond, base}) => {
  const {t} = useTranslation();
  const distance = useEpoch((epoch) =>
    base && hasPosition(epoch) ? formatDistance(baselineM(epoch, base)) : null,
  );
  return (
    <Card>
      <Row equal>
        <Figure
          variant="title"
          label={t('corrections.rate')}
          value={bytesPerSecond === null ? null : formatCount(bytesPerSecond)}
        />
        <Figure variant="title" label={t('corrections.baseline')} value={distance} />
      </Row>
    </Card>
  );
};

const CorrectionsStatus = () => {
  const {t} = useTranslation();
  const {status, profile, problem, retryAt, bytesPerSecond, base} = useCorrections();
  const hasReceiver = useLinkState('gnss').status === 'connected';
  const tone = STATUS_TONES[status];
  return (
    <>
      <Card flush>
        <ListRow
          icon="radio"
          tone={tone}
          title={profile.mountpoint}
          subtitle={profile.host}
          trailing={<Pill tone={tone} label={t(`corrections.status.${status}`)} />}
        />
        {status === 'retrying' ? (
          <RetryBanner key={retryAt} problem={problem} retryAt={retryAt} />
        ) : null}
        {hasReceiver ? null : <Banner flush message={t('corrections.noReceiver')} />}
      </Card>
      <StreamFigures bytesPerSecond={bytesPerSecond} base={base} />
      <OldCorrectionsBanner />
    </>
  );
};

export default CorrectionsStatus;
