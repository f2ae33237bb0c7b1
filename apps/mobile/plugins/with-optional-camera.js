const { withAndroidManifest } = require('expo/config-plugins')

const FEATURES = ['android.hardware.camera', 'android.hardware.camera.autofocus']

/** Google Play reads the camera permission as a need for a rear camera, and would hide the app from desk tablets without one. */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults
    const others = (manifest['uses-feature'] ?? []).filter(({ $ }) => !FEATURES.includes($['android:name']))
    const optional = FEATURES.map((name) => ({ $: { 'android:name': name, 'android:required': 'false' } }))
    manifest['uses-feature'] = [...others, ...optional]
    return mod
  })
