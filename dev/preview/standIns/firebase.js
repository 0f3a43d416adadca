import {indexedDBLocalPersistence} from 'firebase/auth';
import {disableNetwork, enableNetwork} from 'firebase/firestore';
import {connectToEmulators} from '../../../test/emulators/client.js';
import {watchNetwork} from './network.js';

export const connectFirebase = ({emulators, runId}) => {
  const firebase = connectToEmulators(emulators, runId, {persistence: indexedDBLocalPersistence});
  let wasOnline = true;
  watchNetwork((online) => {
    if (online !== wasOnline) (online ? enableNetwork : disableNetwork)(firebase.db);
    wasOnline = online;
  });
  return firebase;
};
