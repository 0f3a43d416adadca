import {FIREBASE_API_KEY, FIREBASE_APP_ID, FIREBASE_PROJECT_ID} from '@env';
import {initializeApp} from 'firebase/app';
import {getReactNativePersistence, initializeAuth} from 'firebase/auth';
import {initializeFirestore} from 'firebase/firestore';
import {getFunctions} from 'firebase/functions';
import {CLOUD_REGION} from '../config/constants.js';
import {FIRESTORE_SETTINGS} from './firestoreSettings.js';

/** `{auth, db, functions}`, or `{missing}` with the names of the settings that the build lacks. */
export const connectFirebase = (authStorage) => {
  const missing = [
    !FIREBASE_API_KEY && 'FIREBASE_API_KEY',
    !FIREBASE_PROJECT_ID && 'FIREBASE_PROJECT_ID',
    !FIREBASE_APP_ID && 'FIREBASE_APP_ID',
  ].filter(Boolean);
  if (missing.length > 0) return {missing};

  const app = initializeApp({
    apiKey: FIREBASE_API_KEY,
    projectId: FIREBASE_PROJECT_ID,
    appId: FIREBASE_APP_ID,
  });
  return {
    auth: initializeAuth(app, {persistence: getReactNativePersistence(authStorage)}),
    db: initializeFirestore(app, FIRESTORE_SETTINGS),
    functions: getFunctions(app, CLOUD_REGION),
  };
};
