import { getDashboard, type Dashboard } from '@gym/domain/api/check-ins'
import { monthOf, weekOf, type DayRange } from '@gym/domain/days'
import type { Span } from '@gym/domain/time'
import { hasCheckIns } from '../check-ins/counts.ts'
import { recentCheckIns } from '../check-ins/recent-check-ins.ts'
import type { Context } from '../context.ts'
import { route } from '../http/route.ts'
import { sessionsOf } from '../sessions/read-sessions.ts'
import { attended } from '../sessions/turnout.ts'
import { hoursSummary, readShifts } from '../shifts/read-shifts.ts'
import { personNames, type Labels } from './labels.ts'
import { waitingConflicts } from './scan-list.ts'
import { listedSessions } from './session-list.ts'

const BUSIEST = 5

const busiestFirst = <Session extends { attended: number; startsAt: number }>(
  a: Session,
  b: Session,
): number => b.attended - a.attended || b.startsAt - a.startsAt

export const dashboardRoute = route(getDashboard, async ({ caller: { gym } }, context) => {
  const calendar = context.calendarOf(gym)
  const today = calendar.dayOf(context.now())
  const [week, month] = [weekOf(today, gym.weekStartsOn), monthOf(today)]
  const names = personNames(context, gym.id)

  const sessions = await sessionsOf(context, gym.id)
    .clearSelect()
    .select(['id', 'startsAt', attended])
    .where('startsAt', '>=', calendar.instantOf(week.from < month.from ? week.from : month.from))
    .where('startsAt', '<', calendar.spanOf({ from: today, to: today }).end)
    .execute()
  async function sessionsIn(range: DayRange) {
    const { start } = calendar.spanOf(range)
    const held = sessions.filter((session) => session.startsAt >= start && session.attended > 0)
    const ids = held
      .sort(busiestFirst)
      .slice(0, BUSIEST)
      .map(({ id }) => id)
    const busiest = await context.db
      .selectFrom('sessions')
      .selectAll()
      .select(attended)
      .where(context.engine.among('id', ids))
      .execute()
    return {
      attendance: held.reduce((sum, session) => sum + session.attended, 0),
      busiest: await listedSessions(context, names, busiest.sort(busiestFirst)),
    }
  }

  const checkIns = await recentCheckIns(context, gym)
  const { conflicts } = await waitingConflicts(context, gym.id)
    .select(({ fn }) => fn.countAll<number>().as('conflicts'))
    .executeTakeFirstOrThrow()
  return {
    hasCheckIns: await hasCheckIns(context, gym.id),
    day: { ...checkIns.day, ...(await sessionsIn({ from: today, to: today })) },
    week: { ...checkIns.week, ...(await sessionsIn(week)) },
    month: { ...checkIns.month, ...(await sessionsIn(month)) },
    heat: checkIns.heat,
    hours: await staffHours(context, gym.id, names, calendar.spanOf(week)),
    conflicts,
  }
})

async function staffHours(
  context: Context,
  gymId: string,
  names: Labels,
  span: Span,
): Promise<Dashboard['hours']> {
  const shiftsBy = await readShifts(context, { gymId, span, now: context.now() })
  const nameOf = await names([...shiftsBy.keys()])
  return [...shiftsBy]
    .map(([id, shifts]) => hoursSummary(id, nameOf(id), shifts, span))
    .sort((a, b) => b.minutes - a.minutes)
}
