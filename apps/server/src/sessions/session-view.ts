import type { Session } from '@gym/domain/api/records'
import { capacityOf, sessionStatus, type SessionTerms } from '@gym/domain/session'
import { toIso } from '@gym/domain/time'
import type { Vault } from '../crypto/vault.ts'
import type { SessionRow } from '../db/schema.ts'

export const termsOf = ({
  type,
  startsAt,
  endsAt,
  capacity,
  invitedIds,
  cancelled,
}: SessionRow): SessionTerms => ({
  type,
  startsAt,
  endsAt,
  capacity,
  invitedIds: JSON.parse(invitedIds),
  cancelled: cancelled === 1,
})

export function sessionView(vault: Vault, row: SessionRow, now: number): Session {
  const terms = termsOf(row)
  return {
    id: row.id,
    gymId: row.gymId,
    trainerId: row.trainerId,
    title: vault.unseal(row.title, row.id),
    type: row.type,
    startsAt: toIso(row.startsAt),
    endsAt: toIso(row.endsAt),
    capacity: capacityOf(terms),
    invitedIds: [...terms.invitedIds],
    status: sessionStatus(terms, now),
    repeatId: row.repeatId,
  }
}
