import type { Scan } from '@gym/domain/api/records'
import { toIso } from '@gym/domain/time'
import type { Store } from '../db/engine.ts'
import type { ScanRow } from '../db/schema.ts'
import { readTitles } from '../sessions/read-sessions.ts'
import { distinct } from './read-scans.ts'

export const PULLED_COLUMNS = [
  'id',
  'gymId',
  'personId',
  'scannerPersonId',
  'deviceId',
  'mode',
  'sessionId',
  'scannedAt',
  'method',
  'result',
  'reason',
  'outcome',
  'seq',
] as const
export type PulledScan = Pick<ScanRow, (typeof PULLED_COLUMNS)[number]>

export const scanForMember = (row: PulledScan): Scan => ({
  id: row.id,
  gymId: row.gymId,
  personId: row.personId,
  mode: row.mode,
  sessionId: row.sessionId,
  scannedAt: toIso(row.scannedAt),
  method: row.method,
  result: row.result,
  reason: row.reason,
  outcome: row.outcome,
  syncState: row.outcome === 'conflict' ? 'conflict' : 'synced',
})

export const scanForScanner = (row: PulledScan): Scan =>
  Object.assign(scanForMember(row), { scannerPersonId: row.scannerPersonId, deviceId: row.deviceId })

/**
 * A history outlasts the cached sessions, and members are given no sessions at all. A refusal gets no title, since
 * that of a personal session may name someone else.
 */
export async function withSessionTitles(store: Store, scans: Scan[]): Promise<Scan[]> {
  const admissions = scans.filter(({ sessionId, result }) => sessionId && result === 'accepted')
  if (admissions.length === 0) return scans
  const titles = await readTitles(store, distinct(admissions.map(({ sessionId }) => sessionId)))
  for (const scan of admissions) scan.sessionTitle = titles.get(scan.sessionId!)
  return scans
}
