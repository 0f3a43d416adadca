import {Buffer} from 'buffer';
import {createEnding} from './linkEnding.js';

const WATCH_MS = 2000;

/** Bluetooth Classic's serial port profile. `classic` is react-native-bluetooth-classic. */
export const createClassicLink =
  (classic) =>
  async ({id: address}, {onData, onClose}) => {
    // `stream` is the app's own StreamConnection, registered in react-native.config.cjs.
    await classic.connectToDevice(address, {connectionType: 'stream'});
    // Listening to a device that has hung up already throws on a native thread.
    if (!(await classic.isDeviceConnected(address))) throw new Error(`${address} hung up`);

    const {close, lose} = createEnding(() => {
      clearInterval(watch);
      subscriptions.forEach((subscription) => subscription.remove());
      // It rejects when the link is already gone.
      classic.disconnectFromDevice(address).catch(() => {});
    }, onClose);

    const subscriptions = [
      classic.onDeviceRead(address, ({data}) => onData(Buffer.from(data, 'base64'))),
      classic.onDeviceDisconnected(({device}) => device.address === address && lose()),
    ];
    // The library stops reporting disconnections while the screen is off.
    const watch = setInterval(
      () => classic.isDeviceConnected(address).then((connected) => connected || lose(), lose),
      WATCH_MS,
    );

    return {write: (bytes) => classic.writeToDevice(address, Buffer.from(bytes)), close};
  };
