const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins')

/** Many Bluetooth scanners also pose as a D-pad. Unless the app handles that change, Android restarts it as one connects. */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const { $ } = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults)
    const handled = new Set($['android:configChanges'].split('|')).add('navigation')
    $['android:configChanges'] = [...handled].join('|')
    return mod
  })
