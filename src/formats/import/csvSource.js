import {storedDegrees, storedMetres} from '../../survey/decimal.js';
import {applyReading, LENGTH_UNITS} from '../../survey/gridFinder.js';
import {storedPlace} from '../../survey/plane.js';
import {mapping} from '../../survey/slices.js';
import {guessLayout} from '../csv/pointLayout.js';
import {readPoints} from '../csv/readPoints.js';
import {readTableFile} from '../csv/table.js';

const observationOf = ({n, e, lat, lon, h, elev}, crsId) =>
  n == null
    ? {
        source: 'keyed',
        lat: storedDegrees(lat),
        lon: storedDegrees(lon),
        h: storedMetres(h),
        elev: storedMetres(elev),
      }
    : {source: 'keyed', crsId, ...storedPlace({n, e, elev})};

export const csvSource = {
  *open(bytes, encoding) {
    const table = yield* readTableFile(bytes, encoding);
    const layout = guessLayout(table);
    return {content: table, settings: {layout, metresPerUnit: LENGTH_UNITS[layout.unit]}};
  },

  list: (table, {layout}) => readPoints(table, layout),

  *records({points}, settings, {newId}) {
    const toDraft = (point) => ({
      id: newId(),
      name: point.name,
      code: point.code,
      note: point.note,
      solution: 'keyed',
      observation: observationOf(applyReading(point, settings), settings.crsId),
    });
    return {points: yield* mapping(points, toDraft)};
  },
};
