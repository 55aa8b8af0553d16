// A Metro asset plugin that leaves the Material Symbols fonts out of the Android app. Expo Router imports them for its
// native tabs, which Kenwell does not use.

module.exports = function omitUnusedFonts(asset) {
    return asset.name.startsWith('MaterialSymbols_') ? { ...asset, files: [], scales: [] } : asset;
};
