const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const SHARED_DIRECTORIES = ['app', 'assets', 'node_modules', 'src'];

const config = getDefaultConfig(__dirname);
config.watchFolders = SHARED_DIRECTORIES.map((directory) => path.join(__dirname, '..', directory));

module.exports = config;
