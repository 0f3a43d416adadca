const forbid = (message, ...group) => ({group, message});

const TOOLING = forbid('Shipped code does not know dev/ or test/.', '**/dev/**', '**/test/**');
const ADAPTERS = forbid('Adapters are handed in by the entry point.', '**/platform/**');
const FIREBASE = forbid('Only services talk to Firebase.', 'firebase', 'firebase/*');
const REACT = forbid(
  'This layer also runs without React.',
  'react',
  'react-*',
  '@react-native*/**',
  '@react-navigation/**',
);
const above = (...folders) =>
  forbid('Imports run one way: see docs/architecture.md.', ...folders.map((f) => `**/${f}/**`));

const UI = ['navigation', 'screens', 'components', 'hooks', 'context', 'css'];
const layer = (files, ...patterns) => ({
  files,
  rules: {'no-restricted-imports': ['error', {patterns: [TOOLING, ...patterns]}]},
});

const NOT_ON_HERMES = 'Hermes does not have this.';

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import'],
  env: {es2022: true},
  parserOptions: {ecmaVersion: 'latest', sourceType: 'module', ecmaFeatures: {jsx: true}},
  ignorePatterns: ['/android/', 'build/', '.cache/'],
  settings: {'import/extensions': ['.js', '.jsx'], 'import/ignore': ['node_modules']},
  rules: {
    curly: ['error', 'multi-line'],
    eqeqeq: ['error', 'always', {null: 'ignore'}],
    'import/default': 'error',
    'import/named': 'error',
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-duplicates': 'error',
    'import/no-unresolved': ['error', {ignore: ['^[^.]']}],
    'max-lines': ['error', {max: 320, skipBlankLines: true, skipComments: true}],
    // Checksums, CRCs and flag fields are this app's daily work.
    'no-bitwise': 'off',
    'no-unused-vars': ['error', {ignoreRestSiblings: true}],
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    {files: ['*.js', '*.jsx', '*.cjs'], parser: 'espree'},
    {files: ['*.cjs', '*.config.js', 'dev/**', 'test/**', 'functions/**'], env: {node: true}},
    {files: ['dev/preview/**', 'dev/bench/**', 'test/e2e/**'], env: {browser: true}},
    {files: ['test/**'], excludedFiles: ['test/e2e/**'], env: {jest: true}},
    {files: ['src/config/translations/**'], rules: {'max-lines': 'off'}},
    {
      files: ['src/**', 'App.jsx', './index.js'],
      rules: {
        'no-restricted-globals': [
          'error',
          ...['TextDecoder', 'crypto', 'structuredClone', 'Buffer'].map((name) => ({
            name,
            message: NOT_ON_HERMES,
          })),
        ],
        'no-restricted-properties': [
          'error',
          ...['toSorted', 'groupBy', 'throwIfAborted', 'fromAsync'].map((property) => ({
            property,
            message: NOT_ON_HERMES,
          })),
          {object: 'Alert', property: 'alert', message: 'Use the dialog host.'},
        ],
      },
    },
    layer(['App.jsx', 'src/**'], ADAPTERS, FIREBASE),
    layer(['src/components/**'], ADAPTERS, FIREBASE, above('navigation', 'screens', 'services')),
    layer(['src/screens/**'], ADAPTERS, FIREBASE, above('navigation', 'services')),
    layer(['src/hooks/**'], ADAPTERS, FIREBASE, above('navigation', 'screens', 'components')),
    layer(['src/platform/**'], above(...UI, 'services')),
    layer(['src/services/**'], ADAPTERS, REACT, above(...UI)),
    layer(
      ['src/formats/**', 'src/instruments/**'],
      ADAPTERS,
      REACT,
      FIREBASE,
      above(...UI, 'services'),
    ),
    layer(
      ['src/survey/**'],
      ADAPTERS,
      REACT,
      FIREBASE,
      above(...UI, 'services', 'formats', 'instruments'),
    ),
    layer(['functions/**'], ADAPTERS, REACT, above(...UI, 'services')),
  ],
};
