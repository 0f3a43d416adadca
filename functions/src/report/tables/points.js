import {crsById, hasDatumShift} from '../../../../src/survey/crs/index.js';
import {isOnEarth} from '../../../../src/survey/frame/index.js';
import {column, figure, flagged, metres, under, workbookColumn} from './cells.js';

const POOR_SOLUTIONS = ['float', 'dgps', 'single'];

/** Northing, easting and elevation of the place that `placeOf(item)` gives. */
export const placeColumns = (t, placeOf) => [
  column(t('paper.n'), 11, (item) => metres(placeOf(item)?.n)),
  column(t('paper.e'), 11, (item) => metres(placeOf(item)?.e)),
  column(t('paper.elev'), 9, (item) => metres(placeOf(item)?.elev)),
];

/** Annex 41, with elevation, code and solution beside it. */
export const resultTable = ({t, nameOf, clock}, {frame, results}) => {
  const [northing, easting, elevation] = placeColumns(t, (point) => point);
  const geodetic = [
    column(t('coordinate.lat'), 11, ({lat}) => figure(lat, 8)),
    column(t('coordinate.lon'), 12, ({lon}) => figure(lon, 8)),
    column(t('paper.h'), 10, ({h}) => metres(h)),
  ];
  const grid = under(t(frame.site ? 'crs.series.site' : 'paper.grid'), [northing, easting]);
  const onOneEllipsoid = !frame.site && !hasDatumShift(frame.crsId);
  return {
    key: 'results',
    title: t('paper.results'),
    items: results,
    columns: [
      column(t('paper.point'), 12, ({name}) => name),
      ...(onOneEllipsoid
        ? under(crsById(frame.crsId).ellipsoid, [...geodetic, ...grid])
        : [...under('GRS80', isOnEarth(frame) ? geodetic : []), ...grid]),
      elevation,
      column(t('point.code'), 9, ({code}) => code),
      column(t('paper.solution'), 8, ({solution}) =>
        flagged(t(`solution.${solution}`), POOR_SOLUTIONS.includes(solution)),
      ),
      workbookColumn(t('point.facts.hPrec'), ({hPrecM}) => metres(hPrecM)),
      workbookColumn(t('point.facts.vPrec'), ({vPrecM}) => metres(vPrecM)),
      workbookColumn(t('paper.type'), ({kind}) => t(`point.kinds.${kind}`)),
      workbookColumn(t('paper.surveyor'), ({createdBy}) => nameOf(createdBy)),
      workbookColumn(t('point.facts.stored'), ({createdAt}) => clock.cell(createdAt)),
      workbookColumn(t('point.note'), ({note}) => note),
    ],
  };
};
