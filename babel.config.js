// Under Jest, lazy imports stand in for Metro's inline requires.
module.exports = (api) => ({
  presets: [['babel-preset-expo', api.env('test') ? { lazyImports: true } : {}]],
});
