import assert from 'node:assert/strict';
import {existsSync, readFileSync, statSync} from 'node:fs';
import {join, relative, sep} from 'node:path';
import {formatBytes} from '../../src/utils/format.js';
import {bundle, HERMESC, ROOT, run} from './tools.js';

const NOT_SHIPPED = /^(dev|test|functions|node_modules\/(react-native-web|react-dom|ws))\//;

const releaseBundle = (folder) => {
  const output = join(folder, 'index.android.bundle');
  if (!existsSync(output)) bundle('index.js', output, ['--sourcemap-output', `${output}.map`]);
  return output;
};

/** Looks at what went into the bundle, and compiles it. */
export const checkReleaseBundle = (folder) => {
  const output = releaseBundle(folder);
  const {sources} = JSON.parse(readFileSync(`${output}.map`, 'utf8'));
  const files = sources.map((source) => relative(ROOT, source).replaceAll(sep, '/'));
  assert.ok(files.includes('src/platform/index.js'), 'The bundle lacks the Android adapters');
  assert.deepEqual(
    files.filter((file) => NOT_SHIPPED.test(file)),
    [],
  );

  run(HERMESC, ['-emit-binary', '-O', '-w', '-out', `${output}.hbc`, output]);
  return `${files.length} modules, ${formatBytes(statSync(`${output}.hbc`).size)} of bytecode`;
};

/** Runs the bundle in Node, with stand-ins for all that is native. */
export const checkOnStandIns = (folder) =>
  run(process.execPath, ['test/android/onStandIns/main.js', releaseBundle(folder)]).trim();
