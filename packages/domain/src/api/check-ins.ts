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
