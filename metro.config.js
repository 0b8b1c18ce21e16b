const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// Cargo's build directory holds tens of thousands of files that Metro would crawl and watch.
config.resolver.blockList = [config.resolver.blockList, /\/server\/target(\/|$)/].flat();

module.exports = withNativeWind(config, {
  input: path.join(__dirname, 'global.css'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
