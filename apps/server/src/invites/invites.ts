import { randomBytes } from 'node:crypto'
import { rolesThatCan } from '@gym/domain/permissions'
import { DAY, toIso } from '@gym/domain/time'
import type { Store } from '../db/engine.ts'
import { putRows } from '../db/put-rows.ts'
import type { InviteRow } from '../db/schema.ts'
import type { GymWrite } from '../gyms/write-gym.ts'
import { HttpError } from '../http/errors.ts'

const GOOD_FOR = 14 * DAY

/** A used or voided link keeps its row, so that the account which used it is known when it comes back. */
export const CLOSED = { expiresAt: 0 }

export interface Invite {
  personId: string
  token: string
  url: string
  expiresAt: string
}

/** It works once it is saved. */
export function newInvite(personId: string, origin: string, now: number): Invite {
  const token = randomBytes(24).toString('base64url')
  return { personId, token, url: `${origin}/join/${token}`, expiresAt: toIso(now + GOOD_FOR) }
}

/** Each replaces any earlier invitation of that person. Only a hash of the token is kept. */
export async function saveInvites(write: GymWrite, invites: readonly Invite[]): Promise<void> {
  const rows = invites.map(({ personId, token, expiresAt }) => ({
    personId,
    gymId: write.gym.id,
    tokenDigest: write.vault.digest('invite', token),
    expiresAt: Date.parse(expiresAt),
  }))
  await putRows(write, 'invites', rows, ['personId'])
}

export async function closeInvites({ db, engine }: Store, personIds: string[]): Promise<void> {
  if (personIds.length === 0) return
  await db.updateTable('invites').set(CLOSED).where(engine.among('personId', personIds)).execute()
}

/** An owner who goes may have kept the links, and could come back through one. */
export async function voidStaffInvites({ db, gym }: GymWrite): Promise<void> {
  const staff = db
    .selectFrom('people')
    .select('id')
    .where('gymId', '=', gym.id)
    .where('role', 'in', rolesThatCan('scan'))
  await db.updateTable('invites').set(CLOSED).where('personId', 'in', staff).execute()
}

export async function requireInvite({ db, vault }: Store, token: string, now: number): Promise<InviteRow> {
  const invite = await db
    .selectFrom('invites')
    .selectAll()
    .where('tokenDigest', '=', vault.digest('invite', token))
    .where('expiresAt', '>', now)
    .executeTakeFirst()
  if (invite) return invite
  throw new HttpError(
    404,
    'no_invite',
    'This invitation has been used or has expired. Ask the gym for a new one.',
  )
}
