import type { Changes, Receipt, ScanUpload, UndoUpload } from '@gym/domain/api/sync'

export type Upload = { kind: 'scan'; event: ScanUpload } | { kind: 'undo'; event: UndoUpload }

/** The mark of the last push that the server answered. It is stored when that push is settled. */
export interface PushMark {
  latest: string | undefined
}

export interface PullOptions {
  /** Seconds to hold the answer back while nothing has changed. */
  wait?: number
  limit?: number
  signal?: AbortSignal
}

/** Somewhere that a gym's events go and its changes come from. The desk writes to the local one. */
export interface SyncStore {
  push(uploads: readonly Upload[]): Promise<Receipt[]>
  pull(cursor: string | undefined, options?: PullOptions): Promise<Changes>
}

export const splitUploads = (uploads: readonly Upload[]): { scans: ScanUpload[]; undos: UndoUpload[] } => ({
  scans: uploads.filter((upload) => upload.kind === 'scan').map(({ event }) => event),
  undos: uploads.filter((upload) => upload.kind === 'undo').map(({ event }) => event),
})
