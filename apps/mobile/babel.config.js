module.exports = {
  presets: ['babel-preset-expo'],
  // Jest has no import() of its own, and the screens are loaded with it.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
}
