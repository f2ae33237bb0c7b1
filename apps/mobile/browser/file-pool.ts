import type { SAHPoolUtil, Sqlite3Static } from '@evolu/sqlite-wasm'
import { DATABASE_FOLDER } from '../src/platform/worker-contracts.ts'

const RETRY_MILLISECONDS = 25
const RETRIES = 400

/** SQLite's files in the origin's private file system. Call while holding the tab lock. */
export async function openFilePool(sqlite: Sqlite3Static): Promise<SAHPoolUtil> {
  await waitUntilFilesAreFree()
  // When it fails to start, the library deletes the pool's folder, unsent scans and all. Nothing else in
  // this worker removes files, so take that ability away.
  FileSystemDirectoryHandle.prototype.removeEntry = () => Promise.resolve()
  return sqlite.installOpfsSAHPoolVfs({ directory: DATABASE_FOLDER })
}

/** A browser can close a page's files under it, as Safari does when its storage process ends. */
export function isStillOpen(pool: SAHPoolUtil, name: string): boolean {
  try {
    // Any read would tell, and the log is the short one of a database's files. One that did not open has none.
    const log = `/${name}.db-wal`
    void pool.exportFile(pool.getFileNames().includes(log) ? log : `/${name}.db`)
    return true
  } catch {
    return false
  }
}

/** After a reload, the old page's lock can be released a moment before its files are. */
async function waitUntilFilesAreFree(): Promise<void> {
  const root = await navigator.storage.getDirectory()
  await Promise.all((await filesUnder(root)).map((file) => waitUntilFree(file, RETRIES)))
}

async function filesUnder(directory: FileSystemDirectoryHandle): Promise<FileSystemFileHandle[]> {
  const files: FileSystemFileHandle[] = []
  for await (const entry of directory.values()) {
    files.push(...(entry.kind === 'file' ? [entry] : await filesUnder(entry)))
  }
  return files
}

async function waitUntilFree(file: FileSystemFileHandle, retries: number): Promise<void> {
  try {
    const handle = await file.createSyncAccessHandle()
    handle.close()
  } catch (cause) {
    if (retries === 0)
      throw new Error('The app’s data is still in use. Close its other tabs and reload.', { cause })
    await new Promise((resolve) => setTimeout(resolve, RETRY_MILLISECONDS))
    await waitUntilFree(file, retries - 1)
  }
}
