import type { SqlValue, Statement } from '@gym/client/ports'

/** In the origin's private file system. */
export const DATABASE_FOLDER = 'databases'

/** `key` is 32 random bytes in hex. */
export type DatabasePlace = { kind: 'files'; key: string } | { kind: 'memory' }

/** The name of the error after which a storage worker does nothing more. A new one may succeed. */
export const WORKER_SPENT = 'WorkerSpent'

export const spent = (message: string): Error => Object.assign(new Error(message), { name: WORKER_SPENT })

/** What browser/storage-worker.ts offers the page. Calls run in order, and a database opens on its first use. */
export interface StorageWorker {
  /** Comes first. For files, the page must hold the tab lock. */
  mount(place: DatabasePlace): void
  read(name: string, sql: string, parameters?: SqlValue[]): Promise<unknown[]>
  write(name: string, statements: Statement[]): Promise<void>
  close(name: string): Promise<void>
  list(): Promise<string[]>
  remove(name: string): Promise<void>
}

/** What browser/decoder-worker.ts offers the page. */
export interface DecoderWorker {
  decode(frame: ImageBitmap): Promise<string[]>
}

/** What browser/early-request.ts has sent on the app's behalf. */
export interface EarlyRequest {
  url: string
  body: string
  response: Promise<Response>
  abort(): void
}

declare global {
  /** Set by browser/launch.ts, which runs ahead of the app's bundle. */
  var launch: { storageUrl: string; decoderUrl: string; request?: EarlyRequest }
}
