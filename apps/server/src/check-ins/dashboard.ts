import { getDashboard } from '@gym/domain/api/check-ins'
import { addDays, daysBetween, monthOf, weekOf, type Day, type DayRange } from '@gym/domain/days'
import type { Span } from '@gym/domain/time'
import type { Store } from '../db/engine.ts'
import { route } from '../http/route.ts'
import { countByDay, quarterStartOf, readQuarters } from './counts.ts'

export const dashboardRoute = route(getDashboard, async ({ caller: { gym } }, context) => {
  const calendar = context.calendarOf(gym)
  const now = context.now()
  const today = calendar.dayOf(now)

  async function period(periodOf: (day: Day) => DayRange, barsOf: (range: DayRange) => Promise<number[]>) {
    const range = periodOf(today)
    const previous = periodOf(addDays(range.from, -1))
    const { start, end } = calendar.spanOf(previous)
    const samePoint = calendar.instantOf(
      addDays(previous.from, daysBetween(range.from, today)),
      calendar.timeOf(now),
    )
    const before = await countIn(context, gym.id, { start, end: Math.min(samePoint, end) })
    const bars = await barsOf(range)
    return { from: range.from, bars, before, count: bars.reduce((sum, count) => sum + count, 0) }
  }

  const byDay = async (range: DayRange) =>
    (await countByDay(context, gym.id, calendar, range)).map(({ count }) => count)
  async function byHour(range: DayRange): Promise<number[]> {
    const hours = Array<number>(24).fill(0)
    for (const { quarterStart, count } of await readQuarters(context, gym.id, calendar.spanOf(range))) {
      const hour = Number.parseInt(calendar.timeOf(quarterStart))
      hours[hour] = (hours[hour] ?? 0) + count
    }
    return hours
  }

  const any = await context.db
    .selectFrom('checkInCounts')
    .select('count')
    .where('gymId', '=', gym.id)
    .where('count', '>', 0)
    .limit(1)
    .executeTakeFirst()
  return {
    hasCheckIns: any !== undefined,
    day: await period((day) => ({ from: day, to: day }), byHour),
    week: await period((day) => weekOf(day, gym.weekStartsOn), byDay),
    month: await period(monthOf, byDay),
  }
})

/** For a span that starts on a quarter hour. Only its last, broken quarter is read from the scans. */
async function countIn(store: Store, gymId: string, { start, end }: Span): Promise<number> {
  const lastQuarter = quarterStartOf(end)
  const whole = await readQuarters(store, gymId, { start, end: lastQuarter })
  const { rest } = await store.db
    .selectFrom('scans')
    .select(({ fn }) => fn.countAll<number>().as('rest'))
    .where('gymId', '=', gymId)
    .where('scannedAt', '>=', lastQuarter)
    .where('scannedAt', '<', end)
    .where('mode', '=', 'entry')
    .where('outcome', '=', 'counted')
    .executeTakeFirstOrThrow()
  return whole.reduce((sum, { count }) => sum + count, rest)
}
