const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);

// The preview is its own Expo project, and the app's source is one level up.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
