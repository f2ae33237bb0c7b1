import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { fileURLToPath } from 'node:url'
import { defer } from './cleanup.ts'
import { until } from './until.ts'

const MAIN = fileURLToPath(import.meta.resolve('@gym/server/cli/main'))

/** `gym-attendance ARGS` as a process of its own. With `fileLimit`, no file that it writes grows past that many bytes. */
function startCommand(t, args, environment, { fileLimit } = {}) {
  const limit = fileLimit ? ['sh', '-c', `ulimit -f ${Math.floor(fileLimit / 512)} && exec "$@"`, 'sh'] : []
  const [program, ...rest] = [...limit, process.execPath, MAIN, ...args]
  const child = spawn(program, rest, {
    env: { PATH: process.env.PATH, ...environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  })
  const command = {
    pid: child.pid,
    stdout: '',
    stderr: '',
    /** Undefined while it runs. */
    status: undefined,
    ended: once(child, 'close').then(([code, signal]) => Object.assign(command, { status: code ?? signal })),
    kill(signal = 'SIGKILL') {
      child.kill(signal)
      return command.ended
    },
  }
  child.stdout.on('data', (text) => (command.stdout += text))
  child.stderr.on('data', (text) => (command.stderr += text))
  defer(t, command.kill)
  return command
}

export const runCommand = (...given) => startCommand(...given).ended

/** `gym-attendance serve`, once it answers. It runs on the real clock. */
export async function serverProcess(t, environment, options) {
  const command = startCommand(t, ['serve'], environment, options)
  const url = await until(() => {
    if (command.status !== undefined) throw new Error(`The server did not start: ${command.stderr}`)
    return /https?:\/\/\S+(?=\n)/.exec(command.stdout)?.[0]
  }, 90_000)
  return Object.assign(command, { url })
}
