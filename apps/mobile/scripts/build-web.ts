import { execFileSync } from 'node:child_process'
import { createRequire } from 'node:module'
import { join, resolve } from 'node:path'

const project = join(import.meta.dirname, '..')
const output = resolve(process.argv[2] ?? join(project, 'dist/web'))
const expo = createRequire(import.meta.url).resolve('expo/bin/cli')

execFileSync(process.execPath, [expo, 'export', '--platform', 'web', '--output-dir', output], {
  cwd: project,
  stdio: 'inherit',
})
