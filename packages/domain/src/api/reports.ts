import { z } from 'zod'
import { AUDIT_ACTIONS } from '../audit.ts'
import { CONFLICTS, METHODS, MODES, OUTCOMES, REASONS, RESULTS, REVIEWS } from '../scan.ts'
import { SESSION_STATUSES, SESSION_TYPES } from '../session.ts'
import { endpoint } from './endpoint.ts'
import { csvQuery, id, instant, reportRange } from './fields.ts'
import { pageOf, pageQuery } from './paging.ts'

const name = z.string().nullable()
const filters = reportRange.safeExtend({ personId: id.optional() })

export const SCAN_LISTS = ['check-ins', 'attendance', 'refused', 'overrides', 'conflicts'] as const
export type ScanList = (typeof SCAN_LISTS)[number]

const scanFilters = filters.safeExtend({
  list: z.enum(SCAN_LISTS),
  sessionId: id.optional().describe('Lists the whole session, in place of the days'),
})
export type ScanFilters = z.output<typeof scanFilters>

export const listedScan = z.object({
  id,
  personId: id.nullable(),
  name: name.describe('Null for a code that was nobody’s, and once the person is deleted'),
  scannedAt: instant,
  mode: z.enum(MODES),
  method: z.enum(METHODS),
  sessionTitle: z.string().nullable(),
  scannedBy: name,
  result: z.enum(RESULTS),
  outcome: z.enum(OUTCOMES),
  reason: z.enum(REASONS).nullable(),
  note: z.string().nullable().describe('Why the person was let in anyway'),
  conflict: z.enum(CONFLICTS).nullable(),
  review: z.enum(REVIEWS).nullable(),
  paidMinutes: z
    .object({ approved: z.int().nullable(), dismissed: z.int().nullable() })
    .nullable()
    .describe(
      'For a punch in conflict: the shifts that it changes, after each decision. Null while one stays open',
    ),
})
export type ListedScan = z.output<typeof listedScan>

export const listScans = endpoint({
  method: 'GET',
  path: '/gyms/:id/reports/scans',
  summary: 'Check-ins, session attendance, refusals, people let in anyway, or conflicts, newest first',
  access: 'manage',
  query: scanFilters.safeExtend(pageQuery),
  response: pageOf(listedScan),
})

export const exportScans = endpoint({
  method: 'GET',
  path: '/gyms/:id/reports/scans.csv',
  summary: 'The same scans as a spreadsheet, oldest first',
  access: 'manage',
  query: scanFilters.safeExtend(csvQuery),
  download: 'text/csv',
})

export type ReportFilters = z.output<typeof filters>

export const listedSession = z.object({
  id,
  title: z.string(),
  type: z.enum(SESSION_TYPES),
  trainer: name,
  startsAt: instant,
  status: z.enum(SESSION_STATUSES),
  attended: z.int(),
  places: z.int().describe('The capacity, or for a personal session the number invited'),
  overCapacity: z.boolean().describe('Scanners that were offline let in more than it holds'),
})
export type ListedSession = z.output<typeof listedSession>

export const listSessions = endpoint({
  method: 'GET',
  path: '/gyms/:id/reports/sessions',
  summary: 'Sessions that have opened, with their attendance, newest first. The person is their trainer',
  access: 'manage',
  query: filters.safeExtend(pageQuery),
  response: pageOf(listedSession),
})

export const exportSessions = endpoint({
  method: 'GET',
  path: '/gyms/:id/reports/sessions.csv',
  summary: 'The same sessions as a spreadsheet, oldest first',
  access: 'manage',
  query: filters.safeExtend(csvQuery),
  download: 'text/csv',
})

const auditEntry = z.object({
  id,
  at: instant,
  action: z.enum(AUDIT_ACTIONS),
  actorId: id.nullable().describe('Null for the server itself and the command line'),
  actor: name,
  personId: id.nullable(),
  name,
  from: z.string().nullish(),
  to: z.string().nullish(),
  reason: z.string().optional(),
})
export type ListedChange = z.output<typeof auditEntry>

export const listAudit = endpoint({
  method: 'GET',
  path: '/gyms/:id/reports/audit',
  summary: 'Who changed a status, role, pass or shift, and when, newest first',
  access: 'manage',
  query: filters.safeExtend(pageQuery),
  response: pageOf(auditEntry),
})

export const exportAudit = endpoint({
  method: 'GET',
  path: '/gyms/:id/reports/audit.csv',
  summary: 'The audit trail as a spreadsheet, oldest first',
  access: 'manage',
  query: filters.safeExtend(csvQuery),
  download: 'text/csv',
})
