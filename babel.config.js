// Zustand and pdf.js read `import.meta`, which Metro's output cannot evaluate unless the preset transforms it.

module.exports = function configureBabel(api) {
    api.cache(true);
    return { presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]] };
};
