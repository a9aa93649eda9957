const { getDefaultConfig } = require("expo/metro-config");
const path = require("node:path");

const config = getDefaultConfig(__dirname);

// dev/ is a second Expo root; the app and node_modules are in its parent.
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
