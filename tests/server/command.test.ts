import assert from 'node:assert/strict'
import { existsSync } from 'node:fs'
import { join } from 'node:path'
import { test } from 'node:test'
import { readSettings } from '@gym/server/settings'
import { tempFolder } from '../support/cleanup.ts'
import { runCommand } from '../support/server-process.ts'
import { freshEnvironment, testServer } from '../support/server.ts'

test('a server that cannot start says which setting to change, without a stack trace', async (t) => {
  const { port } = new URL((await testServer(t)).url)
  for (const [settings, message] of [
    [{ PORT: port }, /already in use.*PORT/],
    [{ PORT: 'eighty', GYM_SIGN_UP: 'closed' }, /^PORT: .*\nGYM_SIGN_UP: /],
    [{ GYM_KEY_FILE: tempFolder(t) }, /^GYM_KEY_FILE: /],
    [{ GYM_DATA_DIR: import.meta.filename }, /^Could not start: .*command\.test/],
  ]) {
    const { status, stderr } = await runCommand(t, ['serve'], await freshEnvironment(t, settings))
    assert.match(stderr, message)
    assert.deepEqual([status, stderr.includes('    at ')], [1, false])
  }
})

test('a command that is pointed at the wrong folder says so, and starts no database there', async (t) => {
  const { GYM_KEY_FILE } = (await testServer(t)).environment
  const GYM_DATA_DIR = join(tempFolder(t), 'mistyped')
  const command = await runCommand(t, ['reset-password', 'mia@example.com'], { GYM_KEY_FILE, GYM_DATA_DIR })
  assert.match(command.stderr, /no data in .*mistyped/)
  assert.deepEqual([command.status, existsSync(GYM_DATA_DIR)], [1, false])
})

test('links, which hold tokens, go to an address with HTTPS and no path', () => {
  const read = (GYM_PUBLIC_URL) => readSettings({ GYM_PUBLIC_URL }).GYM_PUBLIC_URL
  for (const url of ['http://gym.example', 'gym.example', 'https://club.example/gym']) {
    assert.throws(() => read(url), /GYM_PUBLIC_URL: Must/)
  }
  assert.deepEqual(['https://gym.example/', 'http://localhost:4280'].map(read), [
    'https://gym.example',
    'http://localhost:4280',
  ])
})
