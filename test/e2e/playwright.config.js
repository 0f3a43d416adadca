import {defineConfig} from '@playwright/test';
import {launchOptions} from './support/browser.js';

export default defineConfig({
  outputDir: '../../.cache/e2e',
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 300_000,
  expect: {timeout: 40_000},
  use: {launchOptions, actionTimeout: 40_000, screenshot: 'only-on-failure'},
});
