import { randomBytes } from 'node:crypto'
import { signPass, type PassKey } from '@gym/domain/pass'
import type { Store } from '../db/engine.ts'
import type { GymRow } from '../db/schema.ts'

export type KeyedGym = Pick<GymRow, 'id' | 'keyVersion'>

/** Newest first. Old keys stay: printed passes use them, and they tell an old pass from a fake one. */
export async function readPassKeys({ db, vault }: Store, gym: KeyedGym): Promise<PassKey[]> {
  const rows = await db
    .selectFrom('passKeys')
    .select(['version', 'key'])
    .where('gymId', '=', gym.id)
    // A key made since the caller was let in may be one that they must not have.
    .where('version', '<=', gym.keyVersion)
    .orderBy('version', 'desc')
    .execute()
  return rows.map(({ version, key }) => ({ version, key: vault.unseal(key, `${gym.id} ${version}`) }))
}

export async function createPassKey({ db, vault }: Store, { id, keyVersion }: KeyedGym): Promise<void> {
  const key = vault.seal(randomBytes(32).toString('hex'), `${id} ${keyVersion}`)
  await db.insertInto('passKeys').values({ gymId: id, version: keyVersion, key }).execute()
}

export type CodeMaker = (person: { id: string; codeVersion: number; keyVersion: number }) => string

export async function codeMaker(store: Store, gym: KeyedGym): Promise<CodeMaker> {
  const keys = new Map((await readPassKeys(store, gym)).map(({ version, key }) => [version, key]))
  return ({ id, codeVersion, keyVersion }) => {
    const key = keys.get(keyVersion)
    if (!key) throw new Error(`Pass key ${keyVersion} is missing`)
    return signPass({ gymId: gym.id, personId: id, codeVersion }, key)
  }
}
