import {Buffer} from 'buffer';
import {createEnding} from './linkEnding.js';

const CONNECT_TIMEOUT_MS = 10_000;
const WANTED_MTU = 247;
const PACKET_OVERHEAD = 3;
const MAX_PACKET = 512;
const HIGH_PRIORITY = 1;

/** The serial services that instruments use, with the characteristics to try for each direction. */
const SERIAL_SERVICES = {
  // Nordic UART. Some devices swap the two.
  '6e400001-b5a3-f393-e0a9-e50e24dcca9e': [
    '6e400002-b5a3-f393-e0a9-e50e24dcca9e',
    '6e400003-b5a3-f393-e0a9-e50e24dcca9e',
  ],
  // u-blox SPS, which has no flow control until a phone subscribes to its credits.
  '2456e1b9-26e2-8f83-e744-f34f01e9d701': ['2456e1b9-26e2-8f83-e744-f34f01e9d703'],
  // Microchip.
  '49535343-fe7d-4ae5-8fa9-9fafd205e455': [
    '49535343-8841-43f4-a8d4-ecbe34729bb3',
    '49535343-1e4d-4bd9-ba61-23c647249616',
  ],
  // HM-10 and its copies.
  '0000ffe0-0000-1000-8000-00805f9b34fb': ['0000ffe1-0000-1000-8000-00805f9b34fb'],
};

const findSerialPort = async (device) => {
  await device.discoverAllServicesAndCharacteristics();
  const service = (await device.services()).find(({uuid}) => SERIAL_SERVICES[uuid]);
  const offered = (await service?.characteristics()) ?? [];
  const known = (SERIAL_SERVICES[service?.uuid] ?? []).flatMap((wanted) =>
    offered.filter(({uuid}) => uuid === wanted),
  );
  const outlet = known.find((one) => one.isWritableWithoutResponse || one.isWritableWithResponse);
  const inlet = known.reverse().find((one) => one.isNotifiable || one.isIndicatable);
  if (!outlet || !inlet) throw new Error('The device has no serial service');
  return {outlet, inlet};
};

const writerFor = (outlet, mtu) => {
  const size = Math.min(mtu - PACKET_OVERHEAD, MAX_PACKET);
  const method = outlet.isWritableWithoutResponse ? 'writeWithoutResponse' : 'writeWithResponse';
  return async (bytes) => {
    for (let at = 0; at < bytes.length; at += size) {
      await outlet[method](Buffer.from(bytes.subarray(at, at + size)).toString('base64'));
    }
  };
};

/** A serial service over Bluetooth LE. `getManager()` gives react-native-ble-plx's manager. */
export const createBleLink =
  (getManager) =>
  async ({id}, {onData, onClose}) => {
    const options = {requestMTU: WANTED_MTU, timeout: CONNECT_TIMEOUT_MS};
    const device = await getManager().connectToDevice(id, options);
    const subscriptions = [];

    const {close, lose} = createEnding(() => {
      subscriptions.forEach((subscription) => subscription.remove());
      // It rejects when the link is already gone.
      device.cancelConnection().catch(() => {});
    }, onClose);

    try {
      subscriptions.push(device.onDisconnected(lose));
      const {outlet, inlet} = await findSerialPort(device);
      await device.requestConnectionPriority(HIGH_PRIORITY);
      subscriptions.push(
        inlet.monitor((error, update) =>
          error ? lose() : onData(Buffer.from(update.value ?? '', 'base64')),
        ),
      );
      return {write: writerFor(outlet, device.mtu), close};
    } catch (error) {
      close();
      throw error;
    }
  };
