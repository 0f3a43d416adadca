import {Buffer} from 'node:buffer';
import {createInterface} from 'node:readline';
import {LOOPBACK, serveLoopback} from '../loopback.js';
import {MOUNTPOINTS, oneSecondOf, sourceTable} from './streams.js';

const LOGIN = {username: 'rover', password: 'corrections'};
const AUTHORIZATION = `Basic ${btoa(`${LOGIN.username}:${LOGIN.password}`)}`;

const head = (...lines) => [...lines, '', ''].join('\r\n');

const chunk = (bytes) =>
  Buffer.concat([Buffer.from(`${bytes.length.toString(16)}\r\n`), bytes, Buffer.from('\r\n')]);

const VERSIONS = {
  1: {
    unauthorized: 'HTTP/1.0 401 Unauthorized\r\n',
    table: head('SOURCETABLE 200 OK', 'Content-Type: text/plain'),
    stream: 'ICY 200 OK\r\n',
    wrap: (bytes) => bytes,
  },
  2: {
    unauthorized: head('HTTP/1.1 401 Unauthorized', 'WWW-Authenticate: Basic realm="caster"'),
    table: head('HTTP/1.1 200 OK', 'Content-Type: gnss/sourcetable'),
    missing: head('HTTP/1.1 404 Not Found'),
    stream: head('HTTP/1.1 200 OK', 'Content-Type: gnss/data', 'Transfer-Encoding: chunked'),
    wrap: chunk,
  },
};

/** An NTRIP caster. It answers in the version that it is asked in, up to `version`. */
export const startCaster = async (world, port) => {
  const settings = {refuse: false, silent: false, version: 2};
  const seen = {requests: 0, positions: 0, lastGga: null};

  /** Returns what to call on a position, without which a virtual base sends nothing. */
  const stream = (socket, mountpoint, {stream: greeting, wrap}) => {
    let second = 0;
    let timer = null;
    const send = () => {
      second += 1;
      if (!settings.silent) socket.write(wrap(oneSecondOf(mountpoint, world.tip(), second)));
    };
    const begin = () => {
      if (timer) return;
      timer = setInterval(send, 1000);
      send();
    };
    socket.on('close', () => clearInterval(timer));
    socket.write(greeting);
    if (!mountpoint.virtual) begin();
    return begin;
  };

  const answer = (socket, [requestLine = '', ...headers]) => {
    seen.requests += 1;
    const path = requestLine.split(' ')[1];
    const version = VERSIONS[headers.includes('Ntrip-Version: Ntrip/2.0') ? settings.version : 1];
    const mountpoint = MOUNTPOINTS.find(({name}) => path === `/${name}`);
    const isRover = headers.some((header) => header.startsWith('User-Agent: NTRIP'));
    const mayEnter = isRover && headers.includes(`Authorization: ${AUTHORIZATION}`);
    if (path !== '/' && (settings.refuse || !mayEnter)) socket.end(version.unauthorized);
    else if (mountpoint) return stream(socket, mountpoint, version);
    else if (path !== '/' && version.missing) socket.end(version.missing);
    else socket.end(version.table + sourceTable(world.tip()));
    return null;
  };

  const server = await serveLoopback((socket) => {
    let request = [];
    let onPosition = null;
    const lines = createInterface({input: socket, crlfDelay: Infinity});
    lines.on('error', () => socket.destroy());
    lines.on('line', (line) => {
      if (request && line) {
        request.push(line);
      } else if (request) {
        onPosition = answer(socket, request);
        request = null;
      } else if (/^\$..GGA,/.test(line)) {
        seen.positions += 1;
        seen.lastGga = line;
        onPosition?.();
      }
    });
  }, port);

  const address = {host: LOOPBACK, port: server.port, mountpoint: 'VRS-RTCM32', ...LOGIN};
  return {
    ...address,
    set: (changes) => {
      Object.assign(settings, changes);
    },
    dropLink: server.dropAll,
    status: () => ({...address, ...settings, ...seen, clients: server.sockets.size}),
    stop: server.stop,
  };
};
