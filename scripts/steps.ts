import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { availableParallelism } from 'node:os'
import { join } from 'node:path'
import { root } from './workspace.ts'

/** One run of Node. Tools are started by their script, so that they get this Node and need no shell. */
export interface Step {
  name: string
  args: string[]
  cwd?: string
  env?: Record<string, string>
}

export const tool = (script: string): string => join(root, 'node_modules', script)

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const

type Output = 'live' | 'when-done' | 'on-failure'

/** Resolves to whether the step passed. A stop signal is passed on to it, and ends the task with it. */
export async function runStep(
  { name, args, cwd = root, env }: Step,
  output: Output = 'live',
): Promise<boolean> {
  const started = performance.now()
  const target = output === 'live' ? 'inherit' : 'pipe'
  const child = spawn(process.execPath, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: ['ignore', target, target],
  })
  const held: Buffer[] = []
  for (const stream of [child.stdout, child.stderr]) stream?.on('data', (chunk: Buffer) => held.push(chunk))

  let stopped = false
  const stop = (signal: NodeJS.Signals) => {
    stopped = true
    child.kill(signal)
  }
  for (const signal of STOP_SIGNALS) process.on(signal, stop)
  await once(child, 'close')
  for (const signal of STOP_SIGNALS) process.off(signal, stop)
  if (stopped) process.exit(130)

  const passed = child.exitCode === 0
  if (output === 'when-done') process.stdout.write(Buffer.concat(held))
  else if (!passed) process.stderr.write(Buffer.concat(held))
  console.error(`${passed ? '✔' : '✖'} ${name} (${((performance.now() - started) / 1000).toFixed(1)} s)`)
  return passed
}

/** Runs every step, even after one fails, and fails the task if any did. */
export async function runSteps(steps: Step[]): Promise<void> {
  // Test runners and ESLint keep more than one core busy each.
  const lanes = Math.min(steps.length, Math.max(2, Math.floor(availableParallelism() * 0.75)), 6)
  const queue = steps.values()
  const failed: string[] = []
  const runLane = async () => {
    for (const step of queue)
      if (!(await runStep(step, lanes > 1 ? 'when-done' : 'live'))) failed.push(step.name)
  }
  await Promise.all(Array.from({ length: lanes }, runLane))
  if (failed.length === 0) return
  console.error(`\nFailed: ${failed.join(', ')}`)
  process.exitCode = 1
}
