import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {project, suggestCrsId} from '../../survey/crs/index.js';
import {applyReading, sampleOf} from '../../survey/gridFinder.js';
import {Card, Stack} from '../index.js';
import Plot from '../plan/Plot.jsx';
import FilePointRow from './FilePointRow.jsx';

const LISTED = 2;
const PLOTTED = 150;
const LABELLED = 12;

const markersOf = (points, reading) => {
  const sample = sampleOf(points, PLOTTED).map((point) => applyReading(point, reading));
  const place = sample.find(({lat}) => lat != null);
  const onGrid = sample.some(({n}) => n != null);
  const flatten = (point) =>
    onGrid || point.lat == null ? point : project(suggestCrsId(place), point);
  return sample
    .map((point) => ({
      type: 'marker',
      at: flatten(point),
      label: points.length <= LABELLED ? point.name : undefined,
    }))
    .filter(({at}) => at?.n != null);
};

/** The first of a file's points as they will be read, and a plot of a sample. */
const PointPreview = ({points, swapped, metresPerUnit}) => {
  const {t} = useTranslation();
  const reading = useMemo(() => ({swapped, metresPerUnit}), [swapped, metresPerUnit]);
  const markers = useMemo(() => markersOf(points, reading), [points, reading]);
  const rows = points.slice(0, LISTED).map((point) => applyReading(point, reading));
  return (
    <Stack gap="sm">
      {markers.length > 0 ? <Plot overlays={markers} height={150} /> : null}
      <Card flush role="group" aria-label={t('importing.preview')}>
        {rows.map((point, index) => (
          <FilePointRow key={index} point={point} />
        ))}
      </Card>
    </Stack>
  );
};

export default PointPreview;
