module.exports = {
  presets: ['babel-preset-expo'],
  // Jest has no `import()`, which Metro provides in the app.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
