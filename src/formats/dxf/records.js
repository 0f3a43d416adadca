import {Problem} from '../../survey/problem.js';

const LAST_USEFUL_CODE = 420;
const EMBEDDED_OBJECT = 101;

/** Records in which a code can repeat, so that the order of their tags matters. */
const ORDERED = new Set(['SECTION', 'LWPOLYLINE', 'SPLINE', 'MTEXT']);

/** Some exporters write numbers in the computer's language, with a decimal comma. */
export const toNumber = (value) => {
  const number = +value;
  return number >= -Infinity ? number : +String(value).replace(',', '.');
};

/**
 * Groups tags into records, each of which starts at a code 0, and hands them to `onRecord` until
 * it returns true. One record object serves them all, since a file holds some 200,000:
 *   type            such as `LINE`
 *   number, text    the last value with a code
 *   tags, embedded  `[code, value…]` in order, for ORDERED types and for an embedded object
 * Returns a function that takes the next batch of tags and says whether reading is over.
 */
export const createRecordReader = (onRecord) => {
  const values = new Array(LAST_USEFUL_CODE + 1).fill('');
  const owners = new Int32Array(LAST_USEFUL_CODE + 1);
  let serial = 1;
  let linesBefore = 0;
  let leftOver = [];

  const record = {
    type: '',
    tags: null,
    embedded: null,
    has: (code) => owners[code] === serial,
    text: (code) => (owners[code] === serial ? values[code] : ''),
    number: (code, fallback = 0) => (owners[code] === serial ? toNumber(values[code]) : fallback),
  };

  const begin = (type) => {
    serial += 1;
    record.type = type;
    record.tags = ORDERED.has(type) ? [] : null;
    record.embedded = null;
  };

  return (batch) => {
    const tags = leftOver.length > 0 ? leftOver.concat(batch) : batch;
    const last = tags.length - 1;
    let i = 0;
    for (; i < last; i += 2) {
      const code = +tags[i];
      if (code > 0) {
        if (code > LAST_USEFUL_CODE) continue;
        if (record.embedded !== null) record.embedded.push(code, tags[i + 1]);
        else if (code === EMBEDDED_OBJECT) record.embedded = [];
        else {
          owners[code] = serial;
          values[code] = tags[i + 1];
          if (record.tags !== null) record.tags.push(code, tags[i + 1]);
        }
      } else if (code !== 0) {
        throw new Problem('dxf.damaged', {line: linesBefore + i + 1});
      } else if (tags[i] !== 0 && !tags[i].includes('0')) {
        // A blank line where a code belongs.
        i -= 1;
      } else {
        if (onRecord(record)) return true;
        begin(tags[i + 1].trim().toUpperCase());
        // These have no tags to wait for, and a file may stop at either.
        if (record.type === 'ENDSEC' || record.type === 'EOF') {
          if (onRecord(record)) return true;
          begin('');
        }
      }
    }
    linesBefore += i;
    leftOver = tags.slice(i);
    return false;
  };
};

/** Every value with this code in `[code, value…]`, in order. */
export const valuesOf = (tags, code) => tags.filter((_, i) => i % 2 === 1 && tags[i - 1] === code);
