import { closeSync, fsyncSync, openSync } from 'node:fs'

/** A new file's name survives a power cut only once its folder is on disk. Windows has no way to ask for that. */
export function flushFolder(path: string): void {
  if (process.platform === 'win32') return
  const folder = openSync(path, 'r')
  try {
    fsyncSync(folder)
  } finally {
    closeSync(folder)
  }
}
