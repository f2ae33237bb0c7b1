import { z } from 'zod'
import { endpoint } from './endpoint.ts'
import { day, reportRange } from './fields.ts'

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
})

export const getDashboard = endpoint({
  method: 'GET',
  path: '/gyms/:id/dashboard',
  summary: "Check-ins in the gym's current day, week and month",
  access: 'manage',
  response: z.object({ hasCheckIns: z.boolean(), day: period, week: period, month: period }),
})
