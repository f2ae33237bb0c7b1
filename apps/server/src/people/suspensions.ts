import type { findSuspensions } from '@gym/domain/api/bulk'
import type { ResponseOf } from '@gym/domain/api/endpoint'
import { toIso } from '@gym/domain/time'
import type { Store } from '../db/engine.ts'

type Suspensions = ResponseOf<typeof findSuspensions>['suspensions']

/** Those of the people who are suspended, grouped by the moment at which that began, newest first. */
export async function suspensionsOf(
  { db, engine }: Store,
  personIds: readonly string[],
): Promise<Suspensions> {
  const history = await db
    .selectFrom('standings')
    .select(['personId', 'status', 'since'])
    .where(engine.among('personId', personIds))
    .orderBy('seq')
    .execute()
  const began = new Map<string, number>()
  for (const { personId, status, since } of history) {
    if (status !== 'suspended') began.delete(personId)
    else if (!began.has(personId)) began.set(personId, since)
  }
  return [...Map.groupBy(began.keys(), (personId) => began.get(personId)!)]
    .sort(([a], [b]) => b - a)
    .map(([since, together]) => ({ since: toIso(since), personIds: together }))
}
