import { z } from 'zod'
import { PUNCH_SOURCES } from '../recorded-shifts.ts'
import { DIRECTIONS } from '../scan.ts'
import { SHIFT_FLAGS } from '../shift-flags.ts'
import { endpoint, type ResponseOf } from './endpoint.ts'
import { csvQuery, givenInstant, id, instant, reason, reportRange } from './fields.ts'
import { scanUpload } from './sync.ts'

const times = { clockIn: instant, clockOut: instant.nullable() }

const punch = z
  .object({
    id,
    at: instant,
    kind: z.enum([...DIRECTIONS, 'undone']).describe('An undone punch is listed only if it was undone late'),
    source: z.enum(PUNCH_SOURCES),
    startsShift: z.boolean().describe('The person said "I am starting now"'),
    by: z.string().nullable().describe('The name of whoever scanned, pressed or added it. Null once deleted'),
    receivedAt: instant,
    reason: z.string().nullable().describe('Why the owner added it'),
  })
  .meta({ id: 'Punch' })
export type PunchEntry = z.output<typeof punch>

const shiftEntry = z
  .object({
    id,
    ...times,
    source: z.enum(PUNCH_SOURCES),
    autoClosed: z.boolean(),
    flags: z.array(z.enum(SHIFT_FLAGS)).describe('Why to look at it before paying. Empty once checked'),
    checked: z.boolean().describe('The owner said that it looks right, and it has not changed since'),
    minutes: z.int().describe('Inside the range that was asked for'),
    cut: z.enum(['start', 'end']).nullable().describe('The side of it that lies outside the range'),
    punches: z.array(punch),
    correction: z
      .object({
        reason: z.string(),
        removed: z.boolean(),
        madeAt: instant,
        original: z.object(times).nullable(),
      })
      .nullable(),
  })
  .meta({ id: 'ShiftEntry' })
export type ShiftEntry = z.output<typeof shiftEntry>

const hours = z.object({
  minutes: z.int().describe("The sum of the shifts' minutes. A shift that is still open has none"),
  uncheckedMinutes: z.int().describe('The part of `minutes` that is in flagged shifts'),
  shifts: z.array(shiftEntry),
})
export type Hours = z.output<typeof hours>

export type PersonHours = ResponseOf<typeof getHours>['people'][number]

const hoursFilters = reportRange.safeExtend({ personId: id.optional() })

export const getHours = endpoint({
  method: 'GET',
  path: '/gyms/:id/reports/hours',
  summary: "Each person's hours over the gym's days, both ends included",
  access: 'manage',
  query: hoursFilters.safeExtend({
    per: z.enum(['shift', 'person']).default('shift').describe('With `person`, the shifts are left out'),
  }),
  response: z.object({
    timeZone: z.string(),
    people: z.array(
      hours.extend({
        personId: id.nullable().describe('Null once deleted'),
        name: z.string().nullable(),
        shiftCount: z.int(),
        flagged: z.int().describe('Shifts with a flag'),
        openSince: instant.nullable(),
      }),
    ),
  }),
})

export const getMyWeek = endpoint({
  method: 'GET',
  path: '/gyms/:id/my-shifts',
  summary: 'Your own hours this week',
  access: 'scan',
  response: hours,
})

export const pressClock = endpoint({
  method: 'POST',
  path: '/gyms/:id/clock',
  summary: 'Clock yourself in or out. Refused if you already are, unless it starts a new shift',
  access: 'scan',
  body: z
    .object({
      direction: z.enum(DIRECTIONS),
      startsShift: z.boolean().optional().describe('Clocks in even though the last shift was never ended'),
    })
    .refine(({ direction, startsShift }) => !startsShift || direction === 'in', {
      path: ['startsShift'],
      error: 'Goes only with the direction `in`',
    }),
  response: z.object({ scan: scanUpload.describe('The press as stored. Push it again after a restore') }),
})

export const addPunch = endpoint({
  method: 'POST',
  path: '/gyms/:id/people/:pid/punches',
  summary: 'Add a punch that was missed. The punches after it pair up again',
  access: 'manage',
  body: z.object({ at: givenInstant, reason }),
  response: z.object({ punch: z.object({ id }) }),
})

export const removePunch = endpoint({
  method: 'DELETE',
  path: '/gyms/:id/punches/:punchId',
  summary: 'Take back a punch that the owner added',
  access: 'manage',
})

const removed = z.boolean().optional().describe('The shift did not happen. Left out, it counts')

export const addShift = endpoint({
  method: 'POST',
  path: '/gyms/:id/people/:pid/shifts',
  summary: 'Add a shift, or give one of theirs both of its times anew',
  access: 'manage',
  body: z.object({
    shiftId: id.optional().describe('Left out to add a shift'),
    clockIn: givenInstant,
    clockOut: givenInstant,
    removed,
    reason,
  }),
})

export const correctShift = endpoint({
  method: 'PATCH',
  path: '/gyms/:id/shifts/:shiftId',
  summary: 'Correct or remove a shift. A time that is left out stays, and the original stays visible',
  access: 'manage',
  body: z.object({
    clockIn: givenInstant.optional(),
    clockOut: givenInstant
      .optional()
      .describe('Left out of a shift without a clock-out, a punch still ends it'),
    removed,
    reason,
  }),
})

export const checkShift = endpoint({
  method: 'PUT',
  path: '/gyms/:id/shifts/:shiftId/check',
  summary: '"Looks right": clears the flags until the shift changes. Refused unless it has the times given',
  access: 'manage',
  body: z.object({ clockIn: givenInstant, clockOut: givenInstant.nullable() }),
})

export const uncheckShift = endpoint({
  method: 'DELETE',
  path: '/gyms/:id/shifts/:shiftId/check',
  summary: 'Take back "Looks right"',
  access: 'manage',
})

export const exportHours = endpoint({
  method: 'GET',
  path: '/gyms/:id/reports/hours.csv',
  summary: 'The hours report as a spreadsheet, with a row for each shift or for each person',
  access: 'manage',
  query: hoursFilters.safeExtend({ per: z.enum(['shift', 'person']).default('shift'), ...csvQuery }),
  download: 'text/csv',
})
