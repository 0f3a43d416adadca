import assert from 'node:assert/strict';
import {join} from 'node:path';
import {bundle, HERMES, run} from './tools.js';

const SETTINGS = {
  FIREBASE_API_KEY: 'none',
  FIREBASE_PROJECT_ID: 'demo-hermes',
  FIREBASE_APP_ID: 'none',
};

// The `default` profile lowers the syntax that this older Hermes cannot read.
const OPTIONS = [
  '--config',
  'test/android/metro.config.cjs',
  '--unstable-transform-profile',
  'default',
];

/** Runs onHermes/ on a real Hermes, where a global that phones lack is missing too. */
export const checkOnHermes = (folder) => {
  const output = join(folder, 'onHermes.bundle');
  bundle('test/android/onHermes/main.js', output, OPTIONS, SETTINGS);
  const printed = run(HERMES, ['-w', output]);
  const [summary] = printed.match(/^\d+ trials passed$/m) ?? [];
  assert.ok(summary, printed);
  return summary;
};
