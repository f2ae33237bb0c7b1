import assert from 'node:assert/strict'
import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { appendFileSync, globSync, mkdirSync, readFileSync, statSync, writeFileSync } from 'node:fs'
import { Agent } from 'node:https'
import { dirname, join } from 'node:path'
import { parseEnv } from 'node:util'
import { applyPlan } from '@gym/server/cli/setup/apply'
import { run } from '@gym/server/cli/setup/machine'
import { planSetup } from '@gym/server/cli/setup/plan'
import { freePort } from '../../scripts/free-port.ts'
import { defer, tempFolder } from '../support/cleanup.ts'
import { runCommand, serverProcess } from '../support/server-process.ts'
import { until } from '../support/until.ts'

export const toLoopback = (_name, _options, found) => found(null, [{ address: '127.0.0.1', family: 4 }])

/** A folder that holds these files, by their paths on a machine. */
export function scratchRoot(t, files = {}) {
  const root = tempFolder(t)
  function write(path, text) {
    mkdirSync(dirname(join(root, path)), { recursive: true })
    writeFileSync(join(root, path), text, { mode: 0o755 })
  }
  for (const [path, text] of Object.entries(files)) write(path, text)
  const read = (path) => readFileSync(join(root, path), 'utf8')
  const contents = () =>
    Object.fromEntries(
      globSync('{etc,usr}/**', { cwd: root })
        .filter((path) => statSync(join(root, path)).isFile())
        .map((path) => [`/${path}`, read(path)]),
    )
  return { root, write, read, contents }
}

/** The real Caddy on that Caddyfile, kept to loopback, with certificates of its own that nothing else trusts. */
async function startCaddy(t, folder, caddyfile, ports) {
  const config = join(folder, 'Caddyfile')
  const options = [
    'admin off',
    'local_certs',
    'skip_install_trust',
    'default_bind 127.0.0.1',
    `http_port ${ports.http}`,
    `https_port ${ports.https}`,
  ]
  writeFileSync(config, `{\n${options.join('\n')}\n}\nimport ${caddyfile}\n`)
  const env = { PATH: process.env.PATH, HOME: folder }
  const caddy = spawn('caddy', ['run', '--config', config], { env, stdio: ['ignore', 'ignore', 'pipe'] })
  const ended = once(caddy, 'close')
  const kill = () => (caddy.kill('SIGKILL'), ended)
  defer(t, kill)
  let log = ''
  caddy.stderr.on('data', (text) => (log += text))
  await until(() => {
    assert.equal(caddy.exitCode, null, log)
    return log.includes('serving initial configuration')
  })
  return { kill, ca: readFileSync(join(folder, '.local/share/caddy/pki/authorities/local/root.crt')) }
}

/** A scratch root on which the server and Caddy are real processes. It stands in for systemd and for users. */
export async function scratchMachine(t, files) {
  const scratch = scratchRoot(t, { '/usr/local/bin/gym-attendance': '#!/bin/sh\n', ...files })
  const { root, read } = scratch
  const caddyHome = tempFolder(t)
  const ports = { http: await freePort(), https: await freePort() }
  const running = {}

  const environment = () => ({
    HOME: join(root, '/var/lib/gym-attendance'),
    ...parseEnv(read('/etc/gym-attendance.env').replaceAll("='/", `='${root}/`)),
  })

  async function systemctl(verb, service) {
    if (!verb.endsWith('restart')) return
    await running[service]?.kill()
    if (service !== 'caddy') return void (running[service] = await serverProcess(t, environment()))
    running.caddy = await startCaddy(t, caddyHome, join(root, '/etc/caddy/Caddyfile'), ports)
    machine.agent = new Agent({ lookup: toLoopback, port: ports.https, ca: running.caddy.ca })
  }

  const programs = {
    systemctl,
    caddy: (...args) => run(['caddy', ...args]),
    useradd: (...args) => appendFileSync(join(root, '/etc/passwd'), `${args.at(-1)}:x:999:999:::\n`),
    install: (...args) => mkdirSync(join(root, args.at(-1)), { recursive: true }),
    '/usr/local/sbin/gymctl': async (...args) => (await runCommand(t, args, environment())).stdout,
  }

  const machine = {
    ...scratch,
    ports,
    running,
    patience: 30_000,
    said: '',
    say: (text) => (machine.said += `${text}\n`),
    run: async ([program, ...args]) => programs[program](...args),
    async setUp(host) {
      machine.said = ''
      const plan = await planSetup(machine, host)
      await applyPlan(machine, plan)
      return plan
    },
  }
  return machine
}
