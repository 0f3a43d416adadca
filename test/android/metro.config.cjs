const app = require('../../metro.config.cjs');

module.exports = {
  ...app,
  // A cache of its own, so that the checks' Firebase settings never reach a build of the app.
  cacheVersion: 'checks',
  transformer: {...app.transformer, unstable_allowRequireContext: true},
};
