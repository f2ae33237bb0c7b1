import assert from 'node:assert/strict'
import { spawnSync } from 'node:child_process'
import { cpSync, readFileSync, statSync } from 'node:fs'
import { Agent } from 'node:https'
import { join } from 'node:path'
import { test } from 'node:test'
import { checkAddress } from '@gym/server/cli/setup/check-address'
import { run } from '@gym/server/cli/setup/machine'
import { freePort } from '../../scripts/free-port.ts'
import { PASSWORD } from '../support/api.ts'
import { rawRequest } from '../support/raw-request.ts'
import { runCommand } from '../support/server-process.ts'
import { scratchMachine, scratchRoot, toLoopback } from './scratch-machine.ts'

const HOST = 'gym.example.com'
const SETTINGS = '/etc/gym-attendance.env'
const CADDYFILE = '/etc/caddy/Caddyfile'
const UNIT = '/etc/systemd/system/gym-attendance.service'
const GYMCTL = '/usr/local/sbin/gymctl'

const sample = (name) => readFileSync(join(import.meta.dirname, 'by-hand', name), 'utf8')
/** What the docs of 0.1.0 had a host type. */
const BY_HAND = {
  [SETTINGS]: sample('gym-attendance.settings'),
  [CADDYFILE]: sample('Caddyfile'),
  [UNIT]: sample('gym-attendance.service'),
  [GYMCTL]: sample('gymctl'),
}

const setup = (t, { root }, ...args) => runCommand(t, ['setup', '--root', root, ...args], { HOME: root })
const settingsOnFreePort = async () => `${BY_HAND[SETTINGS]}PORT='${await freePort()}'\n`

test('setup shows every line and command, and writes nothing until it is told to', async (t) => {
  const scratch = scratchRoot(t)
  const [tried, unasked] = [await setup(t, scratch, HOST, '--dry-run'), await setup(t, scratch, HOST)]
  assert.deepEqual([tried.status, unasked.status, scratch.contents()], [0, 1, {}])
  assert.match(unasked.stderr, /--yes/)

  assert.equal((await setup(t, scratch, 'Gym.Example.com', '--yes')).status, 0)
  const written = scratch.contents()
  assert.deepEqual(written, { ...BY_HAND, [CADDYFILE]: BY_HAND[CADDYFILE].replace('127', 'http://127') })
  for (const line of [...Object.entries(written).flat().join('\n').split('\n'), 'useradd', 'systemctl']) {
    assert.ok(tried.stdout.includes(line), line)
  }
  const modeOf = (path) => statSync(join(scratch.root, path)).mode & 0o777
  assert.deepEqual([SETTINGS, GYMCTL].map(modeOf), [0o600, 0o700])
})

test('systemd finds no fault in the unit', async (t) => {
  const scratch = scratchRoot(t, { '/usr/local/bin/gym-attendance': '#!/bin/sh\n' })
  await setup(t, scratch, HOST, '--yes')
  cpSync('/usr/lib/systemd/system/sysinit.target', join(scratch.root, '/etc/systemd/system/sysinit.target'))
  const args = ['verify', `--root=${scratch.root}`, 'gym-attendance.service']
  const { status, stderr } = spawnSync('systemd-analyze', args, { encoding: 'utf8' })
  assert.deepEqual([status, stderr], [0, ''])
})

test('a machine that was set up by hand keeps every file, edits included', async (t) => {
  const edited = {
    [SETTINGS]: `${BY_HAND[SETTINGS]}PORT=5000\nGYM_OIDC_CLIENT_SECRET='hush'\n`,
    [UNIT]: BY_HAND[UNIT].replace('RestartSec=5', 'RestartSec=1'),
    [CADDYFILE]: 'import sites/*\n',
    '/etc/caddy/sites/gym': `www.example.com, https://${HOST} {\n\treverse_proxy localhost:5000\n}\n`,
  }
  for (const edits of [{}, edited]) {
    const files = { ...BY_HAND, ...edits, '/etc/passwd': 'root:x:0:0:::\ngym:x:999:999:::\n' }
    const scratch = scratchRoot(t, files)
    const { status, stdout } = await setup(t, scratch, HOST, '--yes')
    assert.deepEqual([status, scratch.contents()], [0, files])
    assert.doesNotMatch(stdout, /useradd|hush/)
  }
})

test('settings that name no folders gain the address, and are not pointed away from their data', async (t) => {
  const scratch = scratchRoot(t, { [SETTINGS]: 'PORT=5000' })
  await setup(t, scratch, 'münchen.example', '--yes')
  const address = "GYM_PUBLIC_URL='https://xn--mnchen-3ya.example'\nGYM_BEHIND_TLS_PROXY='true'\n"
  assert.equal(scratch.read(SETTINGS), `PORT=5000\n${address}`)
  assert.match(scratch.read(CADDYFILE), /reverse_proxy http:\/\/127\.0\.0\.1:5000\n/)
})

