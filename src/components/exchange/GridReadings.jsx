import {useTranslation} from 'react-i18next';
import {useGridReadings} from '../../hooks/exchange/useGridReadings.js';
import {crsById} from '../../survey/crs/index.js';
import {readingKey} from '../../survey/gridFinder.js';
import {crsLabel} from '../../utils/describeCrs.js';
import {formatCount, joinParts} from '../../utils/format.js';
import {Banner, Card, ChoiceRow, Stack} from '../index.js';

const ADVICE = ['gridFinder.none', 'gridFinder.one', 'gridFinder.several'];

const roughly = (metres) =>
  metres < 2000
    ? `${Math.round(metres)}\u00a0m`
    : `${formatCount(Math.round(metres / 1000))}\u00a0km`;

const headline = (t, farM) => {
  if (!farM) return t('gridFinder.twins');
  return farM < Infinity ? t('gridFinder.far', {distance: roughly(farM)}) : t('gridFinder.offGrid');
};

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
  const {readings, farM} = offer;

  return (
    <Stack gap="sm">
      <Banner
        tone="warning"
        title={headline(t, farM)}
        message={t(ADVICE[Math.min(readings.length, 2)])}
      />
      <Card flush role="radiogroup" aria-label={t('gridFinder.readings')}>
        {readings.map((reading) => (
          <ChoiceRow
            key={readingKey(reading)}
            title={crsLabel(t, reading.crsId)}
            subtitle={describe(t, reading)}
            selected={offer.isChosen(reading)}
            onPress={() => offer.choose(reading)}
          />
        ))}
        {farM ? (
          <ChoiceRow
            title={t('gridFinder.keep')}
            subtitle={t('gridFinder.keepDetail')}
            selected={offer.kept}
            onPress={offer.keep}
          />
        ) : null}
      </Card>
    </Stack>
  );
};

export default GridReadings;
