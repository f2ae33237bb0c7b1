import type { ListedScan, ScanFilters, ScanList } from '@gym/domain/api/reports'
import {
  CONFLICT_MESSAGES,
  METHOD_NAMES,
  MODE_NAMES,
  OUTCOME_NAMES,
  REASON_MESSAGES,
} from '@gym/domain/messages'
import { whoWasScanned } from '@gym/domain/report-words'
import type { Reason, Result } from '@gym/domain/scan'
import { toIso, type Span } from '@gym/domain/time'
import { sql } from 'kysely'
import type { Context } from '../context.ts'
import type { Store } from '../db/engine.ts'
import { pageByTime } from '../db/paging.ts'
import type { GymRow, ScanRow } from '../db/schema.ts'
import { requirePerson } from '../people/read-people.ts'
import { requireSession } from '../sessions/read-sessions.ts'
import { punchEffect } from '../shifts/punch-effect.ts'
import type { CsvColumns, PageReader } from './csv.ts'
import { personNames, sessionTitles } from './labels.ts'

// Written out, not passed as parameters, so that both engines see that a partial index fits.
const CONDITIONS: Record<ScanList | 'waiting', string> = {
  'check-ins': `"mode" = 'entry' and "outcome" = 'counted'`,
  attendance: `"sessionId" is not null and "outcome" = 'counted'`,
  refused: `"outcome" = 'refused'`,
  overrides: `"method" = 'override'`,
  conflicts: `"conflict" is not null and "outcome" <> 'undone'`,
  waiting: `"conflict" is not null and "outcome" = 'conflict' and "review" is null`,
}

const scansIn = ({ db }: Store, list: keyof typeof CONDITIONS) =>
  db.selectFrom('scans').where(sql.raw<boolean>(CONDITIONS[list]))

export const waitingConflicts = (store: Store, gymId: string) =>
  scansIn(store, 'waiting').where('gymId', '=', gymId)

export async function scanList(
  context: Context,
  gym: GymRow,
  { list, personId, sessionId, ...range }: ScanFilters,
): Promise<PageReader<ListedScan>> {
  let scans = scansIn(context, list)
  // A person or session of this gym stands in for the gym, whose index would be the slower way.
  if (personId) scans = scans.where('personId', '=', (await requirePerson(context, gym.id, personId)).id)
  if (sessionId) scans = scans.where('sessionId', '=', (await requireSession(context, gym.id, sessionId)).id)
  if (!personId && !sessionId) scans = scans.where('gymId', '=', gym.id)
  // A session's scans are all listed, even those on the other side of midnight.
  return scanPages(context, gym.id, scans, sessionId ? undefined : context.calendarOf(gym).spanOf(range))
}

export function scanPages(
  context: Context,
  gymId: string,
  scans: ReturnType<typeof scansIn>,
  within?: Span,
): PageReader<ListedScan> {
  const [names, titles] = [personNames(context, gymId), sessionTitles(context)]
  const query = scans
    .select(['id', 'personId', 'scannerPersonId', 'sessionId', 'scannedAt', 'mode', 'method'])
    .select(['result', 'outcome', 'reason', 'note', 'conflict', 'review'])
  return async (after, options) => {
    const { rows, next } = await pageByTime(query, 'scannedAt', after, { ...options, within })
    const nameOf = await names(rows.flatMap((row) => [row.personId, row.scannerPersonId]))
    const titleOf = await titles(rows.map((row) => row.sessionId))
    const paid = await paidEitherWay(context, gymId, rows)
    return {
      next,
      rows: rows.map((row) => ({
        id: row.id,
        personId: row.personId,
        name: nameOf(row.personId),
        scannedAt: toIso(row.scannedAt),
        mode: row.mode,
        method: row.method,
        sessionTitle: titleOf(row.sessionId),
        scannedBy: nameOf(row.scannerPersonId),
        outcome: row.outcome,
        result: row.result,
        reason: row.reason ?? impliedReason(row),
        note: row.note && context.vault.unseal<string>(row.note, row.id),
        conflict: row.conflict,
        review: row.review,
        paidMinutes: paid.get(row.id) ?? null,
      })),
    }
  }
}

async function paidEitherWay(
  context: Context,
  gymId: string,
  scans: Pick<ScanRow, 'id' | 'mode' | 'conflict'>[],
): Promise<Map<string, ListedScan['paidMinutes']>> {
  const paid = new Map<string, ListedScan['paidMinutes']>()
  for (const { id } of scans.filter(({ mode, conflict }) => mode === 'shift' && conflict)) {
    const effect = await punchEffect(context, { id: gymId }, id)
    paid.set(id, effect && { approved: effect.minutesWith, dismissed: effect.minutesWithout })
  }
  return paid
}

/** Another program may push a refusal without a reason, and the server gives none for its own. */
function impliedReason(scan: Pick<ScanRow, 'personId' | 'result' | 'outcome'>): Reason | null {
  if (scan.outcome !== 'refused') return null
  const reasons: Partial<Record<Result, Reason | null>> = {
    accepted: 'pass_required',
    invalid: scan.personId ? null : 'not_a_pass',
    unknown: 'unknown_person',
    full: 'full',
    not_invited: 'not_invited',
  }
  return reasons[scan.result] ?? null
}

const who: CsvColumns<ListedScan> = {
  Time: ({ scannedAt }, format) => format.dateTime(scannedAt),
  'Time zone': (_, format) => format.timeZone,
  Name: whoWasScanned,
}
const where: CsvColumns<ListedScan> = {
  Mode: ({ mode }) => MODE_NAMES[mode],
  Session: (scan) => scan.sessionTitle,
}
const how: CsvColumns<ListedScan> = {
  By: ({ method }) => METHOD_NAMES[method],
  'Scanned by': (scan) => scan.scannedBy,
}
const outcome: CsvColumns<ListedScan> = { Outcome: (scan) => OUTCOME_NAMES[scan.outcome] }
const offset: CsvColumns<ListedScan> = { 'Time offset': ({ scannedAt }, format) => format.offset(scannedAt) }

export const SCAN_COLUMNS: Record<ScanList, CsvColumns<ListedScan>> = {
  'check-ins': { ...who, ...how, ...offset },
  attendance: { ...who, Session: (scan) => scan.sessionTitle, ...how, ...offset },
  refused: {
    ...who,
    ...where,
    Reason: ({ reason, result }) => (reason ? REASON_MESSAGES[reason] : result),
    ...how,
    ...offset,
  },
  overrides: {
    ...who,
    ...where,
    Reason: (scan) => scan.note,
    'Let in by': (scan) => scan.scannedBy,
    ...outcome,
    ...offset,
  },
  conflicts: {
    ...who,
    ...where,
    Conflict: ({ conflict }) => conflict && CONFLICT_MESSAGES[conflict],
    Decision: ({ review }) => review ?? 'waiting',
    ...how,
    ...offset,
  },
}
