import {once} from 'node:events';
import {createServer} from 'node:net';

export const LOOPBACK = '127.0.0.1';

/** A TCP server that only this machine can reach. Port 0 takes any that is free. */
export const serveLoopback = async (onConnection, port = 0) => {
  const sockets = new Set();
  const server = createServer({noDelay: true}, (socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    socket.on('error', () => socket.destroy());
    onConnection(socket);
  });
  await once(server.listen(port, LOOPBACK), 'listening');

  const dropAll = () => sockets.forEach((socket) => socket.destroy());
  const stop = async () => {
    dropAll();
    await once(server.close(), 'close');
  };
  return {port: server.address().port, sockets, dropAll, stop};
};
