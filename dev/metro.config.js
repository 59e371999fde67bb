const path = require('node:path');

const config = require('expo/metro-config').getDefaultConfig(__dirname);

// The app's source is outside this project root. Without this, edits to it are not picked up.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
