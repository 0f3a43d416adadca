/** Runs a simulator's control, such as `receiver.set`, and resolves to its result. */
export const control = (bridgeUrl, name, ...args) =>
  new Promise((resolve, reject) => {
    const socket = new WebSocket(`${bridgeUrl}/control`);
    socket.onopen = () => socket.send(JSON.stringify({name, args}));
    socket.onclose = () => reject(new Error('The simulators are not running.'));
    socket.onmessage = ({data}) => {
      const {result, error} = JSON.parse(data);
      if (error) reject(new Error(error));
      else resolve(result);
    };
  });

/** A link to the simulator on a TCP port. */
export const openPort = (bridgeUrl, port, {onData, onClose}) =>
  new Promise((resolve, reject) => {
    const socket = new WebSocket(`${bridgeUrl}/port/${port}`);
    socket.binaryType = 'arraybuffer';
    socket.onclose = () => reject(new Error(`No simulator answers on port ${port}.`));
    socket.onmessage = ({data}) => onData(new Uint8Array(data));
    socket.onopen = () => {
      socket.onclose = () => onClose();
      const write = async (bytes) => {
        if (socket.readyState !== WebSocket.OPEN) throw new Error('The link is closed.');
        socket.send(bytes);
      };
      resolve({write, close: () => socket.close()});
    };
  });
