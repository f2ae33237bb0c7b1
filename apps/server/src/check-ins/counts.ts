import type { Calendar } from '@gym/domain/calendar'
import { eachDay, type Day, type DayRange } from '@gym/domain/days'
import { MINUTE, type Span } from '@gym/domain/time'
import { sql } from 'kysely'
import type { Store } from '../db/engine.ts'
import type { CheckInCountRow } from '../db/schema.ts'
import type { GymWrite } from '../gyms/write-gym.ts'
import type { ScanChange } from '../scans/save-scans.ts'

const QUARTER = 15 * MINUTE

export const quarterStartOf = (instant: number): number => Math.floor(instant / QUARTER) * QUARTER

/** Keeps the counts in step with the scans, so that no figure has to read a gym's history. */
export async function adjustCheckInCounts(
  { db, gym }: GymWrite,
  changes: readonly ScanChange[],
): Promise<void> {
  const differences = new Map<number, number>()
  for (const { scan, was } of changes) {
    const difference = Number(scan.outcome === 'counted') - Number(was === 'counted')
    if (scan.mode !== 'entry' || difference === 0) continue
    const quarter = quarterStartOf(scan.scannedAt)
    differences.set(quarter, (differences.get(quarter) ?? 0) + difference)
  }
  if (differences.size === 0) return
  await db
    .insertInto('checkInCounts')
    .values([...differences].map(([quarterStart, count]) => ({ gymId: gym.id, quarterStart, count })))
    .onConflict((existing) =>
      existing
        .columns(['gymId', 'quarterStart'])
        .doUpdateSet({ count: sql`"checkInCounts".count + excluded.count` }),
    )
    .execute()
}

/** The quarter hours that begin in the span and had check-ins, in order. */
export const readQuarters = (
  { db }: Store,
  gymId: string,
  { start, end }: Span,
): Promise<Omit<CheckInCountRow, 'gymId'>[]> =>
  db
    .selectFrom('checkInCounts')
    .select(['quarterStart', 'count'])
    .where('gymId', '=', gymId)
    .where('quarterStart', '>=', start)
    .where('quarterStart', '<', end)
    .orderBy('quarterStart')
    .execute()

export async function countByDay(
  store: Store,
  gymId: string,
  calendar: Calendar,
  range: DayRange,
): Promise<{ day: Day; count: number }[]> {
  const quarters = (await readQuarters(store, gymId, calendar.spanOf(range))).values()
  let quarter = quarters.next().value
  return eachDay(range).map((day) => {
    const { end } = calendar.spanOf({ from: day, to: day })
    let count = 0
    for (; quarter && quarter.quarterStart < end; quarter = quarters.next().value) count += quarter.count
    return { day, count }
  })
}

export const hasCheckIns = async ({ db }: Store, gymId: string): Promise<boolean> =>
  (await db
    .selectFrom('checkInCounts')
    .select('count')
    .where('gymId', '=', gymId)
    .where('count', '>', 0)
    .limit(1)
    .executeTakeFirst()) !== undefined
