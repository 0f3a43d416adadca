import {useTranslation} from 'react-i18next';
import {layoutStyles} from '../../css/layoutStyles.js';
import {useJob} from '../../hooks/useJob.js';
import {useLivePosition} from '../../hooks/useLivePosition.js';
import {roadInJob} from '../../survey/roads/jobRoad.js';
import {describeBeyond, formatOffset} from '../../utils/describeStake.js';
import {DASH, joinParts} from '../../utils/format.js';
import {Icon, Row, Text} from '../index.js';

/** The pole's own station and offset, on one line. */
const RoadPosition = ({alignment, peg}) => {
  const {t} = useTranslation();
  const {frame} = useJob();
  const position = useLivePosition();
  const place = position && roadInJob(frame, alignment).locate(position, peg.station);
  const beyond = describeBeyond(t, peg.road, place);
  const tone = beyond ? 'warning' : undefined;
  return (
    <Row gap="xs" role="group" aria-label={t('road.youAreAt')} style={layoutStyles.shrink}>
      <Icon name="walk" size={16} tone={tone} />
      <Text
        variant="label"
        tone={tone}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.1}
        style={layoutStyles.shrink}>
        {beyond ??
          (place ? joinParts(peg.labelOf(place.station), formatOffset(t, place.offset)) : DASH)}
      </Text>
    </Row>
  );
};

export default RoadPosition;
