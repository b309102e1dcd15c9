const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The preview is an Expo project of its own, so the app's directories are outside its root.
config.watchFolders = ['src', 'assets', 'node_modules'].map((directory) =>
  path.join(__dirname, '..', directory),
);

module.exports = config;
