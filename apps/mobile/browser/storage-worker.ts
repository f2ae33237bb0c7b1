import loadSqlite from '@evolu/sqlite-wasm'
import wasmUrl from '@evolu/sqlite-wasm/sqlite3.wasm'
import { DEVICE_DATABASE } from '@gym/client/device-facts'
import type { Database } from '@gym/client/ports'
import { bytesToHex, randomBytes } from '@noble/hashes/utils.js'
import { expose, proxy } from 'comlink'
import type { StorageWorker } from '../src/platform/worker-contracts.ts'
import { openEncryptedDatabase } from './encrypted-database.ts'
import { openFilePool } from './file-pool.ts'
import { shareConnections } from './shared-connections.ts'
import { openVault, type Vault } from './vault.ts'

const KEY_NAME = 'database key'
/** A database, its log, and the journal it uses while it is created. */
const FILES_PER_DATABASE = 3
/** Long enough for the worker of a page that was just reloaded to end. */
const LOCK_PATIENCE_MILLISECONDS = 2500

// SQLite warns at every start that a file system this app does not use is unavailable.
const warn = (...words: unknown[]) => String(words[0]).includes('OPFS sqlite3_vfs') || console.warn(...words)
Object.assign(globalThis, { sqlite3ApiConfig: { warn } })

// Held until this worker ends, exactly as long as its files are open.
const lock = new Promise<void>((granted) => {
  void navigator.locks.request('storage', () => new Promise(() => granted()))
})
const vault = lock.then(openVault)
const opener = createOpener()
// Every start needs it, and the first database takes longest. A failure shows when the page asks for it.
opener.then((open) => open(DEVICE_DATABASE)).catch(() => {})

async function createOpener(): Promise<(name: string) => Promise<Database>> {
  const [sqlite] = await Promise.all([loadSqlite({ locateFile: () => wasmUrl }), lock])
  const pool = await openFilePool(sqlite)
  const key = (await (await vault).get(KEY_NAME)) ?? (await createKey(await vault, pool.getFileCount()))

  return shareConnections(async (name) => {
    await pool.reserveMinimumCapacity(pool.getFileCount() + FILES_PER_DATABASE)
    return openEncryptedDatabase(sqlite, name, key)
  })
}

async function createKey(secrets: Vault, existingFiles: number): Promise<string> {
  if (existingFiles > 0) {
    throw new Error(
      'The key to the data in this browser is missing. Clear this site’s data and sign in again.',
    )
  }
  const key = bytesToHex(randomBytes(32))
  await secrets.set(KEY_NAME, key)
  return key
}

expose({
  isOpenElsewhere: () =>
    new Promise((resolve) => {
      void lock.then(() => resolve(false))
      setTimeout(resolve, LOCK_PATIENCE_MILLISECONDS, true)
    }),
  ready: async () => void (await opener),
  openDatabase: async (name) => proxy(await (await opener)(name)),
  getSecret: async (key) => (await vault).get(key),
  setSecret: async (key, value) => (await vault).set(key, value),
  removeSecret: async (key) => (await vault).remove(key),
} satisfies StorageWorker)
