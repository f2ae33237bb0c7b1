import { globSync } from 'node:fs'
import { delimiter, join, relative, resolve, sep } from 'node:path'

export const root = resolve(import.meta.dirname, '..')
export const mobile = join(root, 'apps', 'mobile')
export const serverEntry = join(root, 'apps', 'server', 'src', 'cli', 'main.ts')

export function fail(message: string): never {
  console.error(message)
  process.exit(1)
}

/** The files that match, as sorted paths from the root. */
export function filesMatching(patterns: string[], exclude = ['**/node_modules']): string[] {
  return globSync(patterns, { cwd: root, exclude, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => relative(root, join(entry.parentPath, entry.name)).replaceAll(sep, '/'))
    .sort()
}

/** The first of these programs that is on PATH or in one of the other folders, which may be globs. */
export function findProgram(names: string[], otherFolders: string[] = []): string | undefined {
  const folders = [...(process.env.PATH ?? '').split(delimiter), ...otherFolders]
  return globSync(folders.flatMap((folder) => names.map((name) => join(folder, name))))[0]
}
