import { randomUUID, timingSafeEqual } from 'node:crypto'
import type { Store } from '../db/engine.ts'

// The link's token is derived from a stored seed, so every process prints the same one. Using it erases the seed.
const SEED = 'firstAccountSeed'

const tokenFrom = ({ vault }: Store, seed: string): string => vault.digest('first account', seed)

export const hasAccounts = async ({ db }: Store): Promise<boolean> =>
  (await db.selectFrom('users').select('id').limit(1).executeTakeFirst()) !== undefined

/** Stands in for an invitation while there is nobody to send one. */
export async function firstAccountToken(store: Store): Promise<string | undefined> {
  if (await hasAccounts(store)) return undefined
  const { value } = await store.db
    .insertInto('serverFacts')
    .values({ name: SEED, value: randomUUID() })
    .onConflict((present) => present.column('name').doUpdateSet({ name: SEED }))
    .returning('value')
    .executeTakeFirstOrThrow()
  return tokenFrom(store, value)
}

/** Call it in a transaction. Of two who bring the token together, it is true for one. */
export async function spendFirstAccountToken(store: Store, token: string): Promise<boolean> {
  const { db } = store
  const seed = await db.selectFrom('serverFacts').select('value').where('name', '=', SEED).executeTakeFirst()
  if (!seed || !isSame(Buffer.from(token), Buffer.from(tokenFrom(store, seed.value)))) return false
  const { numDeletedRows } = await db
    .deleteFrom('serverFacts')
    .where('name', '=', SEED)
    .where('value', '=', seed.value)
    .executeTakeFirstOrThrow()
  return numDeletedRows > 0
}

export async function voidFirstAccountToken({ db }: Store): Promise<void> {
  await db.deleteFrom('serverFacts').where('name', '=', SEED).execute()
}

const isSame = (one: Buffer, other: Buffer): boolean =>
  one.length === other.length && timingSafeEqual(one, other)
