import {decodeText, encodeText} from '../text.js';

/** GDAL and older Korean CAD garble Hangul in a UTF-8 DXF, and every reader knows this page. */
export const CODE_PAGE = 949;
const ENCODING = `cp${CODE_PAGE}`;

const MAX_LAYER_NAME = 255;
const CONTROLS = /[^ -~\xa0-\u2027\u202a-\uffff]+/g;

/** One line that CAD shows just as it was typed, with nothing in it taken for a code. */
export const safeText = (text) =>
  String(text)
    .replace(CONTROLS, ' ')
    .replace(/%{2,}/g, (run) => '%%%'.repeat(run.length))
    .replace(/\\(?=[UM]\+)/gi, '\\U+005C')
    .replaceAll('^', '^ ');

/** A name that CAD accepts for a layer or a block. */
export const safeName = (name) =>
  String(name ?? '')
    .replace(CONTROLS, ' ')
    .replace(/[<>/\\":;?*|=,`]/g, '_')
    .slice(0, MAX_LAYER_NAME)
    .trim() || '0';

const escapedIfForeign = (character) =>
  decodeText(encodeText(character, ENCODING), ENCODING) === character
    ? character
    : `\\U+${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}`;

const inCodePage = (run) =>
  encodeText(run.replace(/[^가-힣]/g, escapedIfForeign), ENCODING).toString('latin1');

/**
 * Bytes in the code page, with DXF's own escape for each character that it lacks. The encoder is
 * slow and a DXF is nearly all ASCII, so it sees only the rest.
 */
export const encodeDxfText = (text) => encodeText(text.replace(/[^\n -~]+/g, inCodePage), 'binary');
