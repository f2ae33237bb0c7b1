import type { Readable } from 'node:stream'
import { setImmediate } from 'node:timers/promises'
import type { ReportFilters } from '@gym/domain/api/reports'
import type { PersonHours, PunchEntry, ShiftEntry } from '@gym/domain/api/shifts'
import type { Calendar } from '@gym/domain/calendar'
import type { DayRange } from '@gym/domain/days'
import { DELETED_PERSON, SHIFT_FLAG_MESSAGES } from '@gym/domain/messages'
import { MINUTE } from '@gym/domain/time'
import type { Context } from '../context.ts'
import type { GymRow } from '../db/schema.ts'
import { requirePerson } from '../people/read-people.ts'
import { readShifts, whoWorkedAround } from '../shifts/read-shifts.ts'
import { hoursSummary, isFlagged, shiftViews } from '../shifts/shift-views.ts'
import { csvStream, type CsvColumns, type CsvFormat, type CsvOptions } from './csv.ts'
import { personNames } from './labels.ts'

type Per = { per: 'shift' | 'person' }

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

type Worker = Pick<PersonHours, 'name' | 'personId'>

const NAME: CsvColumns<Worker> = { Name: ({ name }) => name ?? DELETED_PERSON }

/** Tells namesakes apart. */
const PERSON_ID: CsvColumns<Worker> = { 'Person id': ({ personId }) => personId }

const inHours = (minutes: number): string =>
  `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`

const HOURS: CsvColumns<{ minutes: number }> = {
  'Time zone': (_, format) => format.timeZone,
  'Hours in range (h:mm)': ({ minutes }) => inHours(minutes),
  'Hours in range (decimal)': ({ minutes }, format) => format.decimal(minutes / 60),
}

const UNCHECKED: CsvColumns<{ uncheckedMinutes: number }> = {
  'Of which unchecked (h:mm)': ({ uncheckedMinutes }) => inHours(uncheckedMinutes),
  'Of which unchecked (decimal)': ({ uncheckedMinutes }, format) => format.decimal(uncheckedMinutes / 60),
}

const CUTS = { start: 'Began before the range', end: 'Ends after the range' }

/** Tells apart the two passes of the hour that repeats in autumn. */
function offsetAt(calendar: Calendar, iso: string | null): string {
  if (!iso) return ''
  const minutes = calendar.offsetAt(Date.parse(iso)) / MINUTE
  return `UTC${minutes < 0 ? '-' : '+'}${inHours(Math.abs(minutes))}`
}

const punchInWords = ({ kind, at, by, receivedAt, reason }: PunchEntry, format: CsvFormat): string =>
  `${kind} ${format.dateTime(at)} by ${by ?? DELETED_PERSON}, arrived ${format.dateTime(receivedAt)}${reason ? ` (${reason})` : ''}`

type ShiftLine = ShiftEntry & Worker & { uncheckedMinutes: number }

const shiftColumns = (calendar: Calendar): CsvColumns<ShiftLine> => ({
  ...NAME,
  'Clock in': ({ clockIn }, format) => format.dateTime(clockIn),
  'Clock out': ({ clockOut }, format) => format.dateTime(clockOut),
  ...HOURS,
  Flags: ({ flags }) => flags.map((flag) => SHIFT_FLAG_MESSAGES[flag]).join('; '),
  Correction: ({ correction }) => `${correction?.removed ? 'Removed: ' : ''}${correction?.reason ?? ''}`,
  'Original in': ({ correction }, format) => format.dateTime(correction?.original?.clockIn),
  'Original out': ({ correction }, format) => format.dateTime(correction?.original?.clockOut),
  ...PERSON_ID,
  ...UNCHECKED,
  'Cut at the edge': ({ cut }) => cut && CUTS[cut],
  'Clock in offset': ({ clockIn }) => offsetAt(calendar, clockIn),
  'Clock out offset': ({ clockOut }) => offsetAt(calendar, clockOut),
  Punches: ({ punches }, format) => punches.map((punch) => punchInWords(punch, format)).join('; '),
})

export function hoursCsv(people: AsyncIterable<PersonHours>, options: CsvOptions & DayRange & Per): Readable {
  async function* batches<Row>(rowsOf: (person: PersonHours) => Row[]): AsyncGenerator<Row[]> {
    for await (const person of people) yield rowsOf(person)
  }
  if (options.per === 'shift') {
    const shifts = batches(({ name, personId, shifts }) =>
      shifts.map((shift) => ({
        ...shift,
        name,
        personId,
        uncheckedMinutes: shift.flags.length > 0 ? shift.minutes : 0,
      })),
    )
    return csvStream(shiftColumns(options.calendar), shifts, options)
  }
  const columns: CsvColumns<PersonHours> = {
    ...NAME,
    From: () => options.from,
    To: () => options.to,
    ...HOURS,
    'Flagged shifts': ({ flagged }) => flagged,
    'Still clocked in since': ({ openSince }, format) => format.dateTime(openSince),
    ...PERSON_ID,
    ...UNCHECKED,
  }
  return csvStream(
    columns,
    batches((person) => [person]),
    options,
  )
}
