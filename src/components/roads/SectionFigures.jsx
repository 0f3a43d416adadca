import {useTranslation} from 'react-i18next';
import {useJob} from '../../hooks/useJob.js';
import {useLivePosition} from '../../hooks/useLivePosition.js';
import {placeInSection} from '../../survey/roads/sections.js';
import {heightOf} from '../../utils/describePoint.js';
import {describeBeyond, formatOffset} from '../../utils/describeStake.js';
import {formatSize} from '../../utils/format.js';
import {Figure, Row, Stack} from '../index.js';

/** Ground changes little in this distance, so a pole within it is on the section. */
const ON_LINE_M = 0.1;

const offLineFigure = (t, ahead) => {
  const value = formatSize(ahead);
  if (!(Math.abs(ahead) > ON_LINE_M)) {
    return {label: t('crossSection.offLine'), value, tone: 'brand'};
  }
  return {
    label: t(ahead > 0 ? 'crossSection.ahead' : 'crossSection.behind'),
    value,
    tone: 'warning',
  };
};

const SectionFigures = ({alignment, peg}) => {
  const {t} = useTranslation();
  const {frame} = useJob();
  const position = useLivePosition();
  const place = position && placeInSection(frame, alignment, peg.station, position);
  const beyond = describeBeyond(t, peg.road, place);
  const height = heightOf(t, position);
  return (
    <Stack gap="none">
      <Row equal>
        <Figure
          variant="title"
          label={t('coordinate.offset')}
          value={formatOffset(t, place?.offset)}
        />
        <Figure variant="title" {...offLineFigure(t, place?.ahead)} />
      </Row>
      <Row equal>
        <Figure
          label={beyond ?? t('coordinate.station')}
          value={place && peg.labelOf(place.station)}
          tone={beyond ? 'warning' : undefined}
        />
        <Figure label={height.label} value={height.value} />
      </Row>
    </Stack>
  );
};

export default SectionFigures;
