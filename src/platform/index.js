import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';
import {createDocumentAdapters} from './documents/index.js';
import {createFileAdapters} from './files/index.js';
import {connectFirebase} from './firebase.js';
import {createGuidanceAdapters} from './guidance/index.js';
import {createInstrumentAdapters} from './instruments/index.js';
import {createMapAdapters} from './map/index.js';

export const createAndroidPlatform = () => ({
  locale: Intl.DateTimeFormat().resolvedOptions().locale,
  openStorage: createAsyncStorage,
  firebase: connectFirebase(createAsyncStorage('auth')),
  watchNetwork: (onChange) =>
    NetInfo.addEventListener(({isConnected}) => onChange(isConnected !== false)),
  keepAwake: (on) => (on ? activateKeepAwake() : deactivateKeepAwake()),
  ...createFileAdapters(),
  ...createDocumentAdapters(),
  ...createInstrumentAdapters(),
  ...createMapAdapters(),
  ...createGuidanceAdapters(),
});
