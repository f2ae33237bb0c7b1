import { wrap } from 'comlink'
import type { StorageWorker } from './worker-contracts'

export const storageWorker = wrap<StorageWorker>(launch.storage)
