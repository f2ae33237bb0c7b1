import type { Store } from '../db/engine.ts'
import type { ScanRow } from '../db/schema.ts'

export const distinct = (ids: (string | null | undefined)[]): string[] =>
  [...new Set(ids)].filter((id) => id != null)

/** Those of the ids that are scans of this gym, by id. */
export async function readScans(
  { db, engine }: Store,
  gymId: string,
  ids: readonly string[],
): Promise<Map<string, ScanRow>> {
  // The gym is checked here, not in the query, where it would tempt SQLite to walk all of the gym's scans.
  const rows = await db.selectFrom('scans').selectAll().where(engine.among('id', ids)).execute()
  return new Map(rows.filter((row) => row.gymId === gymId).map((row) => [row.id, row]))
}

/** Accepted scans that nothing bars. Whether each counts depends only on the others. */
export const selectContenders = ({ db }: Store) =>
  db
    .selectFrom('scans')
    .selectAll()
    .where('result', '=', 'accepted')
    .where('outcome', 'in', ['counted', 'duplicate'])

export const isContender = ({ result, outcome }: ScanRow): boolean =>
  result === 'accepted' && (outcome === 'counted' || outcome === 'duplicate')
