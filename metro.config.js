const { readFileSync } = require('node:fs');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Metro's cache key ignores the Babel configuration. Files from before and after a change would load two Papers.
  cacheVersion: readFileSync(require.resolve('./babel.config.js'), 'utf8'),
});
