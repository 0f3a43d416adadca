import {bytesToLatin1, joinBytes, latin1ToBytes} from '../../formats/bytes.js';
import {createReplyReader} from '../../instruments/ntrip/reply.js';
import {buildRequest} from '../../instruments/ntrip/request.js';
import {END_OF_TABLE, readSourceTable} from '../../instruments/ntrip/sourceTable.js';
import {Problem} from '../../survey/problem.js';
import {createCountdown} from '../timers.js';

const SILENCE_MS = 20_000;
const GGA_PERIOD_MS = 10_000;
const MAX_TABLE_MB = 4;

/** One request and its reply. `onEnd` gets the `Problem` that ended it, unless `close()` did. */
const exchange = (openCaster, caster, {gga, onSent, onHead, onBody, onEnd}) => {
  let socket = null;
  let closed = false;

  const close = () => {
    closed = true;
    silence.stop();
    socket?.close();
  };
  const end = (problem) => {
    if (closed) return;
    close();
    onEnd(problem);
  };
  const dropped = () => end(new Problem('ntrip.dropped'));
  const unreachable = () => new Problem('ntrip.unreachable', {host: caster.host});
  const silence = createCountdown(SILENCE_MS, () =>
    end(socket ? new Problem('ntrip.silent') : unreachable()),
  );

  const reply = createReplyReader({onHead, onBody, onEnd: dropped});
  const guarded = (read) => (bytes) => {
    try {
      if (!closed) read(bytes);
    } catch (error) {
      end(error);
    }
  };
  const onData = guarded((bytes) => {
    silence.restart();
    reply.push(bytes);
  });
  const onClose = guarded(() => {
    reply.close();
    dropped();
  });

  // A failed write is followed by the socket's close, which may still bring the caster's refusal.
  const write = (bytes) => !closed && socket.write(bytes).catch(() => {});

  const start = async () => {
    const request = buildRequest(caster, gga);
    const {host, port, tls} = caster;
    socket = await openCaster({host, port, tls}, {onData, onClose}).catch(() => null);
    if (!socket) throw unreachable();
    if (closed) return socket.close();
    write(request);
    return onSent?.();
  };

  silence.restart();
  start().catch(end);
  return {write, close};
};

/**
 * Streams a mountpoint. `currentGga()` is the rover's position, or null. It goes to the caster at
 * once, or at the first `offerPosition()` that finds one, and then every ten seconds.
 */
export const openStream = (openCaster, caster, {currentGga, onBody, onEnd}) => {
  let due = false;

  const offerPosition = () => {
    const gga = due && currentGga();
    if (!gga) return;
    due = false;
    nextGga.restart();
    connection.write(latin1ToBytes(`${gga}\r\n`));
  };
  const fallDue = () => {
    due = true;
    offerPosition();
  };
  const nextGga = createCountdown(GGA_PERIOD_MS, fallDue);

  const close = () => {
    due = false;
    nextGga.stop();
    connection.close();
  };

  const connection = exchange(openCaster, caster, {
    gga: currentGga(),
    onSent: fallDue,
    onHead: (kind) => {
      if (kind === 'table') throw new Problem('ntrip.noMountpoint');
    },
    onBody,
    onEnd: (problem) => {
      close();
      onEnd(problem);
    },
  });

  return {offerPosition, close};
};

export const fetchSourceTable = (openCaster, caster) =>
  new Promise((resolve, reject) => {
    const parts = [];
    let size = 0;
    let tail = '';

    const onBody = (bytes) => {
      parts.push(bytes);
      size += bytes.length;
      if (size > MAX_TABLE_MB * 2 ** 20) {
        throw new Problem('ntrip.tableTooBig', {max: MAX_TABLE_MB});
      }
      tail = tail.slice(-END_OF_TABLE.length) + bytesToLatin1(bytes);
      if (!tail.includes(END_OF_TABLE)) return;
      connection.close();
      resolve(readSourceTable(joinBytes(parts)));
    };

    const request = {...caster, mountpoint: ''};
    const connection = exchange(openCaster, request, {onHead: () => {}, onBody, onEnd: reject});
  });
