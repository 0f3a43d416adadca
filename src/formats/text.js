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
