import { getDashboard, type Dashboard } from '@gym/domain/api/check-ins'
import type { Calendar } from '@gym/domain/calendar'
import { monthOf, weekOf, type Day } from '@gym/domain/days'
import { DAY, toIso, type Span } from '@gym/domain/time'
import { sql } from 'kysely'
import { lossesReaching } from '../backup/losses.ts'
import { hasCheckIns } from '../check-ins/counts.ts'
import { recentCheckIns } from '../check-ins/recent-check-ins.ts'
import type { Context } from '../context.ts'
import { route } from '../http/route.ts'
import { readShifts } from '../shifts/read-shifts.ts'
import { hoursSummary } from '../shifts/shift-views.ts'
import { personNames, type Labels } from './labels.ts'
import { waitingConflicts } from './scan-list.ts'
import { listedSessions } from './session-list.ts'

const LOSS_SHOWN_FOR = 7 * DAY
const BUSIEST = 5
const BUSIEST_FIRST = sql`attended desc, "startsAt" desc`

export const dashboardRoute = route(getDashboard, async ({ caller: { gym } }, context) => {
  const calendar = context.calendarOf(gym)
  const today = calendar.dayOf(context.now())
  const [week, month] = [weekOf(today, gym.weekStartsOn), monthOf(today)]
  const names = personNames(context, gym.id)

  const sessionsSince = ({ from }: { from: Day }): Promise<SessionFigures> =>
    sessionFigures(context, gym.id, names, calendar.spanOf({ from, to: today }))

  const checkIns = await recentCheckIns(context, gym)
  const { conflicts } = await waitingConflicts(context, gym.id)
    .select(({ fn }) => fn.countAll<number>().as('conflicts'))
    .executeTakeFirstOrThrow()
  const [loss] = await lossesReaching(context, gym.id, context.now() - LOSS_SHOWN_FOR)
  return {
    hasCheckIns: await hasCheckIns(context, gym.id),
    day: { ...checkIns.day, ...(await sessionsSince({ from: today })) },
    week: { ...checkIns.week, ...(await sessionsSince(week)) },
    month: { ...checkIns.month, ...(await sessionsSince(month)) },
    heat: checkIns.heat,
    hours: await staffHours(context, gym.id, names, calendar, calendar.spanOf(week)),
    conflicts,
    lostSince: loss && toIso(loss.since),
  }
})

type SessionFigures = Pick<Dashboard['day'], 'attendance' | 'busiest'>

async function sessionFigures(
  context: Context,
  gymId: string,
  names: Labels,
  { start, end }: Span,
): Promise<SessionFigures> {
  const attended = context.db
    .selectFrom('sessions')
    .where('gymId', '=', gymId)
    .where('startsAt', '>=', start)
    .where('startsAt', '<', end)
    .where('attended', '>', 0)
  const { total } = await attended
    .select(({ fn }) => fn.sum<number | null>('attended').as('total'))
    .executeTakeFirstOrThrow()
  const busiestIds = attended.select('id').orderBy(BUSIEST_FIRST).limit(BUSIEST)
  const busiest = await context.db
    .selectFrom('sessions')
    .selectAll()
    .where('id', 'in', busiestIds)
    .orderBy(BUSIEST_FIRST)
    .execute()
  return { attendance: total ?? 0, busiest: await listedSessions(context, names, busiest) }
}

async function staffHours(
  context: Context,
  gymId: string,
  names: Labels,
  calendar: Calendar,
  span: Span,
): Promise<Dashboard['hours']> {
  const shiftsBy = await readShifts(context, { gymId, span, calendar, now: context.now() })
  const nameOf = await names([...shiftsBy.keys()])
  return [...shiftsBy]
    .map(([id, shifts]) => hoursSummary(id, nameOf(id), shifts, span))
    .sort((a, b) => b.minutes - a.minutes)
}
