import { getCheckInCounts } from '@gym/domain/api/check-ins'
import { getConflicts } from '@gym/domain/api/conflicts'
import {
  exportAudit,
  exportScans,
  exportSessions,
  listAudit,
  listScans,
  listSessions,
} from '@gym/domain/api/reports'
import { exportHours, getHours } from '@gym/domain/api/shifts'
import { reportFileName } from '@gym/domain/report-words'
import { countByDay } from '../check-ins/counts.ts'
import { route } from '../http/route.ts'
import { AUDIT_COLUMNS, auditList } from './audit-list.ts'
import { csvReport } from './csv.ts'
import { dashboardRoute } from './dashboard.ts'
import { hoursCsv } from './hours-csv.ts'
import { hoursList } from './hours-list.ts'
import { SCAN_COLUMNS, scanList, scanPages, waitingConflicts } from './scan-list.ts'
import { SESSION_COLUMNS, sessionList } from './session-list.ts'
import { trendsRoute } from './trends.ts'

export const reportRoutes = [
  route(listScans, async ({ caller, query }, context) =>
    (await scanList(context, caller.gym, query))(query.after),
  ),

  route(exportScans, async ({ caller: { gym }, query }, context) =>
    csvReport(query.list, SCAN_COLUMNS[query.list], await scanList(context, gym, query), {
      ...query,
      calendar: context.calendarOf(gym),
    }),
  ),

  route(getConflicts, ({ params, query }, context) =>
    scanPages(context, params.id, waitingConflicts(context, params.id))(query.after),
  ),

  route(listSessions, async ({ caller, query }, context) =>
    (await sessionList(context, caller.gym, query))(query.after),
  ),

  route(exportSessions, async ({ caller: { gym }, query }, context) =>
    csvReport('sessions', SESSION_COLUMNS, await sessionList(context, gym, query), {
      ...query,
      calendar: context.calendarOf(gym),
    }),
  ),

  route(listAudit, async ({ caller, query }, context) =>
    (await auditList(context, caller.gym, query))(query.after),
  ),

  route(exportAudit, async ({ caller: { gym }, query }, context) =>
    csvReport('audit', AUDIT_COLUMNS, await auditList(context, gym, query), {
      ...query,
      calendar: context.calendarOf(gym),
    }),
  ),

  route(getHours, async ({ caller: { gym }, query }, context) => ({
    timeZone: gym.timeZone,
    people: await Array.fromAsync(await hoursList(context, gym, query)),
  })),

  route(exportHours, async ({ caller: { gym }, query }, context) => ({
    fileName: reportFileName(`hours-per-${query.per}`, query),
    content: hoursCsv(await hoursList(context, gym, query), { ...query, calendar: context.calendarOf(gym) }),
  })),

  route(getCheckInCounts, async ({ caller: { gym }, query }, context) => ({
    days: await countByDay(context, gym.id, context.calendarOf(gym), query),
  })),

  dashboardRoute,
  trendsRoute,
]
