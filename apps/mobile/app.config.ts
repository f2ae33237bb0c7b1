import type { ExpoConfig } from 'expo/config'

const NAVY = '#14264A'
/** Stores need an identifier that the publisher owns. */
const appId = process.env.APP_ID ?? 'org.gymattendance.app'
const cameraPermission = 'Gym Attendance uses the camera to scan passes and to take members’ photos.'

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
    infoPlist: {
      NSLocalNetworkUsageDescription:
        'Gym Attendance connects to your gym’s server when it is on this network.',
    },
  },
  android: {
    package: appId,
    allowBackup: false,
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
  plugins: [
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission,
        photosPermission: 'Gym Attendance uses the photo you choose so that staff can recognise a member.',
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/icons/splash.png', imageWidth: 120, backgroundColor: NAVY }],
    './plugins/with-databases-out-of-backups',
  ],
} satisfies ExpoConfig
