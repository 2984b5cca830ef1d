const { execSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const projectRoot = path.dirname(__dirname);

// Metro reserves /assets/ for its own asset requests.
const ASSET_URL_PATTERN = /^\/files\/((?:fonts|sounds|images)\/[\w-]+\.(\w+))$/;
const CONTENT_TYPES = {
  ttf: 'font/ttf',
  wav: 'audio/wav',
  svg: 'image/svg+xml',
};

const addPreviewRoutes = middleware => (request, response, next) => {
  const [, assetPath, extension] = ASSET_URL_PATTERN.exec(request.url) ?? [];
  if (request.url === '/tailwind.css') {
    response.setHeader('Content-Type', 'text/css');
    response.end(execSync('npx tailwindcss -i global.css', { stdio: 'pipe' }));
  } else if (extension in CONTENT_TYPES) {
    response.setHeader('Content-Type', CONTENT_TYPES[extension]);
    response.end(fs.readFileSync(path.join(projectRoot, 'assets', assetPath)));
  } else {
    middleware(request, response, next);
  }
};

module.exports = mergeConfig(getDefaultConfig(projectRoot), {
  server: { enhanceMiddleware: addPreviewRoutes },
  transformerPath: require.resolve('./metroTransformer'),
  transformer: {
    assetRegistryPath: 'react-native-web/dist/cjs/modules/AssetRegistry',
  },
  resolver: {
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
});
