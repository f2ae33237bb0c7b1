const hardware = {
  '@op-engineering/op-sqlite': 'sqlite',
  '@react-native-community/netinfo': 'network',
  'expo-audio': 'speaker',
  'expo-brightness': 'display',
  'expo-camera': 'camera',
  'expo-document-picker': 'sheets',
  'expo-file-system': 'disk',
  'expo-haptics': 'motor',
  'expo-keep-awake': 'display',
  'expo-key-event': 'keyboard',
  'expo-secure-store': 'keychain',
  'expo-sharing': 'sheets',
}

// These ship untranspiled or as ES modules only.
const transformed = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@sentry',
  '@shopify',
  '@wuba',
  '@noble',
  'lucide',
  'echarts',
  'zrender',
  'uuid',
]

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testEnvironment: '<rootDir>/test/environment.js',
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  modulePathIgnorePatterns: ['<rootDir>/dist'],
  // The native projects' settings cover both systems in one test.
  testPathIgnorePatterns: ['/node_modules/', ...(platform === 'ios' ? [] : ['app.config.test'])],
  moduleNameMapper: Object.fromEntries(
    Object.entries(hardware).map(([library, fake]) => [`^${library}$`, `<rootDir>/test/hardware/${fake}`]),
  ),
  transform: { '\\.mjs$': 'babel-jest', '\\.wav$': '<rootDir>/test/sound-name.js' },
  transformIgnorePatterns: [
    `/node_modules/(?!${transformed.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
})

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000 }
