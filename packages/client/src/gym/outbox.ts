import type { Receipt } from '@gym/domain/api/sync'
import type { Outcome } from '@gym/domain/scan'
import type { Statement } from '../ports.ts'
import type { PushMark, Upload } from '../sync/sync-store.ts'
import { commit, saveFacts } from '../tables.ts'
import { countBacklog } from './backlog.ts'
import type { GymContext } from './gym-state.ts'
import type { GymFacts } from './gym-tables.ts'
import { setOutcomes } from './scan-cache.ts'

export type Queued = Upload & { position: number; madeAt: number; problem: string | null }

/** The events made on this device. Each is pending, then uploaded or rejected. */
export interface Outbox {
  /** Oldest first, from after a position. */
  pending(limit: number, after?: number): Promise<Queued[]>
  rejected(): Promise<Queued[]>
  settle(sent: readonly Queued[], receipts: readonly Receipt[]): Promise<void>
  retryRejected(): Promise<void>
  recount(): Promise<void>
}

const madeAt = (upload: Upload): number =>
  Date.parse(upload.kind === 'scan' ? upload.event.scannedAt : upload.event.undoneAt)

export const enqueue = (uploads: readonly Upload[]): Statement => ({
  sql: 'insert into outbox (id, kind, made_at, body) values (?, ?, ?, ?)',
  rows: uploads.map((upload) => [upload.event.id, upload.kind, madeAt(upload), JSON.stringify(upload.event)]),
})

/** Rejected ones too: an undo may have reached the restored server ahead of its scan. */
export const SEND_ALL_AGAIN: Statement = {
  sql: "update outbox set state = 'pending' where state <> 'pending'",
}

export const FLAG_PENDING_SHIFTS: Statement = {
  sql: `update outbox set body = json_set(body, '$.clockJumped', json('true'))
    where state = 'pending' and json_extract(body, '$.mode') = 'shift'`,
}

type Row = Omit<Queued, 'event'> & { body: string }

export function createOutbox({ database, status, changed, now }: GymContext, pushMark: PushMark): Outbox {
  async function read(state: 'pending' | 'rejected', limit: number, after = 0): Promise<Queued[]> {
    const rows = await database.read<Row>(
      `select position, kind, made_at as madeAt, problem, body from outbox
        where state = '${state}' and position > ? order by position limit ?`,
      [after, limit],
    )
    return rows.map(({ position, kind, madeAt, problem, body }) => ({
      position,
      kind,
      madeAt,
      problem,
      event: JSON.parse(body),
    }))
  }

  const recount = (): Promise<void> => countBacklog(database).then(status.set)

  async function settle(sent: readonly Queued[], receipts: readonly Receipt[]): Promise<void> {
    const byId = new Map(receipts.map((receipt) => [receipt.id, receipt]))
    const stored: number[] = []
    const rejected: [problem: string, position: number][] = []
    const uncounted: [Outcome, string][] = []
    for (const { position, event } of sent) {
      const { status: answer, problem = 'The server gave no answer', outcome } = byId.get(event.id) ?? {}
      if (answer === 'stored') stored.push(position)
      else rejected.push([problem, position])
      if (answer !== 'stored') uncounted.push(['refused', event.id])
      else if (outcome === 'conflict' || outcome === 'duplicate') uncounted.push([outcome, event.id])
    }
    await commit(database, [
      {
        sql: `update outbox set state = 'uploaded', uploaded_at = ?
          where position in (select value from json_each(?))`,
        rows: [[now(), JSON.stringify(stored)]],
      },
      { sql: "update outbox set state = 'rejected', problem = ? where position = ?", rows: rejected },
      setOutcomes(uncounted),
      saveFacts<GymFacts>(pushMark.latest ? { pushMark: pushMark.latest } : {}),
    ])
    await recount()
    if (uncounted.length > 0) changed.emit()
  }

  return {
    pending: (limit, after) => read('pending', limit, after),
    rejected: () => read('rejected', -1),
    settle,
    recount,
    async retryRejected() {
      await commit(database, [{ sql: "update outbox set state = 'pending' where state = 'rejected'" }])
      await recount()
      changed.emit()
    },
  }
}
