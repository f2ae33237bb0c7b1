import { countedAttendance, countedEntries, type Timed } from '@gym/domain/counting'
import { ENTRY_WINDOW } from '@gym/domain/verdict'
import { prepared } from '../db/prepared.ts'
import type { ScanRow } from '../db/schema.ts'
import type { GymWrite } from '../gyms/write-gym.ts'
import { distinct, isContender, selectContenders } from './read-scans.ts'
import type { ScanChange } from './save-scans.ts'

/** More than two windows, so that no stored scan is a neighbour of two runs. */
const FAR_APART = 6 * ENTRY_WINDOW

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

/** Scans that lie far apart are counted apart, or all the history between them would be read. */
export async function recountEntries(write: GymWrite, changed: readonly ScanRow[]): Promise<ScanChange[]> {
  const entries = changed.filter(({ mode, result }) => mode === 'entry' && result === 'accepted')
  const runs: ScanRow[][] = []
  let previousAt = -Infinity
  for (const entry of entries.sort((a, b) => a.scannedAt - b.scannedAt)) {
    if (entry.scannedAt - previousAt > FAR_APART) runs.push([])
    runs.at(-1)!.push(entry)
    previousAt = entry.scannedAt
  }
  const neighbours: ScanChange[] = []
  for (const run of runs) neighbours.push(...(await recountRun(write, run)))
  return neighbours
}

async function recountRun(write: GymWrite, entries: readonly ScanRow[]): Promise<ScanChange[]> {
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

export async function recountAttendance(write: GymWrite, changed: readonly ScanRow[]): Promise<ScanChange[]> {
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
