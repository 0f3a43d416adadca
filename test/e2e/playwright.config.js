import {defineConfig} from '@playwright/test';
import {launchOptions} from './support/browser.js';

const PATIENCE_MS = process.env.CI ? 90_000 : 25_000;

export default defineConfig({
  outputDir: '../../.cache/e2e',
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 900_000,
  expect: {timeout: PATIENCE_MS, toPass: {timeout: 2 * PATIENCE_MS}},
  use: {launchOptions, actionTimeout: PATIENCE_MS, screenshot: 'only-on-failure'},
});
