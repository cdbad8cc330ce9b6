const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const root = join(__dirname, '../..');

module.exports = withNativeWind(
  { ...getDefaultConfig(__dirname), watchFolders: [root] },
  { input: join(root, 'global.css'), configPath: join(root, 'tailwind.config.js'), disableTypeScriptGeneration: true },
);
