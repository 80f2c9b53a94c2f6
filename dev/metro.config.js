const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
// Saving a screenshot would otherwise trigger a refresh.
config.resolver.blockList = [config.resolver.blockList, /[/\\]build[/\\]screenshots/].flat();

module.exports = config;
