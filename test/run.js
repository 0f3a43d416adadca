// npm test                        every suite
// npm test -- SUITE [ARGUMENT…]   one of unit, cloud and e2e; the arguments go to its runner
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createRequire} from 'node:module';
import {runWithServers} from '../dev/lifetime.js';
import {pathOf, READERS, requireTools} from '../dev/prerequisites.js';
import {serveBuilt} from '../dev/preview/serve.js';
import {joinStanding} from './emulators/standing.js';
import {startEmulators} from './emulators/start.js';

const {resolve} = createRequire(import.meta.url);
const JEST = resolve('jest/bin/jest');

const canReadBack = READERS.every(pathOf);
const jestFilter = canReadBack ? [] : ['--testNamePattern=^(?!.*@readback)'];
const playwrightFilter = canReadBack ? [] : ['--grep-invert=@readback'];

const SUITES = {
  unit: {command: (args) => [JEST, ...jestFilter, ...args, '--selectProjects', 'unit']},
  cloud: {
    emulators: true,
    command: (args) => [
      JEST,
      ...jestFilter,
      ...args,
      '--maxWorkers=2',
      '--selectProjects',
      'cloud',
    ],
  },
  e2e: {
    emulators: true,
    browser: true,
    command: (args) => [
      resolve('@playwright/test/cli'),
      'test',
      '-c',
      'test/e2e',
      ...playwrightFilter,
      ...args,
    ],
  },
};

const [only, ...args] = process.argv.slice(2);
if (only && !SUITES[only]) {
  console.error(`There is no suite "${only}". Choose from: ${Object.keys(SUITES).join(', ')}.`);
  process.exit(2);
}
const suites = only ? [SUITES[only]] : Object.values(SUITES);
if (suites.some(({browser}) => browser)) requireTools('firebase', 'java', 'chromium');
if (process.env.CI) requireTools(...READERS);
if (!canReadBack) {
  console.log('Without ezdxf, GDAL and Poppler, tests marked @readback are skipped.');
}

await runWithServers(async (keep) => {
  if (suites.some(({emulators}) => emulators) && !(await joinStanding())) {
    await startEmulators(keep);
  }
  for (const {browser, command} of suites) {
    if (browser) process.env.TRIBRACH_ORIGIN = keep(await serveBuilt()).origin;
    const runner = spawn(process.execPath, command(args), {stdio: 'inherit'});
    keep({stop: () => runner.kill('SIGINT')});
    const [code] = await once(runner, 'exit');
    if (code !== 0) return 1;
  }
  return 0;
});
