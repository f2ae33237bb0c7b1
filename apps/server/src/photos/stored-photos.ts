import type { Store } from '../db/engine.ts'
import { putRows } from '../db/put-rows.ts'

const sealedFor = (personId: string): string => `photo of ${personId}`

export async function readPhoto(
  { db, vault }: Store,
  gymId: string,
  personId: string,
): Promise<Buffer | undefined> {
  const row = await db
    .selectFrom('photos')
    .select('image')
    .where('personId', '=', personId)
    .where('gymId', '=', gymId)
    .executeTakeFirst()
  return row && vault.unsealBytes(row.image, sealedFor(personId))
}

export function putPhoto(store: Store, gymId: string, personId: string, jpeg: Buffer): Promise<void> {
  const image = store.vault.sealBytes(jpeg, sealedFor(personId))
  return putRows(store, 'photos', [{ personId, gymId, image }], ['personId'])
}
