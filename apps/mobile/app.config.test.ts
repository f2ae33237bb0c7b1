import { execFileSync } from 'node:child_process'
import { existsSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import manifest from './package.json'
import { parseInvitation } from './src/state/invitation'

const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json']
const env = { ...process.env, APP_LINK_HOST: 'gym.example.com' }
const config = JSON.parse(execFileSync(process.execPath, command, { cwd: __dirname, env, encoding: 'utf8' }))
const { android, ios } = config._internal.modResults
const [application] = android.manifest.manifest.application

/** Gradle merges each library's own manifest into the app's. */
const askedByLibraries = Object.keys(manifest.dependencies)
  .flatMap((name) => ['.', '../..'].map((folder) => join(__dirname, folder, 'node_modules', name)))
  .map((folder) => join(folder, 'android/src/main/AndroidManifest.xml'))
  .filter((file) => existsSync(file))
  .flatMap((file) => [...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)])
  .map(([, name]) => name)

test('Android is asked only for what the app uses', () => {
  const listed = android.manifest.manifest['uses-permission'].map(({ $ }) => $)
  const asked = new Set([...askedByLibraries, ...listed.map((each) => each['android:name'])])
  for (const each of listed) if (each['tools:node'] === 'remove') asked.delete(each['android:name'])
  expect([...asked].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'VIBRATE',
  ])
})

test('a desk tablet without a rear camera may install the app', () => {
  expect(android.manifest.manifest['uses-feature']).toContainEqual({
    $: { 'android:name': 'android.hardware.camera', 'android:required': 'false' },
  })
})

test('Android does not restart the app when a Bluetooth scanner connects', () => {
  expect(application.activity[0].$['android:configChanges'].split('|')).toEqual(
    expect.arrayContaining(['keyboard', 'keyboardHidden', 'navigation', 'orientation']),
  )
})

test('Android keeps the gym’s data out of backups', () => {
  expect(application.$['android:allowBackup']).toBe('false')
})

test('iOS has a reason for all that the app uses, and for the microphone that the App Store asks about', () => {
  const reasons = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'))
  const reason = expect.stringMatching(/^Gym Attendance /)
  expect(Object.fromEntries(reasons)).toEqual({
    NSCameraUsageDescription: reason,
    NSLocalNetworkUsageDescription: reason,
    NSMicrophoneUsageDescription: expect.stringMatching(/^Gym Attendance .* never records/),
    NSPhotoLibraryUsageDescription: reason,
  })
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined()
})

test('op-sqlite is built with SQLCipher', () => {
  expect(manifest['op-sqlite']).toEqual({ sqlcipher: true })
})

test('both systems hand the app the invitation links that it reads', () => {
  const links = application.activity[0]['intent-filter'].flatMap(({ data = [] }) => data.map(({ $ }) => $))
  expect(links).toContainEqual({ 'android:scheme': 'gymattendance' })
  expect(links).toContainEqual({
    'android:scheme': 'https',
    'android:host': 'gym.example.com',
    'android:pathPrefix': '/join/',
  })
  expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('gymattendance')
  expect(ios.entitlements['com.apple.developer.associated-domains']).toEqual(['applinks:gym.example.com'])

  const invitation = { token: 'a-b_C', server: 'https://gym.example.com' }
  expect(parseInvitation('https://gym.example.com/join/a-b_C')).toEqual(invitation)
  expect(parseInvitation('gymattendance://join/a-b_C?server=https%3A%2F%2Fgym.example.com')).toEqual(
    invitation,
  )
})

test('the typeface of the headings is built into the iOS app', () => {
  expect(ios.infoPlist.UIAppFonts).toEqual(['ZillaSlab_600SemiBold.ttf'])
})
