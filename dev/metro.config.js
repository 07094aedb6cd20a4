const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
// Saving a screenshot is not an edit.
config.resolver.blockList = [...config.resolver.blockList, /screenshots[\\/].*\.png$/];

module.exports = config;
