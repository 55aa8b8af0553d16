// Expo's default bundler configuration, with Uniwind compiling the class names and theme in global.css.

const { getDefaultConfig } = require('expo/metro-config');
const { withUniwindConfig } = require('uniwind/metro');

module.exports = withUniwindConfig(getDefaultConfig(__dirname), {
    cssEntryFile: './global.css',
    dtsFile: './styles/uniwind.d.ts',
});
