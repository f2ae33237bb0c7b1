import { getTrends, type Trends } from '@gym/domain/api/trends'
import { attendanceRate, DROP_PERIOD_DAYS, hasDropped } from '@gym/domain/attendance'
import { addDays, weekOf, type Day } from '@gym/domain/days'
import { can } from '@gym/domain/permissions'
import { inactiveReason } from '@gym/domain/person'
import { seriesOf } from '@gym/domain/session'
import type { Context } from '../context.ts'
import type { GymRow, SessionRow } from '../db/schema.ts'
import { route } from '../http/route.ts'
import { readPeople } from '../people/read-people.ts'
import { sessionsOf } from '../sessions/read-sessions.ts'
import { turnoutOf, visitsByPerson } from '../sessions/turnout.ts'
import { personNames } from './labels.ts'

const WEEKS = 12

export const trendsRoute = route(getTrends, async ({ caller: { gym, role, personId } }, context) => {
  const calendar = context.calendarOf(gym)
  const today = calendar.dayOf(context.now())
  const thisWeek = weekOf(today, gym.weekStartsOn).from
  const firstWeek = addDays(thisWeek, -7 * (WEEKS - 1))
  const weeks = Array.from({ length: WEEKS }, (_, index) => addDays(firstWeek, 7 * index))
  const finished = await sessionsOf(context, gym.id)
    .where('cancelled', '=', 0)
    .where('startsAt', '>=', calendar.instantOf(firstWeek))
    .where('startsAt', '<', context.now())
    .where('endsAt', '<=', context.now())
    .$if(!can(role, 'manage'), (all) => all.where('trainerId', '=', personId))
    .orderBy('startsAt', 'desc')
    .execute()
  return {
    weeks,
    series: await weeklyRates(context, gym, finished, weeks),
    dropped: await whoDropped(context, gym, finished, today),
  }
})

/** The series with the most attendees come first, each under its latest spelling. */
async function weeklyRates(
  context: Context,
  gym: GymRow,
  rows: SessionRow[],
  weeks: Day[],
): Promise<Trends['series']> {
  const calendar = context.calendarOf(gym)
  const weekStarts = weeks.map((week) => calendar.instantOf(week))
  const sessions = rows.map((row) => ({
    trainerId: row.trainerId,
    type: row.type,
    title: context.vault.unseal<string>(row.title, row.id),
    week: weekStarts.findLastIndex((start) => start <= row.startsAt),
    ...turnoutOf(row),
  }))
  const nameOf = await personNames(context, gym.id)(sessions.map(({ trainerId }) => trainerId))
  const total = (series: typeof sessions): number =>
    series.reduce((sum, session) => sum + session.attended, 0)
  return [...Map.groupBy(sessions, seriesOf).values()]
    .sort((a, b) => total(b) - total(a))
    .map((series) => {
      const { title, type, trainerId } = series[0]!
      const byWeek = Map.groupBy(series, ({ week }) => week)
      const rates = weeks.map((_, week) => attendanceRate(byWeek.get(week) ?? []))
      return { title, type, trainerId, trainer: nameOf(trainerId), rates }
    })
}

/** The largest drop first. */
async function whoDropped(
  context: Context,
  gym: GymRow,
  sessions: SessionRow[],
  today: Day,
): Promise<Trends['dropped']> {
  const calendar = context.calendarOf(gym)
  // From this time of day, so that each period holds a weekly session exactly four times.
  const periodsAgo = (count: number): number =>
    calendar.instantOf(addDays(today, -count * DROP_PERIOD_DAYS), calendar.timeOf(context.now()))
  const visitsAfter = (start: number, end = Infinity) =>
    visitsByPerson(
      context,
      sessions.filter(({ endsAt }) => start < endsAt && endsAt <= end),
    )
  const lately = await visitsAfter(periodsAgo(1))
  const dropped = [...(await visitsAfter(periodsAgo(2), periodsAgo(1)))]
    .map(([personId, before]) => ({ personId, before, lately: lately.get(personId) ?? 0 }))
    .filter(hasDropped)
    .sort((a, b) => b.before - b.lately - (a.before - a.lately))

  const people = await readPeople(
    context,
    gym.id,
    dropped.map(({ personId }) => personId),
  )
  return dropped.flatMap((visits) => {
    const person = people.get(visits.personId)
    return person && !inactiveReason(person, today) ? { ...visits, name: person.name } : []
  })
}
