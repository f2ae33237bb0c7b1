import type { Readable } from 'node:stream'
import type { PersonHours, PunchEntry, ShiftEntry } from '@gym/domain/api/shifts'
import type { DayRange } from '@gym/domain/days'
import { DELETED_PERSON, SHIFT_FLAG_MESSAGES } from '@gym/domain/messages'
import { isFlagged } from '../shifts/shift-views.ts'
import { csvStream, inHours, type CsvColumns, type CsvFormat, type CsvOptions } from './csv.ts'
import type { Per } from './hours-list.ts'

type Worker = Pick<PersonHours, 'name' | 'personId'>

const NAME: CsvColumns<Worker> = { Name: ({ name }) => name ?? DELETED_PERSON }

/** Tells namesakes apart. */
const PERSON_ID: CsvColumns<Worker> = { 'Person id': ({ personId }) => personId }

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

const punchInWords = ({ kind, at, by, receivedAt, reason }: PunchEntry, format: CsvFormat): string =>
  `${kind} ${format.dateTime(at)} by ${by ?? DELETED_PERSON}, arrived ${format.dateTime(receivedAt)}${reason ? ` (${reason})` : ''}`

type ShiftLine = ShiftEntry & Worker & { uncheckedMinutes: number }

const SHIFT_COLUMNS: CsvColumns<ShiftLine> = {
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
  'Clock in offset': ({ clockIn }, format) => format.offset(clockIn),
  'Clock out offset': ({ clockOut }, format) => format.offset(clockOut),
  Punches: ({ punches }, format) => punches.map((punch) => punchInWords(punch, format)).join('; '),
}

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
        uncheckedMinutes: isFlagged(shift) ? shift.minutes : 0,
      })),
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
    ...UNCHECKED,
  }
  return csvStream(
    columns,
    batches((person) => [person]),
    options,
  )
}
