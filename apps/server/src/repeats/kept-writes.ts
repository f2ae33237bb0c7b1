import { DAY } from '@gym/domain/time'
import type { Store } from '../db/engine.ts'
import { putRows } from '../db/put-rows.ts'
import type { KeptWriteRow } from '../db/schema.ts'

const KEPT_FOR = DAY
const ANSWER_BYTES = 512 * 1024
const IDS = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g

/** One request under one key. */
export type KeyedWrite = Pick<KeptWriteRow, 'id' | 'deviceDigest' | 'requestDigest'>

export interface KeptAnswer {
  /** The gyms that the write changed. */
  gymIds: string[]
  /** `written` is what the transaction gave, which the route has still to finish. */
  stage: 'written' | 'answered'
  value: unknown
}

export interface KeptWrite {
  requestDigest: string
  answer: KeptAnswer | null
}

export async function findKeptWrite(
  { db, vault }: Store,
  by: 'id' | 'deviceDigest',
  digest: string,
  now: number,
): Promise<KeptWrite | undefined> {
  const row = await db
    .selectFrom('keptWrites')
    .selectAll()
    .where(by, '=', digest)
    .where('expiresAt', '>', now)
    .executeTakeFirst()
  return row && { requestDigest: row.requestDigest, answer: row.answer && vault.unseal(row.answer, row.id) }
}

/** False if the key is taken. While another transaction holds it, this waits to see whether that one commits. */
export async function takeKey({ db }: Store, write: KeyedWrite, now: number): Promise<boolean> {
  const row = { ...write, answer: null, expiresAt: now + KEPT_FOR }
  const taken = await db
    .insertInto('keptWrites')
    .values(row)
    .onConflict((held) => held.column('id').doUpdateSet(row).where('keptWrites.expiresAt', '<=', now))
    .returning('id')
    .executeTakeFirst()
  return taken !== undefined
}

export async function keepAnswer(store: Store, id: string, answer: KeptAnswer, now: number): Promise<void> {
  const text = JSON.stringify(answer)
  if (Buffer.byteLength(text) > ANSWER_BYTES) return
  const sealed = store.vault.sealBytes(Buffer.from(text), id)
  await store.db.updateTable('keptWrites').set({ answer: sealed }).where('id', '=', id).execute()
  const mentions = [...new Set(text.match(IDS))].map((mentionedId) => ({
    mentionedId,
    writeId: id,
    expiresAt: now + KEPT_FOR,
  }))
  await putRows(store, 'keptMentions', mentions, ['mentionedId', 'writeId'])
}

/** Puts the finished answer in place of the one that it was made from, unless that has been erased meanwhile. */
export async function replaceAnswer({ db, vault }: Store, id: string, answer: KeptAnswer): Promise<void> {
  await db
    .updateTable('keptWrites')
    .set({ answer: vault.seal(answer, id) })
    .where('id', '=', id)
    .where('answer', 'is not', null)
    .execute()
}

/** Erases the answers that tell of this person, account or gym. Their keys stay taken. */
export async function eraseAnswersAbout({ db }: Store, id: string): Promise<void> {
  const mentioning = db.selectFrom('keptMentions').select('writeId').where('mentionedId', '=', id)
  await db.updateTable('keptWrites').set({ answer: null }).where('id', 'in', mentioning).execute()
}

export async function eraseEveryAnswer({ db }: Store): Promise<void> {
  await db.updateTable('keptWrites').set({ answer: null }).execute()
}

export async function forgetExpiredWrites({ db, now }: Store & { now(): number }): Promise<void> {
  await db.deleteFrom('keptWrites').where('expiresAt', '<=', now()).execute()
  await db.deleteFrom('keptMentions').where('expiresAt', '<=', now()).execute()
}
