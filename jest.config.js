const ESM_ONLY = ['uuid', '@noble', 'flatbush', 'flatqueue', 'txml', 'get-port'];

const project = (displayName) => ({
  displayName,
  testEnvironment: 'node',
  roots: [`<rootDir>/test/${displayName}`],
  testMatch: ['**/*.test.js'],
  setupFiles: ['<rootDir>/test/unit/support/seed.js'],
  transform: {
    '\\.m?js$': [
      'babel-jest',
      {configFile: false, presets: [['@babel/preset-env', {targets: {node: 'current'}}]]},
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_ONLY.join('|')})/)`],
});

export default {
  testTimeout: 120_000,
  projects: [
    project('unit'),
    {...project('cloud'), setupFilesAfterEnv: ['<rootDir>/test/cloud/support/retryGarbled.js']},
  ],
};
