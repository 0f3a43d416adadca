import {Problem} from '../../survey/problem.js';
import {MAX_COORDINATE, soundOrNaN} from './limits.js';

const EMBEDDED_MARK = 101;
/** Added to the codes of an embedded object, which would otherwise pass for its owner's. */
export const EMBEDDED = 500;
const CODE_COUNT = 1000;
const MAX_LAYOUTS = 256;

/** Some exporters write a decimal comma. A blank is no number, though JavaScript makes it 0. */
const unusualNumber = (value) => {
  const text = String(value).trim();
  return text ? soundOrNaN(Number(text.replace(',', '.'))) : NaN;
};

export const toNumber = (value) => {
  const number = +value;
  if (number > 0 ? number < MAX_COORDINATE : number < 0 && number > -MAX_COORDINATE) return number;
  return number === 0 && value[0] === '0' ? 0 : unusualNumber(value);
};

/**
 * The tags that the last record of a type had: how each code was spelled, its number, and where
 * each code came first. The next record of that type mostly has the same, and comparing is the
 * only work per tag that a phone, with no JIT, can afford a million times.
 */
const createLayout = (name) => ({
  type: name.trim().toUpperCase(),
  spellings: [null],
  codes: [],
  slots: new Int32Array(CODE_COUNT),
});

const learnTag = ({spellings, codes, slots}, place, spelling, given) => {
  const isEmbedded = slots[EMBEDDED_MARK] < place && codes[slots[EMBEDDED_MARK]] === EMBEDDED_MARK;
  const code = isEmbedded ? given + EMBEDDED : given;
  if (slots[code] >= place || codes[slots[code]] !== code) slots[code] = place;
  codes[place] = code;
  spellings[place] = spelling;
  spellings[place + 1] = null;
};

/**
 * One record at a time, as a window on its tags. `number` and `text` give the first value with a
 * code, `all` gives every one, and `raw` gives tag i as `codes[i]` and `tags[first + 2 * i]`.
 */
const createRecord = () => {
  let [tags, first, count, codes, slots] = [];

  const has = (code) => slots[code] < count && codes[slots[code]] === code;

  const record = {
    type: '',
    has,
    text: (code) => (has(code) ? tags[first + 2 * slots[code]] : ''),
    number: (code, fallback) => {
      const slot = slots[code];
      return slot < count && codes[slot] === code
        ? toNumber(tags[first + 2 * slot])
        : (fallback ?? 0);
    },
    all: (code) =>
      codes.slice(0, count).flatMap((other, i) => (other === code ? tags[first + 2 * i] : [])),
    raw: () => ({tags, first, count, codes}),
    moveTo: (layout, allTags, start, size) => {
      record.type = layout.type;
      codes = layout.codes;
      slots = layout.slots;
      tags = allTags;
      first = start + 1;
      count = size;
    },
  };
  return record;
};

/**
 * Groups tags into records, each of which starts at a code 0, and hands them to `onRecord` until
 * it returns true. Returns a function that takes the next batch and says whether reading is over.
 */
export const createRecordReader = (onRecord) => {
  const record = createRecord();
  const layouts = new Map();
  // The record that is open between two batches: its tags so far, and how many are matched.
  const open = {layout: createLayout(''), tags: [], place: 0, line: 1};

  const addLayout = (name) => {
    if (layouts.size === MAX_LAYOUTS) layouts.clear();
    return layouts.set(name, createLayout(name)).get(name);
  };

  const joined = (batch) => {
    if (open.tags.length <= batch.length) return open.tags.concat(batch);
    batch.forEach((tag) => open.tags.push(tag));
    return open.tags;
  };

  return (batch) => {
    const tags = joined(batch);
    let {layout, place} = open;
    let start = 0;
    for (let i = 2 * place; ; i += 2) {
      const {spellings} = layout;
      for (; tags[i] === spellings[place]; i += 2) place += 1;
      if (i + 1 >= tags.length) break;

      const code = +tags[i];
      if (code > 0) {
        learnTag(layout, place++, tags[i], code);
      } else if (code !== 0) {
        throw new Problem('dxf.damaged', {line: open.line + i});
      } else if (tags[i] !== 0 && !tags[i].includes('0')) {
        // Blank lines where a code belongs.
        let end = i + 1;
        while (tags[end]?.trim() === '') end += 1;
        open.line += tags.splice(i, end - i).length;
        i -= 2;
      } else {
        record.moveTo(layout, tags, start, place);
        if (onRecord(record)) return true;
        layout = layouts.get(tags[i + 1]) ?? addLayout(tags[i + 1]);
        start = i + 2;
        place = 0;
      }
    }
    Object.assign(open, {layout, place, line: open.line + start});
    open.tags = start > 0 ? tags.slice(start) : tags;

    // These have no tags to wait for, and a file may stop at either.
    if (layout.type !== 'ENDSEC' && layout.type !== 'EOF') return false;
    record.moveTo(layout, tags, start, 0);
    return onRecord(record);
  };
};
