import type { HoursReport } from '@gym/domain/api/shifts'
import type { Calendar } from '@gym/domain/calendar'
import type { DayRange } from '@gym/domain/days'
import { DELETED_PERSON, SHIFT_FLAG_MESSAGES } from '@gym/domain/messages'
import Papa from 'papaparse'
import type { Context } from '../context.ts'
import type { GymRow } from '../db/schema.ts'
import { readPeople } from '../people/read-people.ts'
import { hoursView, readShifts } from './read-shifts.ts'

export async function hoursReport(context: Context, gym: GymRow, range: DayRange): Promise<HoursReport> {
  const span = context.calendarOf(gym).spanOf(range)
  const shiftsBy = await readShifts(context, { gymId: gym.id, span, now: context.now() })
  const named = await readPeople(context, gym.id, [...shiftsBy.keys()])
  const people = [...shiftsBy].map(([id, shifts]) => {
    const person = named.get(id)
    return { personId: person?.id ?? null, name: person?.name ?? null, ...hoursView(shifts, span) }
  })
  return { timeZone: gym.timeZone, people: people.sort((a, b) => (a.name ?? '').localeCompare(b.name ?? '')) }
}

const HOURS = ['Hours in range (h:mm)', 'Hours in range (decimal)']

const hoursCells = (minutes: number): string[] => [
  `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`,
  (minutes / 60).toFixed(2),
]

export function hoursCsv(
  { timeZone, people }: HoursReport,
  calendar: Calendar,
  { per, from, to }: DayRange & { per: 'shift' | 'person' },
): Buffer {
  const local = (iso: string | null | undefined): string =>
    iso ? `${calendar.dayOf(Date.parse(iso))} ${calendar.timeOf(Date.parse(iso))}` : ''
  const rows =
    per === 'person'
      ? [
          ['Name', 'From', 'To', 'Time zone', ...HOURS],
          ...people.map(({ name, minutes }) => [
            name ?? DELETED_PERSON,
            from,
            to,
            timeZone,
            ...hoursCells(minutes),
          ]),
        ]
      : [
          [
            'Name',
            'Clock in',
            'Clock out',
            'Time zone',
            ...HOURS,
            'Flags',
            'Correction',
            'Original in',
            'Original out',
          ],
          ...people.flatMap(({ name, shifts }) =>
            shifts.map(({ clockIn, clockOut, minutes, flags, correction }) => [
              name ?? DELETED_PERSON,
              local(clockIn),
              local(clockOut),
              timeZone,
              ...hoursCells(minutes),
              flags.map((flag) => SHIFT_FLAG_MESSAGES[flag]).join('; '),
              `${correction?.removed ? 'Removed: ' : ''}${correction?.reason ?? ''}`,
              local(correction?.original?.clockIn),
              local(correction?.original?.clockOut),
            ]),
          ),
        ]
  // The byte order mark makes Excel read UTF-8. Quotes keep a name whole where Excel splits on semicolons.
  return Buffer.from(Papa.BYTE_ORDER_MARK + Papa.unparse(rows, { escapeFormulae: true, quotes: true }))
}
