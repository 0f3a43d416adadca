import {codeWord, createCodeLookup} from '../../survey/codes/codeList.js';
import {buildLinework} from '../../survey/codes/linework.js';
import {mapping} from '../../survey/slices.js';
import {drawLine} from '../dxf/linework.js';
import {createDxfWriter} from '../dxf/writer.js';

const COLOURS = {name: 3, elevation: 4, noElevation: 1};

/** Lines and points on the layers of their codes; names and elevations on layers of their own. */
export function* writeDxf(points, {codes = []} = {}) {
  const writer = createDxfWriter();
  const featureOf = createCodeLookup(codes);

  // CAD can only put a point without an elevation at 0, so those get a layer to switch off.
  const layerOf = ({code, elev}) => {
    if (elev == null) return writer.layer('POINTS-NO-ELEVATION', COLOURS.noElevation);
    const entry = featureOf(code);
    if (entry) return writer.layer(entry.layer, entry.colour);
    return codeWord(code) ? `POINTS-${codeWord(code)}` : 'POINTS';
  };

  const labels = {
    name: writer.layer('NAMES', COLOURS.name),
    elevation: writer.layer('ELEVATIONS', COLOURS.elevation),
  };
  yield* mapping(points, (point) => {
    writer.surveyPoint(point, {layers: {point: layerOf(point), ...labels}});
  });
  yield* mapping(yield* buildLinework(points, codes), (line) => drawLine(writer, line));
  return {bytes: writer.toBytes()};
}
