import {useTranslation} from 'react-i18next';
import {formatDegrees, formatMetres} from '../../utils/format.js';
import {Banner, Card, DetailRow, Pill, Row, Text} from '../index.js';
import SolutionPill from './SolutionPill.jsx';

const PositionCard = ({point}) => {
  const {t} = useTranslation();
  return (
    <Card>
      <Row wrap>
        <SolutionPill solution={point.solution} />
        <Pill label={t(`point.kinds.${point.kind}`)} />
      </Row>
      <DetailRow label={t('coordinate.northing')} value={formatMetres(point.n)} />
      <DetailRow label={t('coordinate.easting')} value={formatMetres(point.e)} />
      <DetailRow label={t('coordinate.elev')} value={formatMetres(point.elev)} />
      {point.noElev ? <Banner tone="warning" message={t(`noElev.${point.noElev}`)} /> : null}
      <DetailRow label={t('coordinate.h')} value={formatMetres(point.h)} />
      <DetailRow label={t('coordinate.lat')} value={formatDegrees(point.lat)} />
      <DetailRow label={t('coordinate.lon')} value={formatDegrees(point.lon)} />
      {point.note ? <Text>{point.note}</Text> : null}
    </Card>
  );
};

export default PositionCard;