test('a key and backups that were brought from another machine are given to the new user', async (t) => {
  const scratch = scratchRoot(t, {
    '/var/lib/gym-attendance/master.key': 'brought along',
    '/var/backups/gym-attendance/move.gymbackup': 'brought along',
  })
  const { stdout } = await setup(t, scratch, HOST, '--dry-run')
  for (const folder of ['/var/lib/gym-attendance', '/var/backups/gym-attendance']) {
    assert.match(stdout, new RegExp(`useradd .* -m 700 ${folder}\n.*chown -R gym ${folder}\n`, 's'))
  }
})

test('without Caddy, a folder gets its files, and a machine is left as it was', async (t) => {
  const folder = scratchRoot(t)
  const args = ['setup', HOST, '--root', folder.root, '--yes']
  const { status, stderr } = await runCommand(t, args, { HOME: folder.root, PATH: folder.root })
  assert.deepEqual([status, stderr, folder.read(UNIT)], [0, '', BY_HAND[UNIT]])

  const machine = await scratchMachine(t)
  const before = machine.contents()
  machine.run = ([program, ...rest]) => run([join(machine.root, program), ...rest])
  await assert.rejects(machine.setUp(HOST), /caddy was not found\. Install it/)
  assert.deepEqual(machine.contents(), before)
})

test('what setup cannot go on from is named, and nothing is changed', async (t) => {
  for (const [host, files, message] of [
    [`https://${HOST}`, {}, /is not a host name/],
    ['other.example.com', BY_HAND, /edit GYM_PUBLIC_URL/],
    [HOST, { [SETTINGS]: 'PORT=eighty\n' }, /gym-attendance\.env:\nPORT: Must be/],
    [HOST, { [SETTINGS]: 'GYM_TLS_CERT=a\nGYM_TLS_KEY=b\n' }, /for a server with no proxy/],
    [HOST, { [CADDYFILE]: 'shop.example.com {\n\tnonsense\n}\n' }, /unrecognized directive: nonsense/],
    [HOST, { [CADDYFILE]: 'shop.example.com\nrespond "Shop"\n' }, /needs its braces/],
  ]) {
    const scratch = scratchRoot(t, files)
    const { status, stderr } = await setup(t, scratch, host, '--yes')
    assert.match(stderr, message)
    assert.deepEqual([status, stderr.includes('    at '), scratch.contents()], [1, false, files])
  }
})

test('setup ends with the gym on HTTPS beside the other sites, and a second run loses nothing', async (t) => {
  const machine = await scratchMachine(t, { [SETTINGS]: await settingsOnFreePort() })
  // Debian's own Caddyfile has a site for every name on the plain port.
  machine.write(
    CADDYFILE,
    `:${machine.ports.http} {\n\trespond "Hi"\n}\nshop.example.com {\n\trespond "Shop"\n}`,
  )
  const ask = (url, body) => rawRequest(url, { agent: machine.agent, body: JSON.stringify(body) })
  const olga = { email: 'olga@example.com', password: PASSWORD }
  const signUp = (invitation) => ask(`https://${HOST}/auth/sign-up`, { ...olga, name: 'Olga', invitation })

  await machine.setUp(HOST)
  const [, token] = /^https:\/\/gym\.example\.com\/first-account\/(\S+)$/m.exec(machine.said)
  assert.deepEqual([(await signUp()).status, (await signUp(token)).status], [403, 200])
  const plain = await rawRequest(`http://127.0.0.1:${machine.ports.http}/`, { headers: { host: HOST } })
  assert.equal(plain.headers.location, `https://${HOST}/`)

  const state = () => [machine.contents(), machine.read('/var/lib/gym-attendance/master.key')]
  const before = state()
  const { commands } = await machine.setUp(HOST)
  assert.deepEqual(state(), before)
  assert.deepEqual([...new Set(commands.map(([program]) => program))], ['systemctl'])
  assert.match(machine.said, /already has its first account/)
  assert.equal((await ask(`https://${HOST}/auth/sign-in`, olga)).status, 200)
  assert.equal((await ask('https://shop.example.com/')).text, 'Shop')
})

test('when the address does not answer, setup names the part to fix', async (t) => {
  const files = {
    [SETTINGS]: await settingsOnFreePort(),
    [CADDYFILE]: 'shop.example.com {\n\trespond "Shop"\n}\n',
  }
  const machine = await scratchMachine(t, files)
  const plan = await machine.setUp(HOST)
  const check = (agent, host = HOST) => checkAddress({ agent, patience: 0 }, { ...plan, host })
  const unknown = Object.assign(new Error('Not found'), { code: 'ENOTFOUND', syscall: 'getaddrinfo' })
  const through = (options) => new Agent({ lookup: toLoopback, port: machine.ports.https, ...options })

  await assert.rejects(
    check(through({ lookup: (_, __, found) => setImmediate(found, unknown) })),
    /DNS record/,
  )
  await assert.rejects(check(through({ port: await freePort() })), /firewall/)
  await assert.rejects(check(through()), /journalctl -u caddy/)
  await assert.rejects(check(machine.agent, 'unlisted.example.com'), /journalctl -u caddy/)
  await t.waitFor(() => assert.rejects(check(machine.agent, 'shop.example.com'), /say reverse_proxy http/), {
    timeout: 30_000,
  })
  await machine.running['gym-attendance'].kill()
  await assert.rejects(check(machine.agent), /journalctl -u gym-attendance/)
})
