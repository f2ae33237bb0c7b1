import { createHash } from 'node:crypto'
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { runStep } from './steps.ts'
import { fail, filesMatching, mobile, root } from './workspace.ts'

const folder = join(mobile, 'dist', 'web')
const builtFrom = join(mobile, 'dist', 'web.sha256')

/** By content, since a checkout or a change of branch touches files without changing them. */
function hashOfSources(): string {
  const sources = filesMatching(
    ['package-lock.json', 'packages/*/src/**', 'apps/mobile/**'],
    ['**/node_modules', 'apps/mobile/{dist,android,ios}', '**/*.test.*'],
  )
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
  const hash = createHash('sha256').update(JSON.stringify(settings.sort()))
  for (const file of sources) hash.update(file).update(readFileSync(join(root, file)))
  return hash.digest('hex')
}

/** Builds the browser app unless it is up to date, and gives its folder. */
export async function buildWebApp(): Promise<string> {
  const sources = hashOfSources()
  const isBuilt = existsSync(join(folder, 'index.html')) && existsSync(builtFrom)
  if (isBuilt && readFileSync(builtFrom, 'utf8') === sources) return folder

  console.error('Building the browser app. This takes about a minute the first time.')
  rmSync(builtFrom, { force: true })
  const build = { name: 'browser app', args: [join(mobile, 'scripts', 'build-web.ts'), folder] }
  if (!(await runStep(build, 'on-failure'))) fail('The browser app did not build. The messages are above.')
  writeFileSync(builtFrom, sources)
  return folder
}
