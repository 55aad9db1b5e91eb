const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const EXCLUDED_DIRECTORIES = ['server', '.data', 'screenshots'];

function buildDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[^\w/]/g, '\\$&')}`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {blockList: EXCLUDED_DIRECTORIES.map(buildDirectoryPattern)},
});
