import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import getPort from 'get-port';
import {pathOf, requireTools} from '../../dev/prerequisites.js';
import {pointAtEmulators} from './environment.js';
import {writeEmulatorProject} from './project.js';

const PORT_NAMES = 'auth firestore websocket functions hub logging eventarc tasks'.split(' ');
const KEPT_LOG_CHARACTERS = 8000;

const findAddress = async () => {
  const address = {projectId: 'demo-tribrach', host: '127.0.0.1', ports: {}};
  for (const name of PORT_NAMES) address.ports[name] = await getPort({host: address.host});
  return address;
};

const whenReady = (cli, onOutput) =>
  new Promise((resolve, reject) => {
    let log = '';
    const fail = () => reject(new Error(`The Firebase emulators did not start:\n${log}`));
    const read = (chunk) => {
      onOutput?.(chunk);
      log = (log + chunk).slice(-KEPT_LOG_CHARACTERS);
      if (log.includes('Failed to load function definition')) fail();
      if (log.includes('All emulators ready')) resolve();
    };
    cli.stdout.on('data', read);
    cli.stderr.on('data', read);
    cli.on('exit', fail);
  });

/**
 * Starts empty Auth, Firestore and Functions emulators on free ports, hands them to `keep` (see
 * dev/lifetime.js), points this process at them, and resolves to their address.
 */
export const startEmulators = async (keep, {watch = false, onOutput} = {}) => {
  requireTools('firebase', 'java');
  const address = await findAddress();
  const {folder, bundler} = await writeEmulatorProject(address);
  const scratch = await mkdtemp(join(tmpdir(), 'tribrach-'));
  const cli = spawn(
    pathOf('firebase'),
    ['emulators:start', '--only', 'auth,firestore,functions', '--project', address.projectId],
    {
      cwd: folder,
      // In a group of its own it gets one SIGINT, ours. After two it leaves Java running.
      detached: true,
      stdio: ['ignore', 'pipe', 'pipe'],
      env: {
        ...process.env,
        XDG_CONFIG_HOME: folder,
        TMPDIR: scratch,
        METADATA_SERVER_DETECTION: 'none',
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
        FUNCTIONS_DISCOVERY_TIMEOUT: '180',
        NO_UPDATE_NOTIFIER: '1',
      },
    },
  );
  const exited = once(cli, 'exit');
  keep({
    stop: async () => {
      cli.kill('SIGINT');
      await Promise.all([exited, bundler.dispose()]);
      await Promise.all([folder, scratch].map((path) => rm(path, {recursive: true})));
    },
  });

  await whenReady(cli, onOutput);
  if (watch) await bundler.watch();
  pointAtEmulators(address);
  return address;
};
