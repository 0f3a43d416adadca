import {EventEmitter, once} from 'node:events';
import {emulatorAddress} from '../../emulators/environment.js';
import {PHONE} from './browser.js';
import {errandsOf} from './errands.js';
import {gesturesOn} from './gestures.js';
import {inspectScreen} from './inspectScreen.js';

// A browser only logs a NaN in an SVG path. On Android it stops the app.
const BROKEN_SVG = /^Error: <\w+> attribute /;

/** The app in a browser context of its own, with the gestures and errands that drive it. */
export const openPhone = async (browser, {origin, sim, ...contextOptions}) => {
  const emulators = emulatorAddress();
  const context = await browser.newContext({viewport: PHONE, locale: 'en-US', ...contextOptions});
  await context.addInitScript(
    (settings) => {
      window.previewSettings = settings;
    },
    {runId: 'test', emulators, bridgeUrl: sim.bridgeUrl},
  );
  const page = await context.newPage();
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.stack));
  page.on('console', (line) => BROKEN_SVG.test(line.text()) && errors.push(line.text()));
  // Playwright starts to intercept the picker with the first listener, which a quick tap can outrun.
  page.on('filechooser', () => {});
  const receiver = new EventEmitter();
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({payload}) => payload.includes('GGA,') && receiver.emit('epoch')),
  );
  await page.goto(`${origin}/app.html`);

  const toFirebase = ({port}) => Object.values(emulators.ports).includes(Number(port));

  /** Cuts Firebase off without telling the app, as a dead Wi-Fi does. */
  const setUnreachable = (cut) =>
    cut ? context.route(toFirebase, (route) => route.abort()) : context.unroute(toFirebase);

  const phone = {
    page,
    errors,
    ...gesturesOn(page),
    setUnreachable,
    restart: () => page.reload(),
    inspect: (name) => inspectScreen(page, name),
    nextEpochs: async (count) => {
      // A round trip lets the frames that were already on their way go by.
      await page.evaluate(() => {});
      for (let heard = 0; heard < count; heard += 1) await once(receiver, 'epoch');
    },
    setAirplaneMode: async (on) => {
      await setUnreachable(on);
      await page.evaluate((offline) => window.setOffline(offline), on);
    },
  };
  return Object.assign(phone, errandsOf(phone, sim));
};
