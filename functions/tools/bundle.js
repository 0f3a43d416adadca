import {readFileSync} from 'node:fs';
import {fileURLToPath} from 'node:url';

const local = (path) => fileURLToPath(new URL(path, import.meta.url));

export const manifest = JSON.parse(readFileSync(local('../package.json'), 'utf8'));

/**
 * esbuild options. A deploy uploads this folder alone, so the app's own maths and formats, and
 * the libraries that they use, go into the bundle.
 */
export const bundleOptions = {
  entryPoints: [local('../src/index.js')],
  outdir: local('../build'),
  bundle: true,
  splitting: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  external: Object.keys(manifest.dependencies),
  banner: {
    js: "import {createRequire as makeRequire} from 'node:module'; const require = makeRequire(import.meta.url);",
  },
};
