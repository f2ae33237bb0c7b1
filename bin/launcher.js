// Plain JavaScript that an old Node can run: it finds a Node that can run the rest.
import { spawn, spawnSync } from 'node:child_process'
import { existsSync, writeFileSync } from 'node:fs'
import { constants, homedir } from 'node:os'
import { delimiter, dirname, join } from 'node:path'
import { fileURLToPath } from 'node:url'

export const root = fileURLToPath(new URL('..', import.meta.url))

/** Standard output belongs to the command, which may be printing JSON. */
export const outputToStderr = ['ignore', 2, 2]

export function fail(message) {
  console.error(message)
  process.exit(1)
}

/** Password hashing uses node:crypto's argon2, which came in 24.7. */
export function isNewEnough(version) {
  const [major, minor] = version.split('.').map(Number)
  return major > 24 || (major === 24 && minor >= 7)
}

function condaForgeNode() {
  const prefix = join(process.env.XDG_CACHE_HOME || join(homedir(), '.cache'), 'gym-attendance', 'node-24')
  const node = join(prefix, process.platform === 'win32' ? 'node.exe' : 'bin/node')
  const finished = join(prefix, '.finished')
  if (existsSync(finished)) return node

  const need = `Gym Attendance Check needs Node 24.7 or later, and this is Node ${process.versions.node}.`
  const advice = 'Install Node 24 from https://nodejs.org/en/download and run this command again.'
  if (spawnSync('micromamba', ['--version']).status !== 0) fail(`${need}\n${advice}`)

  console.error(`${need}\nInstalling Node 24 from conda-forge in ${prefix}, once.`)
  const create = [
    'create',
    '--yes',
    '--quiet',
    '--prefix',
    prefix,
    '--channel',
    'conda-forge',
    'nodejs>=24.7,<25',
  ]
  if (spawnSync('micromamba', create, { stdio: outputToStderr }).status !== 0) fail(advice)
  writeFileSync(finished, '')
  return node
}

/** Calls `main` on a Node that is new enough, running this command again under another Node if need be. */
export async function launch(main) {
  if (isNewEnough(process.versions.node)) return main()

  const node = condaForgeNode()
  const env = { ...process.env, PATH: dirname(node) + delimiter + process.env.PATH }
  const child = spawn(node, process.argv.slice(1), { stdio: 'inherit', env })
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => child.kill(signal))
  child.on('error', (error) => fail(`Could not start ${node}: ${error.message}`))
  child.on('exit', (code, signal) => process.exit(code ?? 128 + constants.signals[signal]))
}
