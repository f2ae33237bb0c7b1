import { z } from 'zod'
import { REVIEWS } from '../scan.ts'
import { endpoint } from './endpoint.ts'
import { pageOf, pageQuery } from './paging.ts'
import { listedScan } from './reports.ts'

export const getConflicts = endpoint({
  method: 'GET',
  path: '/gyms/:id/reports/conflicts',
  summary: "Accepted scans of any day that wait for the owner's word before they count, newest first",
  access: 'manage',
  query: z.object(pageQuery),
  response: pageOf(listedScan),
})

export const reviewConflict = endpoint({
  method: 'POST',
  path: '/gyms/:id/scans/:scanId/review',
  summary: 'Approve a conflict, so that it counts, or dismiss it',
  access: 'manage',
  body: z.object({ review: z.enum(REVIEWS) }),
})
