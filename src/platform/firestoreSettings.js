import {memoryEagerGarbageCollector, memoryLocalCache} from 'firebase/firestore';

export const FIRESTORE_SETTINGS = {
  // React Native's fetch cannot stream a response.
  experimentalForceLongPolling: true,
  // The device store is the cache. By default, Firestore would keep a second copy of each record
  // that it has moved, and search them all for every query.
  localCache: memoryLocalCache({garbageCollector: memoryEagerGarbageCollector()}),
};
