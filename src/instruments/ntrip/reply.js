import {bytesToLatin1, latin1ToBytes} from '../../formats/bytes.js';
import {Problem} from '../../survey/problem.js';
import {createChunkDecoder} from './chunks.js';

const MAX_HEAD_BYTES = 16_384;

const STATUS_LINE = /^(ICY|SOURCETABLE|HTTP\/\d\.\d)? *(\d{3})\b/i;
const BLANK_LINE = /\n\r?\n/;
// After `ICY 200 OK` come headers and a blank line, or a blank line alone, or data at once.
const ICY_HEAD = /^.*\r?\n(?:[\w-]{1,32}:[ -~]*\r?\n)*(\r?\n)?/;
const MAY_BECOME_HEADER = /^(?:[\w-]{0,32}|[\w-]{1,32}:[ -~]*\r?|\r)$/;

/** The protocol that a status line names. A refusal is thrown. */
const readStatus = (line) => {
  const [, protocol, code] = STATUS_LINE.exec(line) ?? [];
  if (code === '401' || code === '403' || /bad password/i.test(line)) {
    throw new Problem('ntrip.unauthorized');
  }
  if (code === '404') throw new Problem('ntrip.noMountpoint');
  if (!protocol) throw new Problem('ntrip.notCaster');
  if (code !== '200') throw new Problem('ntrip.refused', {code});
  return protocol.toUpperCase();
};

const readIcyHead = (text) => {
  const [head, blankLine] = ICY_HEAD.exec(text) ?? [text.slice(0, text.indexOf('\n') + 1)];
  const undecided = !blankLine && MAY_BECOME_HEADER.test(text.slice(head.length));
  return undecided ? null : {kind: 'stream', length: head.length};
};

const readHttpHead = (text, protocol) => {
  const blank = BLANK_LINE.exec(text);
  if (!blank) return null;
  const head = text.slice(0, blank.index + blank[0].length);
  if (/^content-type: *text\/html/im.test(head) && protocol !== 'SOURCETABLE') {
    throw new Problem('ntrip.notCaster');
  }
  const table = protocol === 'SOURCETABLE' || /^content-type: *(gnss\/sourcet|text\/)/im.test(head);
  return {
    kind: table ? 'table' : 'stream',
    length: head.length,
    chunked: /^transfer-encoding:.*chunked/im.test(head),
  };
};

/** Null while more of the head must come. */
const readHead = (text) => {
  const lineEnd = text.indexOf('\n');
  if (lineEnd < 0) return null;
  const protocol = readStatus(text.slice(0, lineEnd));
  return protocol === 'ICY' ? readIcyHead(text) : readHttpHead(text, protocol);
};

/**
 * Reads a caster's reply, NTRIP 1 or 2, however it is cut into packets. `onHead` gets `stream` or
 * `table`, `onBody` the bytes after the head with any chunking taken off, and `onEnd` the last
 * chunk. `push` throws a refusal as a `Problem`, and so does `close`, for one with no line end.
 */
export const createReplyReader = ({onHead, onBody, onEnd}) => {
  let text = '';
  let takeBody = null;

  const takeHead = (bytes) => {
    text += bytesToLatin1(bytes);
    const head = readHead(text.slice(0, MAX_HEAD_BYTES));
    if (!head && text.length > MAX_HEAD_BYTES) throw new Problem('ntrip.notCaster');
    if (!head) return;
    onHead(head.kind);
    takeBody = head.chunked ? createChunkDecoder({onBody, onEnd}) : onBody;
    if (text.length > head.length) takeBody(latin1ToBytes(text.slice(head.length)));
  };

  return {
    push: (bytes) => (takeBody ?? takeHead)(bytes),
    close: () => text && !text.includes('\n') && readStatus(text),
  };
};
