import { v7 as uuid } from 'uuid'
import type { Context } from '../context.ts'
import type { Store } from '../db/engine.ts'
import type { UserRow } from '../db/schema.ts'
import { conflict } from '../http/errors.ts'

export interface UserDetails {
  name: string
  email: string | null
}

export const findUserByEmail = ({ db, vault }: Store, email: string): Promise<UserRow | undefined> =>
  db
    .selectFrom('users')
    .selectAll()
    .where('emailDigest', '=', vault.digest('email', email))
    .executeTakeFirst()

export async function readUserDetails({ db, vault }: Store, userId: string): Promise<UserDetails> {
  const { details } = await db
    .selectFrom('users')
    .select('details')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow()
  return vault.unseal(details, userId)
}

export async function createUser(
  { db, vault, now }: Context,
  { name, email }: { name: string; email: string },
  passwordHash: string,
): Promise<string> {
  const id = uuid()
  const details = vault.seal({ name, email } satisfies UserDetails, id)
  const created = await db
    .insertInto('users')
    .values({ id, emailDigest: vault.digest('email', email), passwordHash, details, createdAt: now() })
    .onConflict((taken) => taken.column('emailDigest').doNothing())
    .returning('id')
    .executeTakeFirst()
  if (!created) throw conflict('email_taken', 'This e-mail address already has an account.', 'email')
  return id
}
