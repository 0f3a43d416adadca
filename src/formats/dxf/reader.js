import {FOREGROUND, SHAPE, SHAPE_SIZE, TYPE} from '../../survey/drawing/model.js';
import {mapping, stage} from '../../survey/slices.js';
import {latin1ToBytes} from '../bytes.js';
import {decodeText, detectEncoding} from '../text.js';
import {copyBuilder} from './builder.js';
import {BY_BLOCK, BY_LAYER} from './colours.js';
import {declaredEncoding, declaredUnits, isUnicode} from './header.js';
import {placeItem, weighItems} from './placement.js';
import {plainLine, plainParagraph} from './plainText.js';

const NOT_ASCII = /[\x80-\xff]/;
const SAMPLE_STRINGS = 200;
const ROWS_PER_SLICE = 256;

function* placeWaiting({waiting, layers}, builder, tolerance) {
  const {weights, total} = weighItems(waiting);
  const placement = {builder, layers, tolerance, transform: null, flags: 0};
  let done = 0;
  for (let i = 0; i < waiting.length; i += 1) {
    const work = placeItem(placement, waiting[i]);
    for (let steps = 0; !work.next().done; steps += 1) {
      yield (done + Math.min(steps, weights[i])) / total;
    }
    done += weights[i];
  }
}

/** Gives each shape its final colour and text, now that every layer is known. */
function* settleShapes({shapes, shapesEnd, texts}, layers, decode) {
  for (let row = 0; row < shapesEnd; row += SHAPE_SIZE) {
    const colour = shapes[row + SHAPE.colour];
    if (colour === BY_LAYER) shapes[row + SHAPE.colour] = layers[shapes[row + SHAPE.layer]].colour;
    else if (colour === BY_BLOCK) shapes[row + SHAPE.colour] = FOREGROUND;
    const text = shapes[row + SHAPE.text];
    if (text >= 0) {
      const plain = shapes[row + SHAPE.type] === TYPE.MTEXT ? plainParagraph : plainLine;
      texts[text] = plain(decode(texts[text])).trim();
    }
    if (row % (SHAPE_SIZE * ROWS_PER_SLICE) === 0) yield row / shapesEnd;
  }
}

const encodedStrings = ({layers, builder}) => {
  const found = layers.map(({name}) => name).filter((name) => NOT_ASCII.test(name));
  for (let i = 0; i < builder.texts.length && found.length < SAMPLE_STRINGS; i += 1) {
    if (NOT_ASCII.test(builder.texts[i])) found.push(builder.texts[i]);
  }
  return found;
};

/**
 * The second half of reading a DXF, which can be run again with other options. `tolerance` is how
 * far a traced curve may stray, in drawing units; `encoding` overrules the file's code page.
 * Returns `{drawing, skipped, units, codePageSample}`. The sample is a few words whose reading
 * depends on the code page, or null if there are none.
 */
export function* completeDxf(parsed, {tolerance, encoding}) {
  const builder = copyBuilder(parsed.builder);
  yield* stage(placeWaiting(parsed, builder, tolerance), 0, 0.7);

  const encoded = isUnicode(parsed) ? [] : encodedStrings({layers: parsed.layers, builder});
  const codePage =
    encoding ?? declaredEncoding(parsed) ?? detectEncoding(latin1ToBytes(encoded.join(' ')));
  const decode = (raw) => (NOT_ASCII.test(raw) ? decodeText(latin1ToBytes(raw), codePage) : raw);
  const named = ({name, frozen, ...layer}) => ({name: plainLine(decode(name)), ...layer});
  const layers = yield* stage(mapping(parsed.layers, named), 0.7, 0.7);
  yield* stage(settleShapes(builder, layers, decode), 0.7, 1);

  const sample = encoded.slice(0, 3).map((raw) => plainParagraph(decode(raw)).trim().slice(0, 24));
  return {
    drawing: {
      layers,
      shapes: builder.shapes.subarray(0, builder.shapesEnd),
      vertices: builder.vertices.subarray(0, builder.verticesEnd),
      texts: builder.texts,
      textLayouts: new Float32Array(builder.textLayouts),
    },
    skipped: builder.skipped,
    units: declaredUnits(parsed),
    codePageSample: sample.join(', ') || null,
  };
}
