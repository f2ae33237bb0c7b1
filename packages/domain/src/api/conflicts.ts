import { z } from 'zod'
import { CONFLICTS, MODES } from '../scan.ts'
import { endpoint } from './endpoint.ts'
import { id, instant } from './fields.ts'
import { pageOf, pageQuery } from './paging.ts'

const conflict = z.object({
  id,
  name: z.string().nullable().describe('Null once the person is deleted'),
  mode: z.enum(MODES),
  scannedAt: instant,
  conflict: z.enum(CONFLICTS),
})

export const getConflicts = endpoint({
  method: 'GET',
  path: '/gyms/:id/reports/conflicts',
  summary: "Accepted scans that wait for the owner's word before they count, newest first",
  access: 'manage',
  query: z.object(pageQuery),
  response: pageOf(conflict),
})

export const reviewConflict = endpoint({
  method: 'POST',
  path: '/gyms/:id/scans/:scanId/review',
  summary: 'Approve a conflict, so that it counts, or dismiss it',
  access: 'manage',
  body: z.object({ review: z.enum(['approved', 'dismissed']) }),
})
