import {mapping} from '../../survey/slices.js';
import {createDxfWriter} from '../dxf/writer.js';

const COLOURS = {name: 3, elevation: 4, noElevation: 1};

/** CAD can only put a point without an elevation at 0, so those get a layer to switch off. */
const layerOf = ({code, elev}) => {
  if (elev == null) return 'POINTS-NO-ELEVATION';
  const [feature] = code.trim().split(/\s/);
  return feature ? `POINTS-${feature}` : 'POINTS';
};

/** Each point on the layer of its code, with its name and its elevation on layers of their own. */
export function* writeDxf(points) {
  const writer = createDxfWriter();
  const labels = {
    name: writer.layer('NAMES', COLOURS.name),
    elevation: writer.layer('ELEVATIONS', COLOURS.elevation),
  };
  yield* mapping(points, (point) => {
    if (point.elev == null) writer.layer(layerOf(point), COLOURS.noElevation);
    writer.surveyPoint(point, {layers: {point: layerOf(point), ...labels}});
  });
  return {bytes: writer.toBytes()};
}
