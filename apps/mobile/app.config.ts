import type { ExpoConfig } from 'expo/config'

const NAVY = '#14264A'
/** Stores need an identifier that the publisher owns. */
const appId = process.env.APP_ID ?? 'org.gymattendance.app'
/** With the server's host name, its invitation links open in the app. */
const linkHost = process.env.APP_LINK_HOST
const cameraPermission = 'Gym Attendance uses the camera to scan passes and to take members’ photos.'
/** The App Store wants a reason for any code that could record, which expo-audio has. */
const microphonePermission =
  'Gym Attendance only plays sounds. It never records, and does not need the microphone.'

export default {
  name: 'Gym Attendance',
  slug: 'gym-attendance',
  version: '0.1.0',
  scheme: 'gymattendance',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
    infoPlist: {
      NSLocalNetworkUsageDescription:
        'Gym Attendance connects to your gym’s server when it is on this network.',
    },
  },
  android: {
    package: appId,
    allowBackup: false,
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: { scheme: 'https', host: linkHost, pathPrefix: '/join/' },
          },
        ]
      : undefined,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive.png',
      monochromeImage: './assets/icons/monochrome.png',
      backgroundColor: NAVY,
    },
    // Expo's template and libraries ask for these. The app uses the system's pickers and its own window's brightness.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.WRITE_SETTINGS',
    ],
  },
  web: { output: 'single' },
  // Otherwise whatever two lazy parts share is downloaded at the start.
  experiments: { chunking: { mode: 'granular' } },
  plugins: [
    ['expo-camera', { cameraPermission, microphonePermission, recordAudioAndroid: false }],
    ['expo-audio', { microphonePermission, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    [
      'expo-image-picker',
      {
        cameraPermission,
        photosPermission:
          'Gym Attendance uses the picture you choose as a member’s photo or as the gym’s logo.',
        microphonePermission,
      },
    ],
    ['expo-font', { fonts: ['@expo-google-fonts/zilla-slab/600SemiBold/ZillaSlab_600SemiBold.ttf'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/icons/splash.png', imageWidth: 120, backgroundColor: NAVY }],
    './plugins/with-databases-out-of-backups',
    './plugins/with-optional-camera',
    './plugins/with-scanner-reconnects',
  ],
} satisfies ExpoConfig
