import { execFileSync } from 'node:child_process'
import manifest from './package.json'

const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json']
const { android, ios } = JSON.parse(
  execFileSync(process.execPath, command, { cwd: __dirname, encoding: 'utf8' }),
)._internal.modResults

test('Android is asked only for what the app uses', () => {
  const asked = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
  expect(asked.sort()).toEqual(['CAMERA', 'INTERNET', 'MODIFY_AUDIO_SETTINGS', 'VIBRATE'])
})

test('Android keeps the gym’s data out of backups', () => {
  expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false')
})

test('iOS is asked only for what the app uses, each time with a reason', () => {
  const reasons = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'))
  const reason = expect.stringMatching(/^Gym Attendance /)
  expect(Object.fromEntries(reasons)).toEqual({
    NSCameraUsageDescription: reason,
    NSLocalNetworkUsageDescription: reason,
    NSPhotoLibraryUsageDescription: reason,
  })
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined()
})

test('op-sqlite is built with SQLCipher', () => {
  expect(manifest['op-sqlite']).toEqual({ sqlcipher: true })
})
