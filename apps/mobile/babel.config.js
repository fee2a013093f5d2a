module.exports = {
  // zustand reads import.meta, which the web bundle, a classic script, cannot hold.
  presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]],
};
