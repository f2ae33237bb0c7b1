import type { ListedChange, ReportFilters } from '@gym/domain/api/reports'
import type { AuditAction } from '@gym/domain/audit'
import { AUDIT_MESSAGES } from '@gym/domain/messages'
import { auditValueInWords, whoChanged, whoWasChanged } from '@gym/domain/report-words'
import { toIso } from '@gym/domain/time'
import type { AuditDetails } from '../audit/audit.ts'
import type { Context } from '../context.ts'
import { pageByTime } from '../db/paging.ts'
import type { GymRow } from '../db/schema.ts'
import { requirePerson } from '../people/read-people.ts'
import type { CsvColumns, PageReader } from './csv.ts'
import { personNames } from './labels.ts'

export async function auditList(
  context: Context,
  gym: GymRow,
  { personId, ...range }: ReportFilters,
): Promise<PageReader<ListedChange>> {
  const within = context.calendarOf(gym).spanOf(range)
  const all = context.db.selectFrom('audit').selectAll()
  const entries = personId
    ? all.where('personId', '=', (await requirePerson(context, gym.id, personId)).id)
    : all.where('gymId', '=', gym.id)
  const names = personNames(context, gym.id)
  return async (after, options) => {
    const { rows, next } = await pageByTime(entries, 'at', after, { ...options, within })
    const nameOf = await names(rows.flatMap((row) => [row.actorId, row.personId]))
    return {
      next,
      rows: rows.map((row) => ({
        id: row.id,
        at: toIso(row.at),
        action: row.action as AuditAction,
        actorId: row.actorId,
        actor: nameOf(row.actorId),
        personId: row.personId,
        name: nameOf(row.personId),
        ...context.vault.unseal<AuditDetails>(row.details, row.id),
      })),
    }
  }
}

export const AUDIT_COLUMNS: CsvColumns<ListedChange> = {
  Time: ({ at }, format) => format.dateTime(at),
  'Time zone': (_, format) => format.timeZone,
  Name: whoWasChanged,
  Change: ({ action }) => AUDIT_MESSAGES[action],
  From: ({ from }, format) => auditValueInWords(from, { ...format, day: String }),
  To: ({ to }, format) => auditValueInWords(to, { ...format, day: String }),
  Reason: ({ reason }) => reason,
  By: whoChanged,
  'Time offset': ({ at }, format) => format.offset(at),
}
