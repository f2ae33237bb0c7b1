import type { Database } from '@gym/client/ports'
import type { ProxyMarked } from 'comlink'

/** What browser/storage-worker.ts offers the page. */
export interface StorageWorker {
  /** True once it is plain that another tab holds the storage; false as soon as this one does. */
  isOpenElsewhere(): Promise<boolean>
  /** Resolves once this tab holds the storage and has opened it. */
  ready(): Promise<void>
  openDatabase(name: string): Promise<Database & ProxyMarked>
  getSecret(key: string): Promise<string | null>
  setSecret(key: string, value: string): Promise<void>
  removeSecret(key: string): Promise<void>
}

/** What browser/decoder-worker.ts offers the page. */
export interface DecoderWorker {
  decode(frame: ImageBitmap): Promise<string[]>
}

declare global {
  /** Set by browser/launch.ts, which runs ahead of the app's bundle. */
  var launch: { storage: Worker; storageFailure: Promise<never>; decoderUrl: string }
}
