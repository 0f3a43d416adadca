import {useTranslation} from 'react-i18next';
import {isOverLimit} from '../../survey/localization/diagnosis.js';
import {toDegrees} from '../../survey/plane.js';
import {formatDms, formatFixed, formatMetres} from '../../utils/format.js';
import {Card, Figure, Row, Text} from '../index.js';

/** The parameters of a localization. */
const FitCard = ({fit: {params, maxResidualM}}) => {
  const {t} = useTranslation();
  const figure = (key, value, tone) => (
    <Figure variant="strong" label={t(`localization.param.${key}`)} value={value} tone={tone} />
  );
  return (
    <Card>
      <Row equal>
        {figure('scale', formatFixed(params.scale, 6))}
        {figure('rotation', formatDms(toDegrees(params.rotationRad), 1))}
      </Row>
      <Row equal>
        {figure('shiftN', formatMetres(params.shiftN))}
        {figure('tN', formatMetres(params.tN))}
      </Row>
      <Row equal>
        {figure('shiftE', formatMetres(params.shiftE))}
        {figure('tE', formatMetres(params.tE))}
      </Row>
      <Row equal>
        {figure('dH', formatMetres(params.dH))}
        {figure('maxResidual', formatMetres(maxResidualM), isOverLimit(maxResidualM) && 'danger')}
      </Row>
      <Text variant="caption" tone="muted">
        {t('localization.originNote')}
      </Text>
    </Card>
  );
};

export default FitCard;
