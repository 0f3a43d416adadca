/* global print */

// Gives this Hermes what a phone's has and no more, so that whatever is missing there is missing
// here. Nothing in it reaches a network.
import {Buffer} from 'buffer';

const supply = (target, members) => {
  for (const [name, value] of Object.entries(members)) {
    if (!(name in target)) {
      Object.defineProperty(target, name, {value, writable: true, configurable: true});
    }
  }
};

// What Hermes has gained since 0.12.
function at(index) {
  return this[index < 0 ? this.length + index : index];
}
[Array, String, Object.getPrototypeOf(Uint8Array)].forEach(({prototype}) =>
  supply(prototype, {at}),
);
supply(globalThis, {
  atob: (text) => Buffer.from(text, 'base64').toString('latin1'),
  btoa: (text) => Buffer.from(text, 'latin1').toString('base64'),
  TextEncoder: class {
    encode = (text) => new Uint8Array(Buffer.from(text));
  },
});

// On Android, Hermes has this much of Intl, and no PluralRules.
supply(globalThis, {
  Intl: {
    getCanonicalLocales: (locales) => [].concat(locales),
    NumberFormat: class {
      format = String;
      resolvedOptions = () => ({minimumFractionDigits: 0, maximumFractionDigits: 3});
    },
  },
});

/** The trials set `answer(url)` for `fetch`, and `onRequest(url)` for XMLHttpRequest. */
export const network = {answer: null, onRequest: null};

// This Hermes runs every timer at once, so one that a phone would run much later is left out.
const runSoon = globalThis.setTimeout;
globalThis.setTimeout = (task, ms = 0) => (ms < 100 ? runSoon(task, 0) : 0);

// What React Native adds.
supply(globalThis, {
  window: globalThis,
  self: globalThis,
  navigator: {product: 'ReactNative'},
  performance: {now: Date.now},
  setInterval: () => 0,
  clearInterval: () => {},
  queueMicrotask: (task) => Promise.resolve().then(task),
  Headers: Map,
  Response: Object,
  fetch: async (url) => ({ok: true, status: 200, json: async () => network.answer(url)}),
  XMLHttpRequest: class {
    open = (method, url) => (this.url = url);
    setRequestHeader = () => {};
    abort = () => {};
    send = () => network.onRequest(this.url);
  },
});
globalThis.console = {log: print, info: print, warn: print, error: print, debug: print};
