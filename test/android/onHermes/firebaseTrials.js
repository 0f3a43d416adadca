import {getIdTokenResult, signInWithEmailAndPassword} from 'firebase/auth';
import {Bytes, doc, getDocFromCache, setDoc} from 'firebase/firestore';
import {httpsCallable} from 'firebase/functions';
import {connectFirebase} from '../../../src/platform/firebase.js';
import {expectSame} from './expect.js';
import {network} from './globals.js';

const saved = new Map();
const storage = {
  getItem: async (key) => saved.get(key) ?? null,
  setItem: async (key, value) => saved.set(key, value),
  removeItem: async (key) => saved.delete(key),
};

const claims = {sub: 'crew-a', certified: true, iat: 1, auth_time: 1, exp: 2 ** 32};
const idToken = `e30.${btoa(JSON.stringify(claims))}.`;

const ANSWERS = {
  signInWithPassword: {localId: 'crew-a', idToken, refreshToken: 'none', expiresIn: '3600'},
  lookup: {users: [{localId: 'crew-a', email: 'crew-a@example.test'}]},
  createProject: {result: {name: '현장'}},
};
network.answer = (url) => ANSWERS[Object.keys(ANSWERS).find((name) => url.includes(name))];

const {auth, db, functions} = connectFirebase(storage);

export const FIREBASE_TRIALS = {
  'Auth signs in and keeps the session': async () => {
    const {user} = await signInWithEmailAndPassword(auth, 'crew-a@example.test', 'none');
    expectSame((await getIdTokenResult(user)).claims.certified, true);
    expectSame(
      [...saved.keys()].some((key) => key.includes('authUser')),
      true,
    );
  },

  'Firestore takes a write and starts to send it': async () => {
    const request = new Promise((resolve) => (network.onRequest = resolve));
    const point = doc(db, 'points/one');
    setDoc(point, {name: '기준점', bytes: Bytes.fromUint8Array(Uint8Array.of(0, 255))});
    const {name, bytes} = (await getDocFromCache(point)).data();
    expectSame([name, [...bytes.toUint8Array()]], ['기준점', [0, 255]]);
    expectSame((await request).includes('Firestore/Write/channel'), true);
  },

  'a function is called': async () => {
    expectSame((await httpsCallable(functions, 'createProject')({})).data, {name: '현장'});
  },
};
