import {
  Circle,
  Dxfier,
  Insert,
  Line,
  LWPolyline,
  Point,
  Polyline,
  PolylineFlags,
  Text,
} from '@tarikjabiri/dxf';
import {Buffer} from 'buffer';
import {emptyBounds, extend} from '../../survey/plan/bounds.js';
import {formatMetres} from '../../utils/format.js';
import {nearestColourIndex} from './colours.js';
import {createDocument, textAroundEntities} from './document.js';
import {encodeDxfText, safeName, safeText} from './safeText.js';

const DEFAULT_COLOUR = 7;
const LINES_PER_CHUNK = 8192;

const COLUMNS = {left: 0, centre: 1, right: 2};
const ROWS = {baseline: 0, middle: 2, top: 3};
const POINT_LAYERS = {point: 'POINTS', name: 'NAMES', elevation: 'ELEVATIONS'};

/** A DXF has no way to say that a height is unknown, so it gets 0 there. */
const xyz = ({n, e, elev}) => ({x: Number(e), y: Number(n), z: Number(elev ?? 0)});

/** The drawing calls of model space or of a block. `put(entity, points)` receives what they make. */
const createPen = (layer, put) => ({
  point: (name, at) => {
    const {x, y, z} = xyz(at);
    put(new Point(x, y, z, {layerName: layer(name)}), [at]);
  },

  line: (name, from, to) => put(new Line(xyz(from), xyz(to), {layerName: layer(name)}), [from, to]),

  circle: (name, at, radius) => put(new Circle(xyz(at), radius, {layerName: layer(name)}), [at]),

  /** A level line, whose vertices may carry a `bulge`. */
  polyline: (name, points, {closed = false, elev = null} = {}) => {
    const vertices = points.map((point) => ({point: xyz(point), bulge: point.bulge}));
    const options = {layerName: layer(name), flags: Number(closed), elevation: Number(elev)};
    put(new LWPolyline(vertices, options), points);
  },

  polyline3d: (name, points, {closed = false} = {}) => {
    const vertices = points.map((point) => ({point: xyz(point)}));
    const flags = PolylineFlags.Polyline3D | Number(closed);
    put(new Polyline(vertices, {layerName: layer(name), flags}), points);
  },

  text: (name, at, text, {height = 1, rotationDeg, align = 'left', valign = 'baseline'} = {}) => {
    const justified = COLUMNS[align] + ROWS[valign] > 0 && {
      horizontalAlignment: COLUMNS[align],
      verticalAlignment: ROWS[valign],
      secondAlignmentPoint: xyz(at),
    };
    const options = {layerName: layer(name), rotation: rotationDeg, ...justified};
    put(new Text(xyz(at), height, safeText(text), options), [at]);
  },

  insert: (name, blockName, at, {scale = 1} = {}) => {
    const options = {layerName: layer(name), scaleFactor: {x: scale, y: scale, z: scale}};
    put(new Insert(safeName(blockName), xyz(at), options), [at]);
  },
});

const createLayerTable = (document) => {
  const names = new Map([['0', '0']]);
  return (name, colour = DEFAULT_COLOUR) => {
    const safe = safeName(name);
    const key = safe.toUpperCase();
    if (!names.has(key)) {
      names.set(key, safe);
      document.addLayer(safe, typeof colour === 'string' ? nearestColourIndex(colour) : colour);
    }
    return names.get(key);
  };
};

/**
 * Writes an R2004 DXF in metres. Positions are `{n, e, elev}`, and every drawing call takes a
 * layer's name first. Entities turn into bytes as they are added, so a caller can work in slices.
 * The library numbers entities from one counter, so finish one file before starting another.
 */
export const createDxfWriter = () => {
  const document = createDocument();
  const layer = createLayerTable(document);
  const bounds = emptyBounds();
  const chunks = [];
  let pending = new Dxfier();

  const flush = () => {
    if (pending.lines.length > 0) chunks.push(encodeDxfText(`${pending.stringify()}\n`));
    pending = new Dxfier();
  };

  const pen = createPen(layer, (entity, points) => {
    points.forEach(({n, e}) => extend(bounds, Number(e), Number(n)));
    entity.ownerBlockRecord = document.modelSpace.ownerObjectHandle;
    entity.dxfy(pending);
    if (pending.lines.length >= LINES_PER_CHUNK) flush();
  });

  return {
    ...pen,

    /** Gives a layer its colour, a CAD index or `#RRGGBB`. Call it before drawing on the layer. */
    layer,

    /** Defines a symbol for `insert`: `draw(pen)` draws it around `{n: 0, e: 0}` on layer '0'. */
    block: (name, draw) => {
      const block = document.addBlock(safeName(name));
      draw(createPen(layer, (entity) => block.addEntity(entity)));
    },

    /** A point, its name above right and its elevation, if it has one, below right. */
    surveyPoint: (point, {layers = POINT_LAYERS, height = 0.25} = {}) => {
      const {x, y} = xyz(point);
      const beside = (rise) => ({n: y + rise * height, e: x + height * 0.6, elev: point.elev});
      pen.point(layers.point, point);
      pen.text(layers.name, beside(0.2), point.name, {height});
      if (point.elev == null) return;
      pen.text(layers.elevation, beside(-1.2), formatMetres(point.elev), {height});
    },

    toBytes: () => {
      flush();
      const [head, tail] = textAroundEntities(document, bounds);
      return Buffer.concat([encodeDxfText(head)].concat(chunks, [encodeDxfText(tail)]));
    },
  };
};
