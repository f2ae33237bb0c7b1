const { dirname, join } = require('node:path')
const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)

// tslib's default ES entry wraps its CommonJS build, which leaves echarts without `__extends` under Metro.
// Its plain ES build is named by path, since Metro warns of a subpath that a package does not export.
const tslib = join(dirname(require.resolve('tslib')), 'tslib.es6.js')
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, name === 'tslib' ? tslib : name, platform)

// A module runs when it is first used, so a member's start pays nothing for the owner's screens.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
})

module.exports = config
