import {tracedVertices} from '../../survey/codes/lineShape.js';

const ARC_TOLERANCE_M = 0.002;

/**
 * Draws a surveyed line on its code's layer as a 3D polyline. Where an elevation is unknown it is
 * drawn flat, with true arcs, rather than dropping to zero between its neighbours.
 */
export const drawLine = (writer, line) => {
  const {layer, colour, closed, vertices} = line;
  writer.layer(layer, colour);
  if (vertices.some(({elev}) => elev == null)) writer.polyline(layer, vertices, {closed});
  else writer.polyline3d(layer, tracedVertices(line, ARC_TOLERANCE_M), {closed});
};
