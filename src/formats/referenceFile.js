import {storedMetres} from '../survey/decimal.js';
import {Problem} from '../survey/problem.js';
import {mapping} from '../survey/slices.js';
import {decodeText, encodeText} from './text.js';

// The shared file behind a set of reference points: JSON rows of name, code, n, e and elevation.

const VERSION = 1;
const DECIMAL = /^-?\d{1,12}(\.\d{1,6})?$/;

export function* packReferencePoints(points) {
  const rows = yield* mapping(points, ({name, code, n, e, elev}) => [
    name,
    code ?? '',
    ...[n, e, elev].map(storedMetres),
  ]);
  return encodeText(JSON.stringify({version: VERSION, rows}));
}

const toPoint = ([name, code, n, e, elev]) => {
  if (![n, e, elev ?? '0'].every((value) => DECIMAL.test(value))) throw new RangeError(name);
  return {name: String(name), code: String(code), n, e, elev};
};

export function* unpackReferencePoints(bytes) {
  try {
    const {version, rows} = JSON.parse(decodeText(bytes, 'UTF-8'));
    if (version !== VERSION) throw new RangeError(version);
    return yield* mapping(rows, toPoint);
  } catch {
    throw new Problem('reference.unreadable');
  }
}
