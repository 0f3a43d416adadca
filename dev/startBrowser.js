import {chromium} from '@playwright/test';
import {launchOptions} from '../test/e2e/support/browser.js';

/** Chromium for a script. Playwright's own Ctrl-C would exit before the other servers had stopped. */
export const startBrowser = async (keep, flags = []) => {
  const args = [...launchOptions.args, ...flags];
  const browser = await chromium.launch({...launchOptions, args, handleSIGINT: false});
  keep({stop: () => browser.close()});
  return browser;
};
