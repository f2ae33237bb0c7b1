import type { Readable } from 'node:stream'
import { setImmediate } from 'node:timers/promises'
import type { ReportFilters } from '@gym/domain/api/reports'
import type { PersonHours, ShiftEntry } from '@gym/domain/api/shifts'
import type { DayRange } from '@gym/domain/days'
import { DELETED_PERSON, SHIFT_FLAG_MESSAGES } from '@gym/domain/messages'
import type { Context } from '../context.ts'
import type { GymRow } from '../db/schema.ts'
import { requirePerson } from '../people/read-people.ts'
import { hoursSummary, hoursView, readShifts, whoWorkedAround } from '../shifts/read-shifts.ts'
import { csvStream, type CsvColumns, type CsvOptions } from './csv.ts'
import { personNames } from './labels.ts'

type Per = { per: 'shift' | 'person' }

/** In name order. One person's shifts are read at a time, so a long range holds up no other request. */
export async function hoursList(
  context: Context,
  gym: GymRow,
  { personId: only, per, ...range }: ReportFilters & Per,
): Promise<AsyncIterable<PersonHours>> {
  const span = context.calendarOf(gym).spanOf(range)
  const now = context.now()
  const ids = only
    ? [(await requirePerson(context, gym.id, only)).id]
    : await whoWorkedAround(context, gym.id, span)
  const nameOf = await personNames(context, gym.id)(ids)
  ids.sort((a, b) => (nameOf(a) ?? '').localeCompare(nameOf(b) ?? ''))

  return (async function* () {
    for (const personId of ids) {
      const shifts = (await readShifts(context, { gymId: gym.id, personId, span, now })).get(personId)
      if (!shifts) continue
      yield {
        ...hoursSummary(personId, nameOf(personId), shifts, span),
        shiftCount: shifts.filter(({ correction }) => !correction?.removed).length,
        flagged: shifts.filter(({ flags }) => flags.length > 0).length,
        shifts: per === 'shift' ? hoursView(shifts, span).shifts : [],
      }
      await setImmediate()
    }
  })()
}

type Worker = Pick<PersonHours, 'name' | 'personId'>

const NAME: CsvColumns<Worker> = { Name: ({ name }) => name ?? DELETED_PERSON }

/** Tells namesakes apart. */
const PERSON_ID: CsvColumns<Worker> = { 'Person id': ({ personId }) => personId }

const HOURS: CsvColumns<{ minutes: number }> = {
  'Time zone': (_, format) => format.timeZone,
  'Hours in range (h:mm)': ({ minutes }) =>
    `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`,
  'Hours in range (decimal)': ({ minutes }, format) => format.decimal(minutes / 60),
}

const SHIFT_COLUMNS: CsvColumns<ShiftEntry & Worker> = {
  ...NAME,
  'Clock in': ({ clockIn }, format) => format.dateTime(clockIn),
  'Clock out': ({ clockOut }, format) => format.dateTime(clockOut),
  ...HOURS,
  Flags: ({ flags }) => flags.map((flag) => SHIFT_FLAG_MESSAGES[flag]).join('; '),
  Correction: ({ correction }) => `${correction?.removed ? 'Removed: ' : ''}${correction?.reason ?? ''}`,
  'Original in': ({ correction }, format) => format.dateTime(correction?.original?.clockIn),
  'Original out': ({ correction }, format) => format.dateTime(correction?.original?.clockOut),
  ...PERSON_ID,
}

export function hoursCsv(people: AsyncIterable<PersonHours>, options: CsvOptions & DayRange & Per): Readable {
  async function* batches<Row>(rowsOf: (person: PersonHours) => Row[]): AsyncGenerator<Row[]> {
    for await (const person of people) yield rowsOf(person)
  }
  if (options.per === 'shift') {
    const shifts = batches(({ name, personId, shifts }) =>
      shifts.map((shift) => ({ ...shift, name, personId })),
    )
    return csvStream(SHIFT_COLUMNS, shifts, options)
  }
  const columns: CsvColumns<PersonHours> = {
    ...NAME,
    From: () => options.from,
    To: () => options.to,
    ...HOURS,
    'Flagged shifts': ({ flagged }) => flagged,
    'Still clocked in since': ({ openSince }, format) => format.dateTime(openSince),
    ...PERSON_ID,
  }
  return csvStream(
    columns,
    batches((person) => [person]),
    options,
  )
}
