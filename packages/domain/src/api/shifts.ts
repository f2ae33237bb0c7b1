import { z } from 'zod'
import { DIRECTIONS } from '../scan.ts'
import { SHIFT_FLAGS } from '../shifts.ts'
import { DAY } from '../time.ts'
import { endpoint, type ResponseOf } from './endpoint.ts'
import { csvQuery, givenInstant, id, instant, reason, reportRange } from './fields.ts'
import { scanUpload } from './sync.ts'

const times = { clockIn: instant, clockOut: instant.nullable() }

const shiftEntry = z
  .object({
    id,
    ...times,
    source: z.enum(['scan', 'button', 'owner']),
    autoClosed: z.boolean(),
    flags: z.array(z.enum(SHIFT_FLAGS)),
    minutes: z.int().describe('Inside the range that was asked for'),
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
  minutes: z.int().describe("Elapsed, cut at the range's edges, without a shift that is still open"),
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
  summary: 'Clock yourself in or out. Refused if you already are, so it is safe to repeat',
  access: 'scan',
  body: z.object({ direction: z.enum(DIRECTIONS) }),
  response: z.object({ scan: scanUpload.describe('The press as stored. Push it again after a restore') }),
})

export const correctShift = endpoint({
  method: 'POST',
  path: '/gyms/:id/people/:pid/shifts',
  summary: 'Add a shift, or correct or remove one. The original stays visible',
  access: 'manage',
  body: z
    .object({
      shiftId: id.optional().describe('Left out to add a shift'),
      clockIn: givenInstant,
      clockOut: givenInstant,
      removed: z.boolean().optional(),
      reason,
    })
    .refine(
      ({ clockIn, clockOut }) => {
        const length = Date.parse(clockOut) - Date.parse(clockIn)
        return length > 0 && length <= DAY
      },
      { path: ['clockOut'], error: 'Must be after the start, by 24 hours at most' },
    ),
})

export const exportHours = endpoint({
  method: 'GET',
  path: '/gyms/:id/reports/hours.csv',
  summary: 'The hours report as a spreadsheet, with a row for each shift or for each person',
  access: 'manage',
  query: hoursFilters.safeExtend({ per: z.enum(['shift', 'person']).default('shift'), ...csvQuery }),
  download: 'text/csv',
})
