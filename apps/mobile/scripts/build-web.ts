// Usage: node apps/mobile/scripts/build-web.ts [folder]. Whatever the folder held is replaced.
import { execFileSync } from 'node:child_process'
import { rm } from 'node:fs/promises'
import { createRequire } from 'node:module'
import { join, resolve } from 'node:path'
import { addBrowserFiles, precompress } from './browser-files.ts'

const project = join(import.meta.dirname, '..')
const output = resolve(process.argv[2] ?? join(project, 'dist/web'))
const expo = createRequire(import.meta.url).resolve('expo/bin/cli')

execFileSync(process.execPath, [expo, 'export', '--platform', 'web', '--output-dir', output], {
  cwd: project,
  stdio: 'inherit',
})
// Expo's list of phone updates, of no use to a browser.
await rm(join(output, 'metadata.json'), { force: true })
await addBrowserFiles(output)
await precompress(output)
