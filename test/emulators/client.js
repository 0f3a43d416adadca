import {initializeApp} from 'firebase/app';
import {connectAuthEmulator, initializeAuth} from 'firebase/auth';
import {connectFirestoreEmulator, initializeFirestore} from 'firebase/firestore';
import {connectFunctionsEmulator, getFunctions} from 'firebase/functions';
import {CLOUD_REGION} from '../../src/config/constants.js';
import {FIRESTORE_SETTINGS} from '../../src/platform/firestoreSettings.js';

/** A `platform.firebase` on the emulators. Each `appName` is a device of its own. */
export const connectToEmulators = ({projectId, host, ports}, appName, authOptions) => {
  const app = initializeApp({projectId, apiKey: 'emulator'}, appName);
  const auth = initializeAuth(app, authOptions);
  const db = initializeFirestore(app, FIRESTORE_SETTINGS);
  const functions = getFunctions(app, CLOUD_REGION);
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, {disableWarnings: true});
  connectFirestoreEmulator(db, host, ports.firestore);
  connectFunctionsEmulator(functions, host, ports.functions);
  return {auth, db, functions};
};
