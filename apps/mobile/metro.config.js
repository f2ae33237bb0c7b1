const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)

// tslib's default ES entry wraps its CommonJS build, which leaves echarts without `__extends` under Metro.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, name === 'tslib' ? 'tslib/tslib.es6.js' : name, platform)

// A module runs when it is first used, so a member's start pays nothing for the owner's screens.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
})

module.exports = config
