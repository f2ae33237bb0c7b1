import { countedAttendance, countedEntries, type Timed } from '@gym/domain/counting'
import type { Outcome } from '@gym/domain/scan'
import { ENTRY_WINDOW } from '@gym/domain/verdict'
import { adjustCheckInCounts } from '../check-ins/counts.ts'
import { prepared } from '../db/prepared.ts'
import { putRows } from '../db/put-rows.ts'
import type { ScanRow } from '../db/schema.ts'
import type { GymWrite } from '../gyms/write-gym.ts'
import { countAttendees } from '../sessions/turnout.ts'
import { recordShiftsFrom } from '../shifts/record-shifts.ts'
import { distinct, isContender, selectContenders } from './read-scans.ts'

export interface ScanChange {
  /** Give an accepted scan that nothing bars the outcome `counted`; it is set to `duplicate` if it is one. */
  scan: ScanRow
  /** The outcome stored so far; null for a new scan. */
  was: Outcome | null
}

/**
 * The one way that scans are stored or change their outcome. Every scan that these affect is counted again in
 * time order, so the figures depend on which scans exist and never on when they arrived.
 */
export async function saveScans(write: GymWrite, changes: readonly ScanChange[]): Promise<void> {
  // A changed neighbour may in turn change the scans up to ten minutes after it.
  for (let due = changes; due.length > 0;) {
    const scans = due.map(({ scan }) => scan).filter(({ personId }) => personId !== null)
    const neighbours = [...(await recountEntries(write, scans)), ...(await recountAttendance(write, scans))]
    for (const { scan } of due) scan.seq = write.nextSeq()
    await putRows(
      write,
      'scans',
      due.map(({ scan }) => scan),
      ['id', 'gymId'],
    )
    await adjustCheckInCounts(write, due)
    due = neighbours
  }
  await countAttendees(write, distinct(changes.map(({ scan }) => scan.sessionId)))

  const shiftScans = changes
    .map(({ scan }) => scan)
    .filter(({ mode, result }) => mode === 'shift' && result === 'accepted')
  for (const [personId, scans] of Map.groupBy(shiftScans, (scan) => scan.personId)) {
    if (personId === null) continue
    const effective = await recordShiftsFrom(write, personId, earliest(scans))
    for (const scan of scans.filter(isContender))
      scan.outcome = effective.has(scan.id) ? 'counted' : 'duplicate'
  }
}

const earliest = (scans: readonly ScanRow[]): number =>
  scans.reduce((at, scan) => Math.min(at, scan.scannedAt), Infinity)
const latest = (scans: readonly ScanRow[]): number =>
  scans.reduce((at, scan) => Math.max(at, scan.scannedAt), -Infinity)
const timed = ({ id, scannedAt }: ScanRow): Timed => ({ id, at: scannedAt })

const entriesBetween = prepared(
  (store, { personIds, after, before }: { personIds: string[]; after: number; before: number }) =>
    selectContenders(store)
      .where(store.engine.among('personId', personIds))
      .where('scannedAt', '>', after)
      .where('scannedAt', '<', before)
      .where('mode', '=', 'entry'),
)

async function recountEntries(write: GymWrite, changed: readonly ScanRow[]): Promise<ScanChange[]> {
  const entries = changed.filter(({ mode, result }) => mode === 'entry' && result === 'accepted')
  if (entries.length === 0) return []
  const stored = await entriesBetween(write, {
    personIds: distinct(entries.map(({ personId }) => personId)),
    after: earliest(entries) - ENTRY_WINDOW,
    before: latest(entries) + ENTRY_WINDOW,
  })

  return recount(
    entries,
    stored,
    ({ personId }) => personId,
    (own, others) => {
      const from = earliest(own)
      const before = others.filter(({ scannedAt, outcome }) => scannedAt < from && outcome === 'counted')
      const open = [...own.filter(isContender), ...others.filter(({ scannedAt }) => scannedAt >= from)]
      return { open, counted: countedEntries(open.map(timed), before.length > 0 ? latest(before) : null) }
    },
  )
}

async function recountAttendance(write: GymWrite, changed: readonly ScanRow[]): Promise<ScanChange[]> {
  const scans = changed.filter(({ mode, result }) => mode === 'session' && result === 'accepted')
  if (scans.length === 0) return []
  const stored = await selectContenders(write)
    .where(write.engine.among('sessionId', distinct(scans.map(({ sessionId }) => sessionId))))
    .execute()

  return recount(
    scans,
    stored,
    ({ sessionId, personId }) => `${sessionId} ${personId}`,
    (own, others) => {
      const open = [...own.filter(isContender), ...others]
      return { open, counted: countedAttendance(open.map(timed)) }
    },
  )
}

/** Sets the outcome of each group's open scans, and gives the stored ones whose outcome that changed. */
function recount(
  changed: readonly ScanRow[],
  stored: readonly ScanRow[],
  groupOf: (scan: ScanRow) => string | null,
  count: (changed: ScanRow[], others: ScanRow[]) => { open: ScanRow[]; counted: Set<string> },
): ScanChange[] {
  const changedIds = new Set(changed.map(({ id }) => id))
  const others = Map.groupBy(
    stored.filter(({ id }) => !changedIds.has(id)),
    groupOf,
  )
  const neighbours: ScanChange[] = []
  for (const [group, own] of Map.groupBy(changed, groupOf)) {
    const { open, counted } = count(own, others.get(group) ?? [])
    for (const scan of open) {
      const was = scan.outcome
      scan.outcome = counted.has(scan.id) ? 'counted' : 'duplicate'
      if (scan.outcome !== was && !changedIds.has(scan.id)) neighbours.push({ scan, was })
    }
  }
  return neighbours
}
