import { z } from 'zod'
import { SESSION_TYPES } from '../session.ts'
import { endpoint, type ResponseOf } from './endpoint.ts'
import { day, id } from './fields.ts'

export const getTrends = endpoint({
  method: 'GET',
  path: '/gyms/:id/trends',
  summary: 'Attendance over twelve weeks: at your own sessions, or for an owner at all of them',
  access: 'train',
  response: z.object({
    weeks: z.array(day).describe('The first day of each week, ending with this one'),
    series: z.array(
      z.object({
        title: z.string(),
        type: z.enum(SESSION_TYPES),
        trainerId: id,
        trainer: z.string().nullable(),
        rates: z.array(z.int().nullable()).describe('Per cent; null for a week without a finished session'),
      }),
    ),
    dropped: z.array(
      z.object({
        personId: id,
        name: z.string(),
        before: z.int().describe('Sessions attended in the four weeks before the last four'),
        lately: z.int().describe('In the last four weeks'),
      }),
    ),
  }),
})
export type Trends = ResponseOf<typeof getTrends>
