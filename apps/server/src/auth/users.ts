import { v7 as uuid } from 'uuid'
import type { Store } from '../db/engine.ts'
import type { UserRow } from '../db/schema.ts'
import { conflict, signedOut, type HttpError } from '../http/errors.ts'

export interface UserDetails {
  name: string
  email: string | null
}

/** An account is found by one of the two, and never by both. */
export type NewUser =
  { name: string; email: string; passwordHash: string } | (UserDetails & { identityDigest: string })

export const emailTaken = (): HttpError =>
  conflict('email_taken', 'This e-mail address already has an account.', 'email')

/** Only accounts with a password are found this way. */
export const findUserByEmail = ({ db, vault }: Store, email: string): Promise<UserRow | undefined> =>
  db
    .selectFrom('users')
    .selectAll()
    .where('emailDigest', '=', vault.digest('email', email))
    .executeTakeFirst()

export const requireUser = ({ db }: Store, userId: string): Promise<UserRow> =>
  db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow(signedOut)

/** False if the password has changed since `user` was read. If not, a change waits for this transaction to end. */
export async function holdPassword({ db }: Store, { id, passwordHash }: UserRow): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('users')
    .set({ passwordHash })
    .where('id', '=', id)
    .where('passwordHash', '=', passwordHash)
    .executeTakeFirstOrThrow()
  return numUpdatedRows > 0n
}

export const detailsOf = ({ vault }: Store, { id, details }: UserRow): UserDetails =>
  vault.unseal(details, id)

export const readUserDetails = async (store: Store, userId: string): Promise<UserDetails> =>
  detailsOf(store, await requireUser(store, userId))

export async function insertUser({ db, vault }: Store, user: NewUser, createdAt: number): Promise<string> {
  const id = uuid()
  const details = vault.seal({ name: user.name, email: user.email } satisfies UserDetails, id)
  const credentials =
    'passwordHash' in user
      ? { emailDigest: vault.digest('email', user.email), passwordHash: user.passwordHash }
      : { identityDigest: user.identityDigest }
  const created = await db
    .insertInto('users')
    .values({ id, details, createdAt, ...credentials })
    .onConflict((taken) => taken.doNothing())
    .returning('id')
    .executeTakeFirst()
  if (!created) throw emailTaken()
  return id
}
