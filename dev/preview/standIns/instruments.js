import {control, openPort} from '../bridge.js';
import {createBluetoothStandIn} from './bluetooth.js';
import {isOffline, watchNetwork} from './network.js';

const THIS_MACHINE = ['127.0.0.1', 'localhost'];

const createSecretsStandIn = (runId) => {
  const keyOf = (name) => `${runId}-keystore-${name}`;
  return {
    get: async (name) => localStorage.getItem(keyOf(name)),
    set: async (name, secret) => localStorage.setItem(keyOf(name), secret),
    remove: async (name) => localStorage.removeItem(keyOf(name)),
  };
};

const markForeground = async (on) => document.documentElement.toggleAttribute('data-service', on);

export const createInstrumentStandIns = ({bridgeUrl, runId}) => {
  const listDevices = () => control(bridgeUrl, 'all.devices');

  const openRadio = async ({id}, handlers) => {
    const {port} = (await listDevices()).find((device) => device.id === id);
    return openPort(bridgeUrl, port, handlers);
  };

  const openTcp = async ({host, port, tls}, handlers) => {
    if (tls || !THIS_MACHINE.includes(host)) {
      throw new Error('The preview reaches only simulators.');
    }
    return openPort(bridgeUrl, port, handlers);
  };

  /** Airplane mode cuts the caster off, and leaves the instruments alone. */
  const openCaster = async (address, {onData, onClose}) => {
    if (isOffline()) throw new Error('The phone is offline.');
    const handleClose = () => {
      stopWatching();
      onClose();
    };
    const link = await openTcp(address, {onData, onClose: handleClose});
    const stopWatching = watchNetwork((online) => online || link.close());
    return link;
  };

  return {
    links: {classic: openRadio, ble: openRadio, tcp: openTcp},
    openCaster,
    bluetooth: createBluetoothStandIn(listDevices),
    secrets: createSecretsStandIn(runId),
    foregroundService: {start: () => markForeground(true), stop: () => markForeground(false)},
  };
};
