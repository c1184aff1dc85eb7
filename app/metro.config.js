const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const root = path.resolve(__dirname, '..');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The app imports core's source, and npm's workspaces put packages in the root.
  watchFolders: [path.join(root, 'core'), path.join(root, 'node_modules')],
  // Babel writes these into the code, and Metro's cache would not notice a change by itself.
  cacheVersion: JSON.stringify([
    process.env.MAREA_SERVER_URL,
    require('./tsconfig.json').compilerOptions.paths,
  ]),
});
