import type { Dashboard } from '@gym/domain/api/check-ins'
import {
  addDays,
  daysBetween,
  eachDay,
  monthOf,
  weekdayOf,
  weekOf,
  type Day,
  type DayRange,
} from '@gym/domain/days'
import { DAY, HOUR, type Span } from '@gym/domain/time'
import type { Context } from '../context.ts'
import type { Store } from '../db/engine.ts'
import type { GymRow } from '../db/schema.ts'
import { quarterStartOf, readQuarters } from './counts.ts'

const HEAT_DAYS = 28

type Period = Pick<Dashboard['day'], 'from' | 'count' | 'before' | 'bars'>

const sum = (counts: readonly number[]): number => counts.reduce((total, count) => total + count, 0)
const noHours = (): number[] => Array<number>(24).fill(0)

/** The dashboard's check-in figures, from one read of the counts of last month and this one. */
export async function recentCheckIns(
  context: Context,
  gym: GymRow,
): Promise<Record<'day' | 'week' | 'month', Period> & Pick<Dashboard, 'heat'>> {
  const calendar = context.calendarOf(gym)
  const now = context.now()
  const today = calendar.dayOf(now)
  const thisMonth = monthOf(today)
  const days = { from: monthOf(addDays(thisMonth.from, -1)).from, to: addDays(thisMonth.to, 6) }
  const quarters = await readQuarters(context, gym.id, calendar.spanOf(days))

  const byDay = new Map<number, number[]>()
  for (const { quarterStart, count } of quarters) {
    const wallClock = quarterStart + calendar.offsetAt(quarterStart)
    const [midnight, hour] = [wallClock - (wallClock % DAY), Math.floor((wallClock % DAY) / HOUR)]
    const hours = byDay.get(midnight) ?? noHours()
    hours[hour]! += count
    byDay.set(midnight, hours)
  }
  const hoursOf = (day: Day): number[] => byDay.get(Date.parse(day)) ?? noHours()

  /** Only the last, broken quarter hour is read from the scans. */
  async function countIn({ start, end }: Span): Promise<number> {
    const lastQuarter = quarterStartOf(end)
    const whole = quarters.filter(({ quarterStart }) => start <= quarterStart && quarterStart < lastQuarter)
    return (
      sum(whole.map(({ count }) => count)) + (await countScans(context, gym.id, { start: lastQuarter, end }))
    )
  }

  async function period(periodOf: (day: Day) => DayRange): Promise<Period> {
    const range = periodOf(today)
    const previous = periodOf(addDays(range.from, -1))
    const { start, end } = calendar.spanOf(previous)
    const samePoint = calendar.instantOf(
      addDays(previous.from, daysBetween(range.from, today)),
      calendar.timeOf(now),
    )
    const bars = range.from === range.to ? hoursOf(today) : eachDay(range).map((day) => sum(hoursOf(day)))
    return {
      from: range.from,
      bars,
      count: sum(bars),
      before: await countIn({ start, end: Math.min(samePoint, end) }),
    }
  }

  const heat = Array.from({ length: 7 }, noHours)
  for (const day of eachDay({ from: addDays(today, 1 - HEAT_DAYS), to: today })) {
    const row = heat[(weekdayOf(day) - gym.weekStartsOn + 7) % 7]!
    hoursOf(day).forEach((count, hour) => (row[hour]! += count))
  }

  return {
    day: await period((day) => ({ from: day, to: day })),
    week: await period((day) => weekOf(day, gym.weekStartsOn)),
    month: await period(monthOf),
    heat,
  }
}

async function countScans({ db }: Store, gymId: string, { start, end }: Span): Promise<number> {
  const { count } = await db
    .selectFrom('scans')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('gymId', '=', gymId)
    .where('scannedAt', '>=', start)
    .where('scannedAt', '<', end)
    .where('mode', '=', 'entry')
    .where('outcome', '=', 'counted')
    .executeTakeFirstOrThrow()
  return count
}
