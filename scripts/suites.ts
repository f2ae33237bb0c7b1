import { availableParallelism } from 'node:os'
import { join, resolve } from 'node:path'
import { type Step, tool } from './steps.ts'
import { fail, filesMatching, mobile, root } from './workspace.ts'

const againstServer = ['tests/{api,devices,released,simulation}/**/*.test.ts']

export const SUITES = {
  node: [
    '{packages/*/src,apps/server/src,scripts,bench}/**/*.test.ts',
    'tests/*.test.ts',
    'tests/server/*.test.ts',
    ...againstServer,
  ],
  app: ['apps/mobile/**/*.test.{ts,tsx}'],
  install: ['tests/install/*.test.ts'],
  browser: ['tests/browser/**/*.test.ts'],
  engines: ['tests/engines/*.test.ts'],
  postgres: ['tests/postgres/**/*.test.ts', ...againstServer],
}

/** The test files that a file, a folder or part of a name selects; all of them when there is no selector. */
export function selectTests(patterns: string[], selectors: string[]): string[] {
  const files = filesMatching(patterns)
  if (selectors.length === 0) return files
  return files.filter((file) =>
    selectors.some((selector) => file.includes(selector) || join(root, file).startsWith(resolve(selector))),
  )
}

export function requireTests(patterns: string[], selectors: string[]): string[] {
  const files = selectTests(patterns, selectors)
  return files.length > 0
    ? files
    : fail(`No test file matches ${(selectors.length ? selectors : patterns).join(' ')}`)
}

const halfTheCores = Math.max(2, Math.floor(availableParallelism() / 2))

export const nodeTests = (name: string, files: string[], flags: string[], env?: Step['env']): Step => ({
  name,
  args: ['--test', `--test-concurrency=${halfTheCores}`, '--test-timeout=600000', ...flags, ...files],
  // Each test file, command and import starts a Node of its own, which would strip and compile everything again.
  env: { NODE_COMPILE_CACHE: join(root, '.cache', 'node'), ...env },
})

export const appTests = (files: string[], flags: string[]): Step => ({
  name: 'app tests',
  cwd: mobile,
  args: [
    tool('jest/bin/jest.js'),
    `--maxWorkers=${halfTheCores}`,
    ...flags,
    '--runTestsByPath',
    ...files.map((file) => join(root, file)),
  ],
})
