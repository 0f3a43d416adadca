import {useTranslation} from 'react-i18next';
import {useEpoch} from '../../hooks/instruments/useInstruments.js';
import {hasOldCorrections} from '../../instruments/gnss/warnings.js';
import {formatFixed, formatMetres} from '../../utils/format.js';
import {Card, Figure, Row} from '../index.js';

const FIX_TONES = {fixed: 'success', float: 'warning'};

const formatAge = (seconds) => (seconds == null ? null : `${formatFixed(seconds, 0)} s`);

const figuresOf = (epoch) => ({
  solution: epoch?.solution,
  satellites: epoch?.satellites,
  age: formatAge(epoch?.correctionAgeS),
  old: hasOldCorrections(epoch),
  horizontal: formatMetres(epoch?.hPrecM),
  vertical: formatMetres(epoch?.vPrecM),
  hdop: formatFixed(epoch?.hdop, 1),
  pdop: formatFixed(epoch?.pdop, 1),
});

const ReceiverFigures = () => {
  const {t} = useTranslation();
  const {solution, satellites, age, old, horizontal, vertical, hdop, pdop} = useEpoch(figuresOf);
  return (
    <Card>
      <Row equal>
        <Figure
          label={t('gnss.fix')}
          value={solution && t(`solution.${solution}`)}
          tone={FIX_TONES[solution] ?? 'danger'}
          variant="title"
        />
        <Figure
          label={t('gnss.age')}
          value={age}
          tone={old ? 'danger' : undefined}
          variant="title"
        />
      </Row>
      <Row equal>
        <Figure label={t('gnss.horizontal')} value={horizontal} variant="title" />
        <Figure label={t('gnss.vertical')} value={vertical} variant="title" />
      </Row>
      <Row equal>
        <Figure label={t('gnss.satellites')} value={satellites} />
        <Row equal>
          <Figure label={t('gnss.pdop')} value={pdop} />
          <Figure label={t('gnss.hdop')} value={hdop} />
        </Row>
      </Row>
    </Card>
  );
};

export default ReceiverFigures;
