import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import getPort from 'get-port';
import {build, createServer, mergeConfig, preview} from 'vite';
import {viteConfig} from './viteConfig.js';

const host = '127.0.0.1';

export const originOf = (port) => `http://${host}:${port}`;

/** Serves the phone frame and its panel from source, reloading on every edit. */
export const serveLive = async (port, settings) => {
  const script = {tag: 'script', children: `window.previewSettings = ${JSON.stringify(settings)}`};
  const server = await createServer(
    mergeConfig(viteConfig({development: true}), {
      plugins: [{name: 'settings', transformIndexHtml: () => [script]}],
      server: {host, port, strictPort: true},
    }),
  );
  await server.listen();
  return {stop: () => server.close()};
};

/**
 * Serves a production build of the app alone, for which the browser must set
 * `window.previewSettings`. Vite settings in `overrides` can name another page.
 */
export const serveBuilt = async (overrides = {}) => {
  const outDir = await mkdtemp(join(tmpdir(), 'tribrach-preview-'));
  const config = mergeConfig(viteConfig({development: false}), {
    ...overrides,
    build: {...overrides.build, outDir},
  });
  await build(config);
  const port = await getPort({host});
  const server = await preview({...config, preview: {host, port, strictPort: true}});
  const stop = async () => {
    await server.close();
    await rm(outDir, {recursive: true});
  };
  return {origin: originOf(port), stop};
};
