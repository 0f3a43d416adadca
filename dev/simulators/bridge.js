import {once} from 'node:events';
import {connect} from 'node:net';
import {pipeline} from 'node:stream';
import {createWebSocketStream, WebSocketServer} from 'ws';
import {LOOPBACK} from './loopback.js';

const MAX_MESSAGE_BYTES = 32 * 2 ** 20;

const relay = (webSocket, port) => {
  const page = createWebSocketStream(webSocket);
  pipeline(page, connect({host: LOOPBACK, port, noDelay: true}), page, () => webSocket.close());
};

/** Answers one `{name, args}` with `{result}` or `{error}`. */
const obey = (webSocket, commands) =>
  webSocket.once('message', async (message) => {
    try {
      const {name, args} = JSON.parse(message);
      if (!commands.has(name)) throw new Error(`There is no command "${name}".`);
      webSocket.send(JSON.stringify({result: await commands.get(name)(...args)}));
    } catch (error) {
      webSocket.send(JSON.stringify({error: error.message}));
    }
    webSocket.close();
  });

/**
 * A browser has no TCP, so the preview reaches the simulators through WebSockets: `/port/N` for a
 * simulator's bytes and `/control` for `commands`. Only a page from `origin` is let in, and only
 * to a port that `isOpen`.
 */
export const startBridge = async ({origin, isOpen, commands}) => {
  const portOf = ({url}) => Number(/^\/port\/(\d+)$/.exec(url)?.[1]);
  const isControl = ({url}) => url === '/control';

  const server = new WebSocketServer({
    host: LOOPBACK,
    port: 0,
    maxPayload: MAX_MESSAGE_BYTES,
    verifyClient: ({origin: caller, req}) =>
      Boolean(caller) && caller === origin && (isControl(req) || isOpen(portOf(req))),
  });
  server.on('connection', (webSocket, request) => {
    webSocket.on('error', () => webSocket.terminate());
    if (isControl(request)) obey(webSocket, commands);
    else relay(webSocket, portOf(request));
  });
  await once(server, 'listening');

  const stop = () => {
    server.clients.forEach((client) => client.terminate());
    return new Promise((resolve) => server.close(resolve));
  };
  return {url: `ws://${LOOPBACK}:${server.address().port}`, stop};
};
