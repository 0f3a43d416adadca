import {Buffer} from 'buffer';
import {analyse} from 'chardet';
import iconv from 'iconv-lite';

/** The encodings on offer, under names that chardet and iconv-lite share. EUC-KR reads as CP949. */
export const ENCODINGS = [
  'UTF-8',
  'EUC-KR',
  'UTF-16LE',
  'UTF-16BE',
  'windows-1252',
  'windows-1250',
  'windows-1251',
];

// chardet names the ISO subset where a text uses none of Windows' extra characters.
const SUPERSETS = {'ISO-8859-1': 'windows-1252', 'ISO-8859-2': 'windows-1250'};

const SAMPLE_BYTES = 4096;
const SLICE_BYTES = 16384;
const SLICE_ITEMS = 64;

const asBuffer = (bytes) => Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);

/** chardet takes seconds over a large file, so it sees the part where plain ASCII ends. */
const sampleOf = (bytes) => {
  let first = 0;
  while (first < bytes.length && bytes[first] < 0x80) first += 1;
  const start = first < SAMPLE_BYTES / 2 || first === bytes.length ? 0 : first;
  return bytes.subarray(start, start + SAMPLE_BYTES);
};

// Any bytes pass as a Windows code page, so an encoding that they could have broken comes first.
const strictFirst = (a, b) => a.startsWith('windows') - b.startsWith('windows');

export const detectEncoding = (bytes) =>
  analyse(sampleOf(bytes))
    .map(({name}) => SUPERSETS[name] ?? name)
    .filter((name) => ENCODINGS.includes(name))
    .sort(strictFirst)[0] ?? 'windows-1252';

/** A byte-order mark is dropped. */
export const decodeText = (bytes, encoding = detectEncoding(bytes)) =>
  iconv.decode(asBuffer(bytes), encoding);

export const encodeText = (text, encoding = 'UTF-8') => iconv.encode(text, encoding);

const splitAtReturns = (text) => (text.endsWith('\r') ? text.slice(0, -1) : text).split('\r');

/** Sliceable work that hands each line of a file, without its end, to `onLine`. */
export function* forEachLine(bytes, encoding, onLine) {
  const decoder = iconv.getDecoder(encoding);
  let rest = '';
  for (let at = 0; at < bytes.length; at += SLICE_BYTES) {
    const lines = decoder.write(asBuffer(bytes.subarray(at, at + SLICE_BYTES))).split('\n');
    lines[0] = rest + lines[0];
    rest = lines.pop();
    lines.forEach((line) => splitAtReturns(line).forEach(onLine));
    yield at / bytes.length;
  }
  splitAtReturns(rest + (decoder.end() ?? '')).forEach(onLine);
}

/** Sliceable work that gives `head`, the text of each item, and `tail` as UTF-8. */
export function* encodeEach(items, toText, {head = '', tail = ''} = {}) {
  const chunks = [encodeText(head)];
  for (let at = 0; at < items.length; at += SLICE_ITEMS) {
    const texts = items.slice(at, at + SLICE_ITEMS).map((item, i) => toText(item, at + i));
    chunks.push(encodeText(texts.join('')));
    yield at / items.length;
  }
  return Buffer.concat(chunks.concat([encodeText(tail)]));
}
