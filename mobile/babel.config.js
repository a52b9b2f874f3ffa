module.exports = (api) => ({
  // zustand's web build reads import.meta, which a plain script may not.
  presets: [["babel-preset-expo", { unstable_transformImportMeta: true }]],
  // Metro has require.context; Jest needs it supplied.
  plugins: api.env("test") ? ["require-context-hook"] : [],
});
