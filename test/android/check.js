// npm run check:android [-- NAME…] checks what can be checked of the Android app without the SDK.
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {checkOnHermes} from './hermesRun.js';
import {checkNativeProject} from './nativeProject.js';
import {checkOnStandIns, checkReleaseBundle} from './releaseBundle.js';

const CHECKS = {
  linking: checkNativeProject,
  bundle: checkReleaseBundle,
  screens: checkOnStandIns,
  hermes: checkOnHermes,
};

const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(CHECKS);
if (!names.every((name) => Object.hasOwn(CHECKS, name))) {
  console.error(`Choose from: ${Object.keys(CHECKS).join(', ')}.`);
  process.exit(2);
}

const folder = mkdtempSync(join(tmpdir(), 'tribrach-android-'));
for (const name of names) {
  try {
    console.log(`${name}: ${CHECKS[name](folder)}`);
  } catch (error) {
    console.error(`${name} FAILED\n${error.message}`);
    process.exitCode = 1;
  }
}
rmSync(folder, {recursive: true});
