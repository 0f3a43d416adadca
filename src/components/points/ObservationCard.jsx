import {useTranslation} from 'react-i18next';
import {formatDateTime} from '../../utils/dates.js';
import {crsLabel} from '../../utils/describeCrs.js';
import {formatDms, formatFixed, formatMetres, formatMillimetres} from '../../utils/format.js';
import {Card, DetailRow, Section} from '../index.js';

const FACTS = {
  gnss: (t, {observation, hPrecM, vPrecM, epochs}) => ({
    hPrec: formatMetres(hPrecM),
    vPrec: formatMetres(vPrecM),
    epochs,
    poleHeight: observation.atTip ? t('point.atTip') : formatMetres(observation.poleHeightM),
    ...(!observation.atTip && {antennaOffset: formatMetres(observation.antennaOffsetM)}),
    satellites: observation.satellites,
    pdop: formatFixed(observation.pdop, 1),
    correctionAge: formatFixed(observation.correctionAgeS, 1),
    mountpoint: observation.mountpoint,
    receiver: observation.receiver,
  }),
  ts: (t, {observation}) =>
    !observation.atStation && {
      hz: formatDms(observation.hzDeg),
      zenith: formatDms(observation.zenithDeg),
      slope: formatMetres(observation.slopeM),
      targetHeight: formatMetres(observation.targetHeightM),
      prism: formatMillimetres(observation.prismConstantM),
    },
  keyed: (t, {observation: {n, crsId}}) =>
    n == null ? {} : {givenIn: crsId ? crsLabel(t, crsId) : t('crs.series.site')},
};

const ObservationCard = ({point, author}) => {
  const {t} = useTranslation();
  const {shift} = point;
  const facts = {
    ...FACTS[point.observation.source](t, point),
    ...(shift && {shift: formatMetres(shift.distanceM), shiftUp: formatMetres(shift.dH)}),
    author,
    stored: formatDateTime(point.createdAt),
  };
  return (
    <Section title={t('point.observation')}>
      <Card>
        {Object.entries(facts).map(([name, value]) => (
          <DetailRow key={name} label={t(`point.facts.${name}`)} value={value} />
        ))}
      </Card>
    </Section>
  );
};

export default ObservationCard;
