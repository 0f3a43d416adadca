import {createEnding} from './linkEnding.js';

const CASTER_TIMEOUT_MS = 10_000;
const NEARBY_TIMEOUT_MS = 3000;

const open = (connect, options, {onData, onClose}) =>
  new Promise((resolve, reject) => {
    let connected = false;
    const socket = connect(options, () => {
      connected = true;
      resolve({write, close});
    });
    const {close, lose, isOpen} = createEnding(
      () => socket.destroy(),
      () => (connected ? onClose() : reject(new Error(`${options.host} does not answer`))),
    );

    // Writing to a socket that has ended throws on a native thread.
    const write = (bytes) =>
      new Promise((written, failed) => {
        if (!isOpen()) throw new Error('The socket is closed');
        socket.write(bytes, undefined, (error) => (error ? failed(error) : written()));
      });

    socket.on('data', onData);
    ['end', 'error', 'close'].forEach((event) => socket.on(event, lose));
  });

/** `tcp` is react-native-tcp-socket. HostCheckingSocketFactory checks a TLS caster's name. */
export const createCasterLink =
  (tcp) =>
  ({host, port, tls}, handlers) => {
    const connect = tls ? tcp.connectTLS : tcp.createConnection;
    return open(connect, {host, port, connectTimeout: CASTER_TIMEOUT_MS}, handlers);
  };

/**
 * Android routes round a Wi-Fi network with no internet, which is what an instrument's own is, so
 * the second try asks for Wi-Fi by name. For that the library ties the whole app to it, and
 * `routing.restoreDefault()` gives the caster and sync their mobile data back.
 */
export const createTcpLink =
  (tcp, routing) =>
  ({host, port}, handlers) => {
    const options = {host, port, connectTimeout: NEARBY_TIMEOUT_MS};
    const overWifi = () =>
      open(tcp.createConnection, {...options, interface: 'wifi'}, handlers).finally(() =>
        routing.restoreDefault(),
      );
    return open(tcp.createConnection, options, handlers).catch(overWifi);
  };
