import {mkdir, mkdtemp, symlink, writeFile} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import {fileURLToPath} from 'node:url';
import {context} from 'esbuild';
import {bundleOptions, manifest} from '../../functions/tools/bundle.js';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));

// Under a folder whose name starts with a dot, the CLI would never reload the functions.
export const BUILD = join(ROOT, 'build');

const writeJson = async (path, value) => {
  await mkdir(dirname(path), {recursive: true});
  await writeFile(path, JSON.stringify(value));
};

/**
 * Writes a Firebase project folder for one run of the emulators, so that several can run at once.
 * Resolves to the folder and the esbuild context of its functions.
 */
export const writeEmulatorProject = async ({host, ports}) => {
  await mkdir(BUILD, {recursive: true});
  const folder = await mkdtemp(join(BUILD, 'emulators-'));
  const {websocket, ...listeners} = ports;
  const emulators = Object.fromEntries(
    Object.entries(listeners).map(([name, port]) => [name, {host, port}]),
  );
  emulators.firestore.websocketPort = websocket;

  await writeJson(join(folder, 'firebase.json'), {
    firestore: {rules: 'firestore.rules'},
    functions: {source: 'functions', runtime: 'nodejs22'},
    emulators: {...emulators, ui: {enabled: false}, singleProjectMode: false},
  });
  await symlink(join(ROOT, 'firestore.rules'), join(folder, 'firestore.rules'));
  await writeJson(join(folder, 'functions/package.json'), manifest);
  // A recent message of the day keeps the CLI from fetching one.
  await writeJson(join(folder, 'configstore/firebase-tools.json'), {motd: {fetched: Date.now()}});

  const bundler = await context({
    ...bundleOptions,
    outdir: join(folder, 'functions', dirname(manifest.main)),
    // The CLI loads the bundle with a bare environment, where firebase-admin would look for
    // Google's metadata server.
    banner: {js: `process.env.METADATA_SERVER_DETECTION = 'none';${bundleOptions.banner.js}`},
  });
  await bundler.rebuild();
  return {folder, bundler};
};
