import assert from 'node:assert/strict'
import { mkdirSync, mkdtempDisposableSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { test } from 'node:test'
import { isInstallDue } from '../bin/dependencies.js'
import { isNewEnough } from '../bin/launcher.js'

function isDue(wanted, installed?) {
  using folder = mkdtempDisposableSync(join(tmpdir(), 'gym-launcher-'))
  const write = (file, packages) => writeFileSync(join(folder.path, file), JSON.stringify({ packages }))
  write('package-lock.json', { '': { version: '1.0.0' }, ...wanted })
  mkdirSync(join(folder.path, 'node_modules'))
  if (installed) write('node_modules/.package-lock.json', installed)
  return isInstallDue(folder.path)
}

const koa = { 'node_modules/koa': { version: '3.3.1' } }

test('dependencies are installed when they are missing or at another version', () => {
  assert.equal(isDue(koa), true)
  assert.equal(isDue(koa, {}), true)
  assert.equal(isDue(koa, { 'node_modules/koa': { version: '3.3.0' } }), true)
})

test("a matching install is left alone, though it lacks another platform's optional packages", () => {
  assert.equal(isDue({ ...koa, 'node_modules/fsevents': { version: '2.3.3', optional: true } }, koa), false)
})

test("the host's Node is used from 24.7 on", () => {
  assert.deepEqual(['20.20.2', '24.6.0', '24.7.0', '24.16.0', '26.0.0'].filter(isNewEnough), [
    '24.7.0',
    '24.16.0',
    '26.0.0',
  ])
})
