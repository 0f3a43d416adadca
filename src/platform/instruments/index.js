import {AppState, NativeModules} from 'react-native';
import actions from 'react-native-background-actions';
import {BleManager} from 'react-native-ble-plx';
import classic from 'react-native-bluetooth-classic';
import * as keychain from 'react-native-keychain';
import permissions from 'react-native-permissions';
import tcp from 'react-native-tcp-socket';
import {createBleLink} from './bleLink.js';
import {createBleScanner} from './bleScanner.js';
import {createBluetoothAccess, whenReady} from './bluetoothAccess.js';
import {createClassicLink} from './classicLink.js';
import {createForegroundService} from './foregroundService.js';
import {createSecrets} from './secrets.js';
import {createCasterLink, createTcpLink} from './tcpLink.js';

// The constructor gives the same manager each time. Most crews never need one.
const getManager = () => new BleManager();

export const createInstrumentAdapters = () => {
  const bluetooth = {
    ...createBluetoothAccess({classic, permissions}),
    ...createBleScanner({getManager, permissions}),
  };
  return {
    bluetooth,
    links: {
      classic: whenReady(bluetooth, createClassicLink(classic)),
      ble: whenReady(bluetooth, createBleLink(getManager)),
      tcp: createTcpLink(tcp, NativeModules.NetworkRouting),
    },
    openCaster: createCasterLink(tcp),
    secrets: createSecrets(keychain),
    foregroundService: createForegroundService({actions, permissions, appState: AppState}),
  };
};
