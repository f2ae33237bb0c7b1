import type { AuditAction } from '@gym/domain/audit'
import { v7 as uuid } from 'uuid'
import { putRows } from '../db/put-rows.ts'
import type { GymWrite } from '../gyms/write-gym.ts'

export interface AuditDetails {
  from?: string | null
  to?: string | null
  reason?: string
}

export interface AuditEntry extends AuditDetails {
  action: AuditAction
  personId: string | null
}

/** Notes who did what, in the transaction that does it. */
export const audit = (write: GymWrite, entries: readonly AuditEntry[]): Promise<void> =>
  putRows(
    write,
    'audit',
    entries.map(({ action, personId, ...details }) => {
      const id = uuid()
      const { gym, now, actorId, vault } = write
      return { gymId: gym.id, id, at: now, actorId, personId, action, details: vault.seal(details, id) }
    }),
  )
