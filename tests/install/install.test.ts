import assert from 'node:assert/strict'
import { once } from 'node:events'
import { globSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { createServer } from 'node:net'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { after, before, describe, test } from 'node:test'
import manifest from '../../package.json' with { type: 'json' }
import { freePort } from '../../scripts/free-port.ts'
import { testGym } from '../support/gym.ts'
import { currentNode, gitUrl, hostNode, shellWith, tarball } from './installed.ts'

// Building is what takes time, so each Node installs from one source. Both then run both.
const SOURCES = [
  { name: 'a tarball', make: tarball, installer: currentNode },
  { name: 'a git URL', make: gitUrl, installer: hostNode },
]

for (const { name, make, installer } of SOURCES) {
  describe(`installed from ${name}`, () => {
    const folder = mkdtempSync(join(tmpdir(), 'gym-install-'))
    const command = join(folder, 'bin', 'gym-attendance')
    const storage = { GYM_DATA_DIR: join(folder, 'data'), GYM_KEY_FILE: join(folder, 'master.key') }
    const shell = (settings, node = hostNode) =>
      shellWith(node, folder, { HOST: '127.0.0.1', ...storage, ...settings })

    before(async () => {
      const installing = shellWith(installer, folder)
      await installing.run('npm', 'install', '--global', '--prefix', folder, await make(installing))
    })
    after(() => rmSync(folder, { recursive: true, force: true }))

    test('brings no development tools and nothing for building phone apps', () => {
      const installed = (names) => globSync(`lib/**/node_modules/${names}`, { cwd: folder })
      assert.equal(installed('pdfkit').length, 1)
      assert.deepEqual(installed('{expo,react-native,typescript,esbuild,eslint}'), [])
    })

    test('gives its version and its commands', async () => {
      assert.equal(await shell().run(command, '--version'), manifest.version)
      assert.match(await shell().run(command, '--help'), /\bserve\b/)
    })

    test('writes what a server needs to run as a service', async () => {
      await shell().run(command, 'setup', 'gym.example.com', '--root', 'machine', '--yes')
      assert.match(readFileSync(join(folder, 'machine/etc/caddy/Caddyfile'), 'utf8'), /^gym\.example\.com \{/)
    })

    test('names a bad setting in one line', async () => {
      const refusal = { code: 1, stderr: /^PORT: Must be a number from 0 to 65535\n$/ }
      await assert.rejects(shell({ PORT: 'eighty' }, currentNode).run(command, 'serve'), refusal)
    })

    test('says what to do about a port that is taken', async (t) => {
      const other = createServer().listen(0, '127.0.0.1')
      t.after(() => other.close())
      await once(other, 'listening')
      const { port } = other.address()
      const refusal = { code: 1, stderr: new RegExp(`^Port ${port} is already in use\\..* set PORT .*\n$`) }
      await assert.rejects(shell({ PORT: `${port}` }, currentNode).run(command, 'serve'), refusal)
    })

    for (const node of new Set([hostNode, currentNode])) {
      test(`serves the browser app, prints a card and stops cleanly, started by ${node}`, async (t) => {
        const port = await freePort()
        const url = `http://127.0.0.1:${port}`
        const server = shell({ PORT: `${port}`, GYM_LOG_LEVEL: 'warn' }, node).start(command, 'serve')
        t.after(() => server.kill())
        await t.waitFor(async () => assert.ok((await fetch(`${url}/health`)).ok), { timeout: 120_000 })

        const page = await (await fetch(url, { headers: { accept: 'text/html' } })).text()
        const script = await fetch(url + /<script[^>]* src="([^"]+)"/.exec(page)[1])
        assert.match(script.headers.get('content-type'), /javascript/)
        assert.ok((await script.text()).length > 0)

        const gym = await testGym({ url })
        const { id } = await gym.add('Zoë Ελένη 王')
        const cards = await gym.owner.post(`${gym.path}/bulk/cards`, { personIds: [id] })
        writeFileSync(join(folder, 'cards.pdf'), cards)
        assert.match(await shell().run('pdftotext', 'cards.pdf', '-'), /Zoë\s+Ελένη\s+王/)

        server.kill('SIGTERM')
        assert.deepEqual(await once(server, 'exit'), [0, null])
      })
    }
  })
}
