import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {createDocumentStandIns} from './standIns/documents.js';
import {createFileStandIns} from './standIns/files.js';
import {connectFirebase} from './standIns/firebase.js';
import {createGuidanceStandIns} from './standIns/guidance.js';
import {createInstrumentStandIns} from './standIns/instruments.js';
import {createMapStandIns} from './standIns/map.js';
import {watchNetwork} from './standIns/network.js';

/**
 * `settings` is `{runId, emulators, bridgeUrl}`. The emulators start empty, so everything that
 * the browser keeps is named after the run, and a new run is a new phone.
 */
export const createBrowserPlatform = (settings) => ({
  locale: navigator.language,
  openStorage: (name) => createAsyncStorage(`${settings.runId}-${name}`),
  firebase: connectFirebase(settings),
  watchNetwork,
  keepAwake: (on) => document.documentElement.toggleAttribute('data-awake', on),
  ...createFileStandIns(settings),
  ...createDocumentStandIns(settings),
  ...createInstrumentStandIns(settings),
  ...createMapStandIns(settings),
  ...createGuidanceStandIns(settings),
});
