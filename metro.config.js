// Expo's default bundler configuration, with Uniwind compiling the class names and theme in global.css.

const { getDefaultConfig } = require('expo/metro-config');
const { withUniwindConfig } = require('uniwind/metro');

const config = getDefaultConfig(__dirname);
// A production transform inlines this value, but Metro leaves it out of the cache key.
config.cacheVersion = process.env.EXPO_PUBLIC_API_URL ?? '';
// On a machine with two cores, Metro's default is one worker.
config.maxWorkers = Math.max(2, config.maxWorkers);
config.transformer.assetPlugins = [require.resolve('./scripts/omitUnusedFonts')];

module.exports = withUniwindConfig(config, {
    cssEntryFile: './global.css',
    dtsFile: './styles/uniwind.d.ts',
});
