import {useTranslation} from 'react-i18next';
import {useGridReadings} from '../../hooks/exchange/useGridReadings.js';
import {crsById} from '../../survey/crs/index.js';
import {readingKey} from '../../survey/gridFinder.js';
import {crsLabel} from '../../utils/crsLabel.js';
import {formatCount, joinParts} from '../../utils/format.js';
import {Banner, Card, Stack} from '../index.js';
import ChoiceRow from './ChoiceRow.jsx';

const ADVICE = ['gridFinder.none', 'gridFinder.one', 'gridFinder.several'];

const roughly = (metres) =>
  metres < 2000 ? `${Math.round(metres)} m` : `${formatCount(Math.round(metres / 1000))} km`;

const describe = (t, {crsId, swapped, metresPerUnit, distanceM, agrees}) =>
  joinParts(
    crsById(crsId)?.epsg && `EPSG:${crsById(crsId).epsg}`,
    swapped && t('gridFinder.swapped'),
    Number(metresPerUnit) === 0.001 && t('gridFinder.millimetres'),
    t('gridFinder.away', {distance: roughly(distanceM)}),
    agrees && t('gridFinder.agrees'),
  );

/**
 * Offers the other ways to read a file whose `positions` fall far from the open job, or from the
 * project given by `projectId`. `value` is the reading in use. `onSettled(false)` says that the
 * user has yet to choose.
 */
const GridReadings = (props) => {
  const {t} = useTranslation();
  const offer = useGridReadings(props);
  if (!offer) return null;
  const {readings, distanceM} = offer;
  const title = Number.isFinite(distanceM)
    ? t('gridFinder.far', {distance: roughly(distanceM)})
    : t('gridFinder.offGrid');

  return (
    <Stack gap="sm">
      <Banner tone="warning" title={title} message={t(ADVICE[Math.min(readings.length, 2)])} />
      <Card flush role="radiogroup" aria-label={t('gridFinder.readings')}>
        {readings.map((reading) => (
          <ChoiceRow
            key={readingKey(reading)}
            title={crsLabel(t, reading.crsId)}
            subtitle={describe(t, reading)}
            selected={readingKey(reading) === readingKey(props.value)}
            onPress={() => offer.choose(reading)}
          />
        ))}
        <ChoiceRow
          title={t('gridFinder.keep')}
          subtitle={t('gridFinder.keepDetail')}
          selected={offer.kept}
          onPress={offer.keep}
        />
      </Card>
    </Stack>
  );
};

export default GridReadings;
