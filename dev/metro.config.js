const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const { serveTesseractAssets } = require('./cardScan/tesseractAssets');

const config = getDefaultConfig(__dirname);

// The preview is its own Expo project, and the app's source is one level up.
config.watchFolders = [path.resolve(__dirname, '..')];

config.server.enhanceMiddleware = (middleware) => (request, response, next) =>
  serveTesseractAssets(request, response, () => middleware(request, response, next));

module.exports = config;
