import { execFile } from 'node:child_process'
import { existsSync, readFileSync } from 'node:fs'
import { Agent } from 'node:https'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { MINUTE } from '@gym/domain/time'
import { SetupError } from '../../settings.ts'

export type Command = [program: string, ...args: string[]]

/** What setup works on. It is passed in, so that a folder can take the place of a whole machine. */
export interface Machine {
  root: string
  /** Gives what the command printed. */
  run(command: Command): Promise<string>
  say(text: string): void
  /** Connects to the public address. */
  agent: Agent
  /** How long the server may take to start, and Caddy to get its certificate. */
  patience: number
}

export async function run([program, ...args]: Command): Promise<string> {
  try {
    return (await promisify(execFile)(program, args, { cwd: '/' })).stdout.trim()
  } catch (cause) {
    const { code, message } = cause as NodeJS.ErrnoException
    const problem = code === 'ENOENT' ? `${program} was not found. Install it, and run this again.` : message
    throw new SetupError(problem.trim(), { cause })
  }
}

export const machineAt = (root: string): Machine => ({
  root,
  run,
  say: console.log,
  agent: new Agent(),
  patience: MINUTE,
})

export const has = ({ root }: Machine, path: string): boolean => existsSync(join(root, path))

/** A file that is missing reads as empty. */
export const read = (machine: Machine, path: string): string =>
  has(machine, path) ? readFileSync(join(machine.root, path), 'utf8') : ''
