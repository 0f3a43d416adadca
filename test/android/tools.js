import {execFileSync} from 'node:child_process';
import {createRequire} from 'node:module';
import {dirname, join} from 'node:path';
import {fileURLToPath} from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

const {resolve} = createRequire(import.meta.url);
const inPackage = (name, ...path) => join(dirname(resolve(`${name}/package.json`)), ...path);

const BINARIES = {linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin'}[process.platform];

/** The compiler that the release build uses. */
export const HERMESC = inPackage('hermes-compiler', 'hermesc', BINARIES, 'hermesc');
/** The newest Hermes that npm has as a program. It is older than the phone's. */
export const HERMES = inPackage('hermes-engine-cli', BINARIES, 'hermes');

const HANG_MS = 20 * 60_000;

/** Gives what the program printed, or throws it. */
export const run = (program, args, env = {}) => {
  try {
    const options = {
      cwd: ROOT,
      encoding: 'utf8',
      stdio: 'pipe',
      maxBuffer: 2 ** 26,
      timeout: HANG_MS,
    };
    return execFileSync(program, args, {...options, env: {...process.env, ...env}});
  } catch (error) {
    throw new Error(error.stderr || error.message);
  }
};

export const reactNative = (args, env) =>
  run(process.execPath, [inPackage('react-native', 'cli.js'), ...args], env);

const SETTINGS = {
  FIREBASE_API_KEY: 'none',
  FIREBASE_PROJECT_ID: 'demo-hermes',
  FIREBASE_APP_ID: 'none',
};

/** A release bundle for Android. `options` are further arguments to `react-native bundle`. */
export const bundle = (entry, output, options) => {
  const files = ['--entry-file', entry, '--bundle-output', output];
  reactNative(
    [
      'bundle',
      '--platform',
      'android',
      '--dev',
      'false',
      '--minify',
      'false',
      '--config',
      'test/android/metro.config.cjs',
      ...files,
      ...options,
    ],
    SETTINGS,
  );
};
