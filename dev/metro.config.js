const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const repositoryRoot = path.resolve(__dirname, '..');
const config = getDefaultConfig(__dirname);

config.watchFolders = [repositoryRoot];
// Cargo's output is large and changes during a build.
config.resolver.blockList = [config.resolver.blockList, /[\\/]server[\\/]target[\\/]/].flat();

module.exports = config;
