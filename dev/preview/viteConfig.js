import {fileURLToPath} from 'node:url';
import {transformAsync} from '@babel/core';

const local = (path) => fileURLToPath(new URL(path, import.meta.url));

// The `.web` endings are for libraries' own browser files. The app has none.
const extensions = ['.web.js', '.web.jsx', '.web.mjs', '.js', '.jsx', '.mjs', '.json'];
const moduleTypes = {'.js': 'jsx'};

/** Gives the app's gesture code the Babel step that it also gets on the phone. */
const worklets = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: {include: /\/src\/.*\.jsx?$/, exclude: /node_modules/},
      code: 'react-native-reanimated',
    },
    handler: (source, filename) =>
      transformAsync(source, {
        filename,
        configFile: false,
        parserOpts: {plugins: ['jsx']},
        plugins: ['react-native-worklets/plugin'],
        sourceMaps: true,
      }).then(({code, map}) => ({code, map})),
  },
};

export const viteConfig = ({development}) => {
  const define = {__DEV__: String(development), global: 'globalThis'};
  return {
    configFile: false,
    root: local('.'),
    cacheDir: local('../../.cache/vite'),
    logLevel: 'error',
    define,
    plugins: [worklets],
    resolve: {alias: [{find: /^react-native$/, replacement: 'react-native-web'}], extensions},
    optimizeDeps: {
      include: ['react/jsx-runtime', 'react/jsx-dev-runtime'],
      rolldownOptions: {resolve: {extensions}, moduleTypes, transform: {define}},
    },
    build: {
      minify: false,
      emptyOutDir: true,
      reportCompressedSize: false,
      rolldownOptions: {input: local('app.html'), moduleTypes},
    },
  };
};
