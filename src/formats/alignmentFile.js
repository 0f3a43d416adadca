import {Problem} from '../survey/problem.js';
import {MAX_DESIGN_NAME} from '../survey/records/stakeout.js';
import {readAlignmentTable} from './alignmentTable/readAlignmentTable.js';
import {detectFormat} from './detect.js';
import {readLandXml} from './landxml/readLandXml.js';
import {decodeText} from './text.js';

/** Sliceable work that reads LandXML or a table of one alignment, answering as `readLandXml` does. */
export function* readAlignmentFile({name, bytes}, stationStyle) {
  const format = detectFormat(bytes);
  if (format === 'landxml') return yield* readLandXml(decodeText(bytes));
  if (format !== 'csv') {
    throw new Problem(format === 'dxf' ? 'roadFile.drawing' : 'roadFile.otherKind');
  }
  const {alignment, findings} = yield* readAlignmentTable(decodeText(bytes), stationStyle);
  const named = {...alignment, name: name.replace(/\.\w+$/, '').slice(0, MAX_DESIGN_NAME)};
  return {designs: [{alignment: named, profiles: [], findings}], refused: [], epsg: null};
}
