import { setImmediate } from 'node:timers/promises'
import type { ReportFilters } from '@gym/domain/api/reports'
import type { PersonHours } from '@gym/domain/api/shifts'
import type { Context } from '../context.ts'
import type { GymRow } from '../db/schema.ts'
import { requirePerson } from '../people/read-people.ts'
import { readShifts, whoWorkedAround } from '../shifts/read-shifts.ts'
import { hoursSummary, isFlagged, shiftViews } from '../shifts/shift-views.ts'
import { personNames } from './labels.ts'

export type Per = { per: 'shift' | 'person' }

/** In name order. One person's shifts are read at a time, so a long range holds up no other request. */
export async function hoursList(
  context: Context,
  gym: GymRow,
  { personId: only, per, ...range }: ReportFilters & Per,
): Promise<AsyncIterable<PersonHours>> {
  const calendar = context.calendarOf(gym)
  const span = calendar.spanOf(range)
  const now = context.now()
  const ids = only
    ? [(await requirePerson(context, gym.id, only)).id]
    : await whoWorkedAround(context, gym.id, span)
  const nameOf = await personNames(context, gym.id)(ids)
  ids.sort((a, b) => (nameOf(a) ?? '').localeCompare(nameOf(b) ?? ''))

  return (async function* () {
    for (const personId of ids) {
      const shifts = (await readShifts(context, { gymId: gym.id, personId, span, calendar, now })).get(
        personId,
      )
      if (!shifts) continue
      yield {
        ...hoursSummary(personId, nameOf(personId), shifts, span),
        shiftCount: shifts.filter(({ correction }) => !correction?.removed).length,
        flagged: shifts.filter(isFlagged).length,
        shifts: per === 'shift' ? await shiftViews(context, gym.id, shifts, span) : [],
      }
      await setImmediate()
    }
  })()
}
