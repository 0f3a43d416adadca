import {drawLine} from '../../../src/formats/dxf/linework.js';
import {createDxfWriter} from '../../../src/formats/dxf/writer.js';
import {CODE_SYMBOLS} from '../../../src/survey/codes/codeList.js';
import {symbolShape} from './sheets/symbols.js';

// CAD sizes text by its capitals, and a sheet by the em.
const CAPITAL_SHARE = 0.72;
const SHEET_GAP_MM = 30;
const RED = 1;
const SWITCHED_OFF = -8;

const blockOf = (symbol) => `SYMBOL-${symbol.toUpperCase()}`;

const asPlace = ({x, y}) => ({n: y, e: x});

const defineSymbols = (writer) => {
  for (const symbol of CODE_SYMBOLS) {
    const {paths, radii} = symbolShape(symbol);
    writer.block(blockOf(symbol), (pen) => {
      paths.forEach((spots) => pen.polyline('0', spots.map(asPlace)));
      radii.forEach((radius) => pen.circle('0', {n: 0, e: 0}, radius));
    });
  }
};

const createPen = (writer, {origin, scale}) => {
  const metres = (mm, from = 0) => Number((from + (mm * scale) / 1000).toFixed(6));
  const place = ({x, y, elev}) => ({n: metres(y, origin.n), e: metres(x, origin.e), elev});
  const layerOf = ({layer, colour}) => writer.layer(layer, colour);

  const text = (ink, at, words, {size, align, upright}) =>
    writer.text(layerOf(ink), place(at), words, {
      height: metres(size * CAPITAL_SHARE),
      rotationDeg: upright ? 90 : undefined,
      align,
      valign: 'middle',
    });

  return {
    text,
    path: (ink, spots, options) => writer.polyline(layerOf(ink), spots.map(place), options),
    symbol: (ink, at, name) =>
      writer.insert(layerOf(ink), blockOf(name), place(at), {scale: metres(1)}),
    within: (box, draw) => draw(),
    surveyLine: (line) => drawLine(writer, line),
    // CAD can only put a point without an elevation at 0, so those get a layer to switch off.
    surveyPoint: (ink, point) =>
      writer.point(
        point.elev == null ? writer.layer(`${ink.layer}-NO-ELEVATION`, RED) : layerOf(ink),
        point,
      ),
    hiddenText: ({layer}, ...rest) =>
      text({layer: `${layer}-CROWDED`, colour: SWITCHED_OFF}, ...rest),
  };
};

/**
 * One frame's sheets in model space. The plan lies on its true coordinates, and the others in a row
 * south of it, each in metres of its horizontal scale.
 */
export const writeDxf = ([plan, ...others]) => {
  const writer = createDxfWriter();
  defineSymbols(writer);
  plan.draw(createPen(writer, plan));
  const top = plan.origin.n - (SHEET_GAP_MM * plan.scale) / 1000;
  let {e} = plan.origin;
  for (const {paper, scale, draw} of others) {
    draw(createPen(writer, {scale, origin: {n: top - (paper.height * scale) / 1000, e}}));
    e += ((paper.width + SHEET_GAP_MM) * scale) / 1000;
  }
  return writer.toBytes();
};
