// Bundling reads no Swift or Kotlin, so only these notice a native module that would not compile.
import assert from 'node:assert/strict'
import { execFile } from 'node:child_process'
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { test } from 'node:test'
import { promisify } from 'node:util'
import { tempFolder } from '../tests/support/cleanup.ts'
import { tool } from './steps.ts'
import { mobile, root } from './workspace.ts'

const ranges = JSON.parse(readFileSync(tool('expo/bundledNativeModules.json'), 'utf8'))
const jsonFrom = async (program, args, cwd) =>
  JSON.parse((await promisify(execFile)(program, args, { cwd })).stdout)

/** `expo install --check` would pass over the modules that other modules bring. */
async function outOfRange(project) {
  const selectors = Object.entries(ranges).map(([name, range]) => `[name="${name}"]:not(:semver(${range}))`)
  return (await jsonFrom('npm', ['query', selectors.join()], project)).map(({ pkgid }) => pkgid)
}

/** The command exits with 0 whatever it finds. */
async function duplicated(app) {
  const command = [tool('expo/bin/autolinking'), 'verify', '--json']
  return (await jsonFrom(process.execPath, command, app)).duplicates.map(({ name }) => name)
}

test('every installed native module is in the range that Expo names', async () => {
  assert.deepEqual(await outOfRange(root), [])
})

test('no native module is installed twice', async () => {
  assert.deepEqual(await duplicated(mobile), [])
})

test('a second copy of a module, from another Expo, fails both checks', async (t) => {
  const app = tempFolder(t)
  const install = (folder, name, version, dependencies) => {
    mkdirSync(join(app, folder), { recursive: true })
    writeFileSync(join(app, folder, 'package.json'), JSON.stringify({ name, version, dependencies }))
    writeFileSync(join(app, folder, 'expo-module.config.json'), '{"platforms": ["apple", "android"]}')
  }
  const named = (name) => ranges[name].replace(/^[~^]/, '')
  install('.', 'app', '1.0.0', { 'expo-asset': '*', 'expo-audio': '*' })
  install('node_modules/expo-asset', 'expo-asset', named('expo-asset'))
  install('node_modules/expo-audio', 'expo-audio', named('expo-audio'), { 'expo-asset': '*' })
  install('node_modules/expo-audio/node_modules/expo-asset', 'expo-asset', '999.0.0')
  assert.deepEqual(await outOfRange(app), ['expo-asset@999.0.0'])
  assert.deepEqual(await duplicated(app), ['expo-asset'])
})
