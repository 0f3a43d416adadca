import {readFileSync} from 'node:fs';
import {setTimeout as nextLook} from 'node:timers/promises';
import {createContext, runInContext} from 'node:vm';
import {createNativeModules} from './nativeModules.js';
import {createViews, nameOf} from './views.js';

const PATIENCE_MS = 90_000;

const NOT_ON_HERMES = ['console', 'WebAssembly', 'Intl.PluralRules', 'Array.prototype.toSorted'];

/** What React Native's host puts in a new runtime before it loads the bundle. */
const hostGlobals = (uiManager) => ({
  RN$Bridgeless: true,
  RN$registerCallableModule: () => {},
  RN$LegacyInterop_UIManager_getConstants: () => ({}),
  __nativeComponentRegistry__hasComponent: () => true,
  HermesInternal: {hasPromise: () => true},
  nativeFabricUIManager: uiManager,
  nativeLoggingHook: (line) => /feature flag/.test(line) || console.error(line),
  nativePerformanceNow: () => performance.now(),
  setTimeout: (...args) => Number(setTimeout(...args)),
  setInterval: (...args) => Number(setInterval(...args)),
  requestAnimationFrame: (draw) => Number(setTimeout(draw, 16)),
  clearTimeout,
  clearInterval,
  cancelAnimationFrame: clearTimeout,
});

/** Runs a release bundle in Node. `rows` are AsyncStorage's, as `database/key`. */
export const startPhone = (bundlePath, rows) => {
  const device = {rows: new Map(Object.entries(rows)), awake: false, inForeground: false};
  const views = createViews();
  const globals = createContext(hostGlobals(views.uiManager));
  globals.nativeModuleProxy = createNativeModules(globals, device);
  NOT_ON_HERMES.forEach((name) => runInContext(`delete globalThis.${name}`, globals));
  runInContext(readFileSync(bundlePath, 'utf8'), globals, {filename: bundlePath});

  let rootTag = 1;
  const mount = () => globals.RN$AppRegistry.runApplication('Tribrach', {rootTag, fabric: true});
  mount();

  const until = async (what, look) => {
    for (const giveUpAt = Date.now() + PATIENCE_MS; Date.now() < giveUpAt;) {
      await nextLook(10);
      const found = look();
      if (found) return found;
    }
    const words = views.all().flatMap(({props}) => props.text ?? []);
    throw new Error(`Gave up on ${what}. The screen says: ${words.join(' | ')}`);
  };

  const find = (name, fits) =>
    until(name, () => views.all().findLast((view) => fits(view) && nameOf(view) === name));

  return {
    device,
    views,
    until,
    emit: (event, payload) => globals.__rctDeviceEventEmitter.emit(event, payload),
    see: (words) => find(words, ({type}) => type === 'RCTText'),
    input: (label) => find(label, ({type}) => type === 'AndroidTextInput'),
    tap: async (name) => {
      const control = await find(name, ({props, disabled}) => props.focusable && !disabled);
      views.send(control, 'topClick');
    },
    recreateActivity: () => {
      globals.RN$stopSurface(rootTag);
      rootTag += 10;
      mount();
    },
  };
};
