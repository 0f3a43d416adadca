import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {project, suggestCrsId} from '../../survey/crs/index.js';
import {applyReading, sampleOf} from '../../survey/gridFinder.js';
import {formatDegrees, formatMetres, joinParts} from '../../utils/format.js';
import {Card, Stack, Table} from '../index.js';
import Plot from '../plan/Plot.jsx';

const TABLE_ROWS = 3;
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

const figureRoles = (rows) => {
  if (rows.some(({n}) => n != null)) return ['n', 'e', 'elev'];
  return ['lat', 'lon', rows.some(({elev}) => elev != null) ? 'elev' : 'h'];
};

const FORMATS = {lat: formatDegrees, lon: formatDegrees};

/** The first of a file's points as they will be read, and a plot of a sample. */
const PointPreview = ({points, swapped, metresPerUnit}) => {
  const {t} = useTranslation();
  const reading = useMemo(() => ({swapped, metresPerUnit}), [swapped, metresPerUnit]);
  const markers = useMemo(() => markersOf(points, reading), [points, reading]);
  const rows = points.slice(0, TABLE_ROWS).map((point) => applyReading(point, reading));
  const columns = [
    {title: t('column.name'), text: ({name, code}) => joinParts(name, code)},
    ...figureRoles(rows).map((role, index) => ({
      title: t(`column.${role}`),
      text: (point) => (FORMATS[role] ?? formatMetres)(point[role]),
      flex: index < 2 ? 1.75 : 1.1,
    })),
  ];
  return (
    <Stack gap="sm">
      {markers.length > 0 ? <Plot overlays={markers} height={150} /> : null}
      <Card flush>
        <Table label={t('importing.preview')} columns={columns} rows={rows} />
      </Card>
    </Stack>
  );
};

export default PointPreview;
