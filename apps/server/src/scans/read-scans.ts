import type { Store } from '../db/engine.ts'
import { isInGym } from '../db/in-gym.ts'
import { prepared, type Querying } from '../db/prepared.ts'
import type { ScanRow } from '../db/schema.ts'

export const distinct = (ids: (string | null | undefined)[]): string[] =>
  [...new Set(ids)].filter((id) => id != null)

const scansById = prepared(({ db, engine }, { gymId, ids }: { gymId: string; ids: readonly string[] }) =>
  db.selectFrom('scans').selectAll().where(engine.among('id', ids)).where(isInGym(gymId)),
)

/** Those of the ids that are scans of this gym, by id. */
export async function readScans(
  store: Store,
  gymId: string,
  ids: readonly string[],
): Promise<Map<string, ScanRow>> {
  const rows = await scansById(store, { gymId, ids })
  return new Map(rows.map((row) => [row.id, row]))
}

/** Accepted scans that nothing bars. Whether each counts depends only on the others. */
export const selectContenders = ({ db }: Querying) =>
  db
    .selectFrom('scans')
    .selectAll()
    .where('result', '=', 'accepted')
    .where('outcome', 'in', ['counted', 'duplicate'])

export const isContender = ({ result, outcome }: ScanRow): boolean =>
  result === 'accepted' && (outcome === 'counted' || outcome === 'duplicate')
