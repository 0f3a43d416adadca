import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useCorrections, useEpoch, useReceiver} from '../../hooks/instruments/useInstruments.js';
import {outputWarnings} from '../../instruments/gnss/warnings.js';
import {formatMetres, joinParts} from '../../utils/format.js';
import {Banner, Card, ListRow, Section} from '../index.js';
import {STATUS_TONES} from './looks.js';
import OldCorrectionsBanner from './OldCorrectionsBanner.jsx';
import ReceiverFigures from './ReceiverFigures.jsx';
import SkyPlot from './SkyPlot.jsx';

// A receiver needs a moment to send one of each sentence.
const SETTLE_MS = 3000;

const OutputWarnings = () => {
  const {t} = useTranslation();
  const warnings = useEpoch(outputWarnings);
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), SETTLE_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!settled) return null;
  return warnings.map((key) => (
    <Banner key={key} tone="warning" message={t(`gnss.warning.${key}`)} />
  ));
};

const CorrectionsRow = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {status, profile} = useCorrections();
  return (
    <ListRow
      icon="radio"
      tone={STATUS_TONES[status]}
      title={t('corrections.title')}
      subtitle={joinParts(t(`corrections.status.${status}`), profile?.mountpoint)}
      onPress={() => navigation.navigate('Corrections')}
    />
  );
};

const ProfileRow = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {profile, confirmed, setup} = useReceiver();
  const height = profile.atTip
    ? t('receiver.reportsTip')
    : t('receiver.offsetIs', {offset: formatMetres(profile.antennaOffsetM)});
  return (
    <ListRow
      icon="options"
      tone={confirmed && setup !== 'refused' ? 'brand' : 'warning'}
      title={t('receiver.title')}
      subtitle={
        confirmed
          ? joinParts(height, setup && t(`receiver.setup.${setup}`))
          : t('receiver.unconfirmed')
      }
      onPress={() => navigation.navigate('ReceiverProfile')}
    />
  );
};

const ReceiverDetails = ({connected}) => {
  const {t} = useTranslation();
  return (
    <>
      <ReceiverFigures />
      {connected ? <OutputWarnings /> : null}
      <OldCorrectionsBanner />
      <Card flush>
        <CorrectionsRow />
        <ProfileRow />
      </Card>
      {connected ? (
        <Section title={t('sky.title')}>
          <SkyPlot />
        </Section>
      ) : null}
    </>
  );
};

export default ReceiverDetails;
