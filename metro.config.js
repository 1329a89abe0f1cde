const path = require('node:path');

const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {escapeRegExp} = require('lodash');

/** Large directories without app code, which Metro would otherwise crawl and watch. */
const UNWATCHED_DIRECTORIES = ['.cache', 'server/.venv', 'server/var'];

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    blockList: UNWATCHED_DIRECTORIES.map(
      directory => new RegExp(`^${escapeRegExp(path.join(__dirname, directory, path.sep))}`),
    ),
  },
});
