const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Every checkout on a machine shares Metro's cache, and Expo compiles the Android map's absolute path into it.
config.cacheVersion = __dirname;

module.exports = config;
