import assert from 'node:assert/strict';
import {join} from 'node:path';
import {bundle, HERMES, run} from './tools.js';

// The `default` profile lowers the syntax that this older Hermes cannot read.
const OPTIONS = ['--unstable-transform-profile', 'default'];

/** Runs onHermes/ on a real Hermes, where a global that phones lack is missing too. */
export const checkOnHermes = (folder) => {
  const output = join(folder, 'onHermes.bundle');
  bundle('test/android/onHermes/main.js', output, OPTIONS);
  const printed = run(HERMES, ['-w', output]);
  const [summary] = printed.match(/^\d+ trials passed$/m) ?? [];
  assert.ok(summary, printed);
  return summary;
};
