module.exports = {
  presets: ['babel-preset-expo'],
  // Jest runs CommonJS only.
  env: { test: { plugins: ['dynamic-import-node'] } },
};
