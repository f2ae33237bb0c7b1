import { z } from 'zod'
import { endpoint, type ResponseOf } from './endpoint.ts'
import { day, id, instant, reportRange } from './fields.ts'
import { listedSession } from './reports.ts'

export const getCheckInCounts = endpoint({
  method: 'GET',
  path: '/gyms/:id/reports/check-ins',
  summary: "Check-ins on each of the gym's days, both ends included",
  access: 'manage',
  query: reportRange,
  response: z.object({ days: z.array(z.object({ day, count: z.int() })) }),
})

const period = z.object({
  count: z.int(),
  before: z.int().describe('In the period before, up to the same point'),
  bars: z.array(z.int()).describe('By hour for the day; by day for the week and the month'),
  from: day,
  attendance: z.int().describe('At sessions, which are not check-ins'),
  busiest: z.array(listedSession),
})

export const getDashboard = endpoint({
  method: 'GET',
  path: '/gyms/:id/dashboard',
  summary: "The figures of the gym's current day, week and month",
  access: 'manage',
  response: z.object({
    hasCheckIns: z.boolean(),
    day: period,
    week: period,
    month: period,
    heat: z
      .array(z.array(z.int()))
      .describe('The last four weeks, by day of the gym’s week and then by hour'),
    hours: z
      .array(
        z.object({
          personId: id.nullable(),
          name: z.string().nullable(),
          minutes: z.int(),
          uncheckedMinutes: z.int(),
          openSince: instant.nullable(),
        }),
      )
      .describe('This week'),
    conflicts: z.int().describe('How many wait for the owner'),
    lostSince: instant
      .optional()
      .describe('For a week after a restore or a loss of writes: the time that the data went back to'),
  }),
})
export type Dashboard = ResponseOf<typeof getDashboard>
