import {bytesToLatin1, latin1ToBytes} from '../../formats/bytes.js';
import {Problem} from '../../survey/problem.js';

const REPLY_MS = 5000;
export const MEASURE_MS = 30_000;
export const SEARCH_MS = 60_000;

const MAX_UNREAD = 2048;

/**
 * Question and answer over a link. A reply is whatever first matches a pattern, however it was
 * split into packets, and everything that came before it is dropped.
 */
export const createConversation = (write) => {
  let unread = '';
  let waiting = null;

  const stopWaiting = () => {
    const stopped = waiting;
    clearTimeout(stopped?.timer);
    waiting = null;
    return stopped;
  };

  const lookForReply = () => {
    const match = waiting?.pattern.exec(unread);
    if (!match) return;
    unread = unread.slice(match.index + match[0].length);
    stopWaiting().resolve(match);
  };

  /** Fails the question that is waiting, if there is one. */
  const interrupt = (error) => stopWaiting()?.reject(error);

  const expect = (pattern, timeoutMs = REPLY_MS) =>
    new Promise((resolve, reject) => {
      const timer = setTimeout(() => interrupt(new Problem('tsFault.timeout')), timeoutMs);
      waiting = {pattern, resolve, reject, timer};
      lookForReply();
    });

  const send = async (text) => write(latin1ToBytes(text));

  return {
    expect,
    interrupt,
    send,

    ask: (text, pattern, timeoutMs) => {
      unread = '';
      const reply = expect(pattern, timeoutMs);
      const asked = waiting;
      send(text).catch((error) => waiting === asked && interrupt(error));
      return reply;
    },

    // An instrument set to seven data bits sends its parity in the eighth.
    receive: (bytes) => {
      const ascii = Uint8Array.from(bytes, (byte) => byte & 0x7f);
      unread = (unread + bytesToLatin1(ascii)).slice(-MAX_UNREAD);
      lookForReply();
    },
  };
};
