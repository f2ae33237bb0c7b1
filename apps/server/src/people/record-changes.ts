import type { AuditAction } from '@gym/domain/audit'
import { can } from '@gym/domain/permissions'
import { audit, type AuditEntry } from '../audit/audit.ts'
import { putRows } from '../db/put-rows.ts'
import { flag } from '../db/schema.ts'
import type { GymWrite } from '../gyms/write-gym.ts'
import { standingColumns, type StoredPerson } from './stored-person.ts'

export interface PersonChange {
  /** Null for someone new. */
  before: StoredPerson | null
  after: StoredPerson
}

const STANDING: [AuditAction, (person: StoredPerson) => string | null][] = [
  ['role', ({ role }) => role],
  ['status', ({ status }) => status],
  ['end_date', ({ membershipEndsOn }) => membershipEndsOn],
  ['freezes', ({ freezes }) => freezes.map(({ from, to }) => `${from}/${to}`).join(' ') || null],
]

/** Writes the standings that late uploads are judged by, and the audit trail. */
export async function recordChanges(write: GymWrite, changes: readonly PersonChange[]): Promise<void> {
  const standings = changes
    .filter(
      ({ before, after }) =>
        !before || after.deletedAt || STANDING.some(([, of]) => of(before) !== of(after)),
    )
    .map(({ after }) => ({
      ...standingColumns(after),
      gymId: write.gym.id,
      personId: after.id,
      since: write.now,
      deleted: flag(after.deletedAt !== null),
      seq: after.seq,
    }))
  await putRows(write, 'standings', standings)
  await audit(write, changes.flatMap(auditEntries))
}

function auditEntries({ before, after }: PersonChange): AuditEntry[] {
  const personId = after.id
  if (!before)
    return can(after.role, 'scan') ? [{ personId, action: 'role', from: null, to: after.role }] : []
  if (after.deletedAt) return [{ personId, action: 'person_deleted' }]

  const entries = STANDING.flatMap(([action, of]): AuditEntry[] =>
    of(before) === of(after) ? [] : [{ personId, action, from: of(before), to: of(after) }],
  )
  const note = (action: AuditAction): unknown => entries.push({ personId, action })
  if (before.codeVersion !== after.codeVersion) note('pass_reissued')
  if (before.tag !== after.tag) note('tag')
  if (before.photoVersion !== after.photoVersion) note('photo')
  if (before.guardianId !== after.guardianId) note('guardian')
  if (before.userId !== after.userId) note(after.userId ? 'account_linked' : 'account_unlinked')
  return entries
}
