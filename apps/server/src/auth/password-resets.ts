import { randomBytes } from 'node:crypto'
import { HOUR } from '@gym/domain/time'
import type { Context } from '../context.ts'
import type { Store } from '../db/engine.ts'
import type { UserRow } from '../db/schema.ts'
import { HttpError } from '../http/errors.ts'
import { hashPassword } from './passwords.ts'
import { findUserByEmail } from './users.ts'

/** Null if the address has no account. The link replaces any earlier one, and only its hash is kept. */
export async function createResetLink(
  store: Store,
  email: string,
  origin: string,
  now: number,
): Promise<string | null> {
  const user = await findUserByEmail(store, email)
  if (!user) return null
  const token = randomBytes(24).toString('base64url')
  await store.db
    .updateTable('users')
    .set({ resetDigest: store.vault.digest('reset', token), resetExpiresAt: now + HOUR })
    .where('id', '=', user.id)
    .execute()
  return `${origin}/new-password/${token}`
}

export async function mailResetLink(context: Context, email: string, origin: string): Promise<void> {
  const link = await createResetLink(context, email, origin, context.now())
  if (!link) return
  // No name: whoever signed up with this address chose it, and may be a stranger.
  await context.mail?.send({
    to: email,
    subject: 'Choose a new password for Gym Attendance',
    text: [
      'Open this link to choose a new password. It works once, for an hour.',
      link,
      'If you did not ask for it, ignore this e-mail. Your password stays as it is.',
    ].join('\n\n'),
  })
}

/** The columns of a new password, which also ends any link that is still open. */
export const withPassword = async (password: string): Promise<Partial<UserRow>> => ({
  passwordHash: await hashPassword(password),
  resetDigest: null,
  resetExpiresAt: null,
})

export async function redeemResetLink(
  context: Context,
  token: string,
  changes: Partial<UserRow>,
): Promise<UserRow> {
  const user = await context.db
    .updateTable('users')
    .set(changes)
    .where('resetDigest', '=', context.vault.digest('reset', token))
    .where('resetExpiresAt', '>', context.now())
    .returningAll()
    .executeTakeFirst()
  if (!user)
    throw new HttpError(404, 'no_reset', 'This link has been used or has expired. Ask for a new one.')
  return user
}
