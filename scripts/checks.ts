import { resolve } from 'node:path'
import { type Step, tool } from './steps.ts'
import { root } from './workspace.ts'

const TYPESCRIPT_PROJECTS = [
  'apps/mobile',
  'apps/mobile/browser',
  'apps/mobile/scripts',
  'apps/server',
  'packages',
  'scripts',
]

const orEverything = (paths: string[]) => (paths.length > 0 ? paths.map((path) => resolve(path)) : [root])

export const prettier = (mode: '--check' | '--write', paths: string[] = []): Step => ({
  name: 'prettier',
  args: [
    tool('prettier/bin/prettier.cjs'),
    mode,
    '--ignore-unknown',
    '--log-level=warn',
    ...orEverything(paths),
  ],
})

export const eslint = (paths: string[] = [], flags: string[] = []): Step => ({
  name: 'eslint',
  args: [
    tool('eslint/bin/eslint.js'),
    '--max-warnings=0',
    '--no-warn-ignored',
    ...flags,
    ...orEverything(paths),
  ],
})

export const typeChecks = (projects: string[] = []): Step[] =>
  (projects.length > 0 ? projects : TYPESCRIPT_PROJECTS).map((project) => ({
    name: `tsc ${project}`,
    args: [tool('typescript/bin/tsc'), '--project', project],
  }))
