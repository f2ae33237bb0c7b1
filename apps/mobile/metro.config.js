const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)

function substitute(name, importer) {
  // tslib's default ES entry wraps its CommonJS build, which leaves echarts without `__extends` under Metro.
  if (name === 'tslib') return 'tslib/tslib.es6.js'
  // zod exports its messages in every language, a seventh of what a start would load. The app uses English.
  if (name === '../locales/index.js' && /[\\/]zod[\\/]/.test(importer)) return '../locales/en.js'
  return name
}

config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, substitute(name, context.originModulePath), platform)

// A module runs when it is first used, so a member's start pays nothing for the owner's screens.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
})

module.exports = config
