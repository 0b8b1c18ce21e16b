// NativeWind evaluates the parent's app.config.ts, whose release variant needs an API address.
process.env.APP_VARIANT = 'development';

const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const appConfig = require('../metro.config');

const rootDirectory = path.dirname(__dirname);
const config = getDefaultConfig(__dirname);

config.watchFolders = [rootDirectory];
config.resolver.blockList = appConfig.resolver.blockList;

module.exports = withNativeWind(config, {
  input: path.join(rootDirectory, 'global.css'),
  configPath: path.join(rootDirectory, 'tailwind.config.js'),
  disableTypeScriptGeneration: true,
});
