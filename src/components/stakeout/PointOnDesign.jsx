import {useTranslation} from 'react-i18next';
import {useAlignments} from '../../hooks/roads/useAlignments.js';
import {useStationStyle} from '../../hooks/roads/useStationStyle.js';
import {useStakeContext} from '../../hooks/stakeout/useStakeContext.js';
import {useStakeRecords} from '../../hooks/stakeout/useStakeRecords.js';
import {useJob} from '../../hooks/useJob.js';
import {withCurrentStation} from '../../survey/roads/sections.js';
import {formatStation} from '../../survey/roads/stationText.js';
import {currentStake} from '../../survey/stakeout/stakes.js';
import {describeHeight, formatOffset} from '../../utils/describeStake.js';
import {formatMetres, joinParts} from '../../utils/format.js';
import {Card, DetailRow} from '../index.js';
import StakeResult from './StakeResult.jsx';

const describeDeltas = (t, deltas) =>
  joinParts(
    ...['dN', 'dE'].map((name) => `${t(`coordinate.${name}`)} ${formatMetres(deltas[name])}`),
    describeHeight(t, deltas.dH),
  );

const AsStaked = ({point}) => {
  const {t} = useTranslation();
  const context = useStakeContext();
  const record = useStakeRecords().records.find(({pointId}) => pointId === point.id);
  const result = record && currentStake(record, context);
  if (!result) return null;
  const atTheTime = describeDeltas(t, record);
  return (
    <Card>
      <StakeResult title={`${t('stake.target')} ${record.targetName}`} result={result} />
      {atTheTime === describeDeltas(t, result) ? null : (
        <DetailRow label={t('stake.atTheTime')} value={atTheTime} />
      )}
    </Card>
  );
};

const InSection = ({point}) => {
  const {t} = useTranslation();
  const [style] = useStationStyle();
  const alignment = useAlignments().alignments.find(({id}) => id === point.section.alignmentId);
  const {station, offset} = withCurrentStation(useJob().frame, alignment, point);
  return (
    <Card>
      <DetailRow label={t('alignment.one')} value={alignment?.name} />
      <DetailRow label={t('coordinate.station')} value={station && formatStation(station, style)} />
      <DetailRow label={t('coordinate.offset')} value={formatOffset(t, offset)} />
    </Card>
  );
};

/** How a staked or cross-section point lies against its design. Nothing for any other point. */
const PointOnDesign = ({point}) => {
  if (point.section) return <InSection point={point} />;
  return point.kind === 'staked' ? <AsStaked point={point} /> : null;
};

export default PointOnDesign;
