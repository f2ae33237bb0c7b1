import { randomBytes } from 'node:crypto'
import { HOUR } from '@gym/domain/time'
import type { ExpressionBuilder } from 'kysely'
import type { Context } from '../context.ts'
import type { Store } from '../db/engine.ts'
import type { Tables, UserRow } from '../db/schema.ts'
import { HttpError } from '../http/errors.ts'
import { hashPassword } from './passwords.ts'
import { findUserByEmail } from './users.ts'

export const NO_RESET_LINK = { resetDigest: null, resetExpiresAt: null }

const newToken = (): string => randomBytes(24).toString('base64url')

const linkTo = (origin: string, token: string): string => `${origin}/new-password/${token}`

const deadLink = (): HttpError =>
  new HttpError(404, 'no_reset', 'This link has been used or has expired. Ask for a new one.')

/** Replaces any earlier link, unless the address or the password has changed since `user` was read. */
async function storeToken({ db, vault }: Store, user: UserRow, token: string, now: number): Promise<void> {
  await db
    .updateTable('users')
    .set({ resetDigest: vault.digest('reset', token), resetExpiresAt: now + HOUR })
    .where('id', '=', user.id)
    .where('emailDigest', '=', user.emailDigest)
    .where('passwordHash', '=', user.passwordHash)
    .execute()
}

/** Null if the address has no account. */
export async function createResetLink(
  store: Store,
  email: string,
  origin: string,
  now: number,
): Promise<string | null> {
  const user = await findUserByEmail(store, email)
  if (!user) return null
  const token = newToken()
  await storeToken(store, user, token, now)
  return linkTo(origin, token)
}

/** The link before it lasts until the mail server has taken this one. */
export async function mailResetLink(context: Context, email: string, origin: string): Promise<void> {
  const user = await findUserByEmail(context, email)
  if (!user) return
  const token = newToken()
  // No name: whoever signed up with this address chose it, and may be a stranger.
  const isSent = await context.mail?.send({
    to: email,
    subject: 'Choose a new password for Gym Attendance',
    text: [
      'Open this link to choose a new password. It works once, for an hour.',
      linkTo(origin, token),
      'If you did not ask for it, ignore this e-mail. Your password stays as it is.',
    ].join('\n\n'),
  })
  if (isSent) await storeToken(context, user, token, context.now())
}

/** The columns of a new password, which also ends any link that is still open. */
export const withPassword = async (password: string): Promise<Partial<UserRow>> => ({
  passwordHash: await hashPassword(password),
  ...NO_RESET_LINK,
})

const holdsLink =
  ({ vault, now }: Context, token: string) =>
  (column: ExpressionBuilder<Tables, 'users'>) =>
    column('resetDigest', '=', vault.digest('reset', token)).and('resetExpiresAt', '>', now())

export const requireResetLink = (context: Context, token: string): Promise<UserRow> =>
  context.db
    .selectFrom('users')
    .selectAll()
    .where(holdsLink(context, token))
    .executeTakeFirstOrThrow(deadLink)

export const redeemResetLink = (
  context: Context,
  token: string,
  changes: Partial<UserRow>,
): Promise<UserRow> =>
  context.db
    .updateTable('users')
    .set(changes)
    .where(holdsLink(context, token))
    .returningAll()
    .executeTakeFirstOrThrow(deadLink)
