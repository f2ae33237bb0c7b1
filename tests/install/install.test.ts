import assert from 'node:assert/strict'
import { execFile, spawn } from 'node:child_process'
import { once } from 'node:events'
import { globSync, mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { delimiter, dirname, join } from 'node:path'
import { after, before, describe, test } from 'node:test'
import { promisify } from 'node:util'
import manifest from '../../package.json' with { type: 'json' }
import { freePort } from '../../scripts/free-port.ts'
import { root } from '../../scripts/workspace.ts'

// A user's shell: the Node that ran npm, however old, and nothing of this checkout.
const hostNode = process.env.npm_node_execpath ?? process.execPath
const shell = {
  ...Object.fromEntries(
    Object.entries(process.env).filter(
      ([name]) => !/^(npm_|GYM_|NODE_TEST_|INIT_CWD|DATABASE_URL)/.test(name),
    ),
  ),
  PATH: [
    dirname(hostNode),
    ...process.env.PATH.split(delimiter).filter((path) => !path.startsWith(root)),
  ].join(delimiter),
  SENTRYCLI_SKIP_DOWNLOAD: '1',
}
const run = async (cwd, program, ...args) =>
  (await promisify(execFile)(program, args, { cwd, env: shell })).stdout.trim()

const pack = async (folder) =>
  join(folder, await run(root, 'npm', 'pack', '--silent', '--pack-destination', folder))

describe('installed from a tarball', () => {
  const folder = mkdtempSync(join(tmpdir(), 'gym-install-'))
  const command = join(folder, 'bin', 'gym-attendance')
  before(async () => run(folder, 'npm', 'install', '--global', '--prefix', folder, await pack(folder)))
  after(() => rmSync(folder, { recursive: true, force: true }))

  test('brings no development tools and nothing for building phone apps', () => {
    const installed = (names) => globSync(`lib/**/node_modules/${names}`, { cwd: folder })
    assert.equal(installed('pdfkit').length, 1)
    assert.deepEqual(installed('{expo,react-native,typescript,esbuild,eslint}'), [])
  })

  test('gives its version and its commands', async () => {
    assert.equal(await run(folder, command, '--version'), manifest.version)
    assert.match(await run(folder, command, '--help'), /\bserve\b/)
  })

  test('serves the API and the browser app, and stops cleanly when told to', async (t) => {
    const port = await freePort()
    const settings = {
      PORT: `${port}`,
      HOST: '127.0.0.1',
      GYM_DATA_DIR: join(folder, 'data'),
      GYM_KEY_FILE: join(folder, 'master.key'),
    }
    const server = spawn(command, ['serve'], {
      cwd: folder,
      env: { ...shell, ...settings },
      stdio: ['ignore', 'ignore', 'inherit'],
    })
    t.after(() => server.kill())
    const get = (path, accept = '*/*') => fetch(`http://127.0.0.1:${port}${path}`, { headers: { accept } })
    await t.waitFor(async () => assert.equal((await get('/health')).status, 200), { timeout: 120_000 })

    const page = await (await get('/', 'text/html')).text()
    const script = await get(/<script[^>]* src="([^"]+)"/.exec(page)[1])
    assert.match(script.headers.get('content-type'), /javascript/)
    assert.ok((await script.text()).length > 0)

    server.kill('SIGTERM')
    assert.deepEqual(await once(server, 'exit'), [0, null])
  })
})
