import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {centreOf} from '../../survey/plan/bounds.js';
import {skippedTotal, skippedTypes} from '../../utils/describeDrawing.js';
import {formatFixed, formatMetres, joinParts} from '../../utils/format.js';
import {Banner, Card, DetailRow, Text} from '../index.js';
import Plot from './Plot.jsx';

const Contents = ({source, count}) => {
  const {t} = useTranslation();
  const sources = useMemo(() => [source], [source]);
  const {minE, minN, maxE, maxN} = source.bounds();
  const centre = centreOf(source.bounds());
  const axis = (name) => `${t(`coordinate.${name}`)} ${formatFixed(centre[name], 0)}`;
  return (
    <Card>
      <Plot sources={sources} height={150} />
      <Text variant="strong">
        {joinParts(
          t('drawings.entities', {count}),
          t('drawings.layers', {count: source.layers.length}),
        )}
      </Text>
      <DetailRow
        label={t('drawings.size')}
        value={`${formatMetres(maxE - minE)} × ${formatMetres(maxN - minN)} m`}
      />
      <DetailRow label={t('drawings.centre')} value={joinParts(axis('n'), axis('e'))} />
    </Card>
  );
};

/** What an import will bring in, and what it will leave out. */
const DrawingSummary = ({source, count, skipped}) => {
  const {t} = useTranslation();
  return (
    <>
      {count > 0 ? (
        <Contents source={source} count={count} />
      ) : (
        <Banner tone="danger" message={t('dxf.nothingToDraw')} />
      )}
      {skipped.size > 0 ? (
        <Banner
          tone="warning"
          title={t('drawings.skipped', {count: skippedTotal(skipped)})}
          message={t('drawings.skippedHint', {types: skippedTypes(skipped)})}
        />
      ) : null}
    </>
  );
};

export default DrawingSummary;
