// The release configuration, plus the `web` platform and the preview's pages.
const path = require('node:path');
const { parseArgs } = require('node:util');
const { mergeConfig } = require('@react-native/metro-config');
const tsx = require('tsx/cjs/api');
const releaseConfig = require('../metro.config');

const { createPreviewMiddleware } = tsx.require('./server/previewMiddleware.ts', __filename);

const WEB_MODULES = new Map([
  ['react-native', 'react-native-web'],
  // Metro registers images here, and react-native-web's `Image` reads only its own registry.
  [releaseConfig.transformer.assetRegistryPath, 'react-native-web/dist/cjs/modules/AssetRegistry'],
]);

function resolveRequest(context, moduleName, platform) {
  if (platform !== 'web') {
    return context.resolveRequest(context, moduleName, platform);
  }
  const webContext = {
    ...context,
    preferNativePlatform: false,
    // The `module` field breaks pdf-lib.
    mainFields: ['browser', 'main'],
    unstable_conditionNames: ['browser'],
  };
  return context.resolveRequest(webContext, WEB_MODULES.get(moduleName) ?? moduleName, platform);
}

function enhanceMiddleware(metroMiddleware) {
  const { values } = parseArgs({ options: { port: { type: 'string' } }, strict: false });
  console.info(`Browser preview: http://127.0.0.1:${values.port ?? releaseConfig.server.port}/preview\n`);
  return createPreviewMiddleware(path.dirname(__dirname), metroMiddleware);
}

module.exports = mergeConfig(releaseConfig, {
  resolver: {
    platforms: [...releaseConfig.resolver.platforms, 'web'],
    resolveRequest,
    // Playwright deletes this directory while the file watcher runs.
    blockList: [releaseConfig.resolver.blockList, /[/\\]test-results([/\\].*)?$/].flat(),
  },
  server: { enhanceMiddleware },
});
