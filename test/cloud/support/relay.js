import {once} from 'node:events';
import {connect, createServer} from 'node:net';

/** A relay to one emulator port, which can lose answers as a mobile network does. */
export const startRelay = async (host, port) => {
  const sockets = new Set();
  let deaf = false;

  const server = createServer({noDelay: true}, (near) => {
    const far = connect({host, port, noDelay: true});
    near.pipe(far);
    far.on('data', (bytes) => deaf || near.write(bytes));
    for (const socket of [near, far]) {
      sockets.add(socket);
      socket.on('error', () => socket.destroy());
      socket.on('close', () => {
        sockets.delete(socket);
        near.destroy();
        far.destroy();
      });
    }
  });
  await once(server.listen(0, host), 'listening');

  const cut = () => {
    sockets.forEach((socket) => socket.destroy());
    deaf = false;
  };

  return {
    port: server.address().port,
    /** Requests still arrive, and their answers are lost until the next `cut`. */
    loseAnswers: () => {
      deaf = true;
    },
    isLosingAnswers: () => deaf,
    cut,
    stop: () => {
      cut();
      server.close();
    },
  };
};
