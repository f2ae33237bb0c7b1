import loadSqlite from '@evolu/sqlite-wasm'
import wasmUrl from '@evolu/sqlite-wasm/sqlite3.wasm'
import type { Database } from '@gym/client/ports'
import { awaitedLater, createQueue } from '@gym/client/queue'
import { expose } from 'comlink'
import { spent, type DatabasePlace, type StorageWorker } from '../src/platform/worker-contracts.ts'
import { isStillOpen, openFilePool } from './file-pool.ts'
import { openEncryptedDatabase, openMemoryDatabase } from './sqlite-database.ts'

/** A database, its log, and the journal it uses while it is created. */
const FILES_PER_DATABASE = 3

interface Mounted {
  open(name: string): Promise<Database>
  isStillOpen(name: string): boolean
  list(): string[]
  remove(name: string): void
}

// SQLite warns at every start that a file system this app does not use is unavailable.
const warn = (...words: unknown[]) => String(words[0]).includes('OPFS sqlite3_vfs') || console.warn(...words)
Object.assign(globalThis, { sqlite3ApiConfig: { warn } })

const loading = awaitedLater(loadSqlite({ locateFile: () => wasmUrl }))
// The file pool does no locking, so two connections to one database would corrupt it.
const connections = new Map<string, Database>()
const inTurn = createQueue()
let mounted: Promise<Mounted>

async function mount(place: DatabasePlace): Promise<Mounted> {
  const sqlite = await loading
  if (place.kind === 'memory')
    return {
      open: async () => openMemoryDatabase(sqlite),
      isStillOpen: () => true,
      list: () => [],
      remove() {},
    }
  const pool = await openFilePool(sqlite)
  return {
    async open(name) {
      await pool.reserveMinimumCapacity(pool.getFileCount() + FILES_PER_DATABASE)
      return openEncryptedDatabase(sqlite, name, place.key)
    },
    isStillOpen: (name) => isStillOpen(pool, name),
    list: () => pool.getFileNames().flatMap((file) => /^\/(.+)\.db$/.exec(file)?.[1] ?? []),
    remove: (name) => ['', '-wal', '-journal'].forEach((ending) => pool.unlink(`/${name}.db${ending}`)),
  }
}

/** Fails this call and every later one, so that the page can repeat them elsewhere without doing any twice. */
function giveUp({ message }: Error): Promise<never> {
  const failed = awaitedLater(Promise.reject(spent(message)))
  mounted = failed
  return failed
}

const withDatabase = <Result>(name: string, work: (database: Database) => Promise<Result>): Promise<Result> =>
  inTurn(async () => {
    const { open, isStillOpen } = await mounted
    try {
      const database = connections.get(name) ?? (await open(name))
      connections.set(name, database)
      return await work(database)
    } catch (error) {
      if (isStillOpen(name)) throw error
      return giveUp(error as Error)
    }
  })

expose({
  mount: (place) => void (mounted = awaitedLater(mount(place).catch(giveUp))),
  read: (name, sql, parameters) => withDatabase(name, (database) => database.read(sql, parameters)),
  write: (name, statements) => withDatabase(name, (database) => database.write(statements)),
  close: (name) =>
    withDatabase(name, (database) => {
      connections.delete(name)
      return database.close()
    }),
  list: () => inTurn(async () => (await mounted).list()),
  remove: (name) => inTurn(async () => (await mounted).remove(name)),
} satisfies StorageWorker)
