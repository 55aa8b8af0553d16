// Expo's Babel preset, with two adjustments for the browser build.

module.exports = function configureBabel(api) {
    const isWeb = api.caller((caller) => caller?.platform === 'web');
    return {
        presets: [
            [
                'babel-preset-expo',
                {
                    // Zustand and pdf.js read `import.meta`, which Metro's output cannot evaluate.
                    unstable_transformImportMeta: true,
                    // The preset passes no options to the worklets plugin, so it is added below instead.
                    worklets: false,
                    reanimated: false,
                },
            ],
        ],
        // A browser runs worklets as plain functions, and needs no copy of their source text.
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: isWeb, substituteWebPlatformChecks: isWeb }]],
    };
};
