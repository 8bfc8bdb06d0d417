const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The default cache is shared by every checkout on the computer, and holds paths that belong to one of them.
const cache = path.join(__dirname, 'node_modules', '.cache', 'metro');
config.cacheStores = ({ FileStore }) => [new FileStore({ root: cache })];

module.exports = config;
