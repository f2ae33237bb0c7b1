import type { UndoUpload } from '@gym/domain/api/sync'
import { isLateUndo } from '@gym/domain/shift-flags'
import { toIso } from '@gym/domain/time'
import { audit } from '../audit/audit.ts'
import { putRows } from '../db/put-rows.ts'
import type { UndoRow } from '../db/schema.ts'
import type { GymWrite } from '../gyms/write-gym.ts'
import { isPunch, markUndoneLate } from '../shifts/save-punches.ts'
import { readScans } from './read-scans.ts'
import type { Answer, Scanner } from './receive-scans.ts'
import { saveScans, type ScanChange } from './save-scans.ts'

/** An undo is an event of its own: the scan stays as shown, and only stops counting. Answers as `receiveScans`. */
export async function receiveUndos(
  write: GymWrite,
  scanner: Scanner,
  uploads: readonly UndoUpload[],
): Promise<Answer[]> {
  if (uploads.length === 0) return []
  const scans = await readScans(
    write,
    write.gym.id,
    uploads.map(({ scanId }) => scanId),
  )
  const undos: UndoRow[] = []
  const changes: ScanChange[] = []

  const answers = uploads.map(({ id, scanId, undoneAt }) => {
    const scan = scans.get(scanId)
    if (scan?.scannerPersonId !== scanner.personId) return 'scanId: Not one of your own scans'
    if (scan.outcome === 'undone') return scan
    if (scanner.removed && scan.outcome !== 'conflict') return 'scanId: Only current staff can undo a scan'
    undos.push({ gymId: scan.gymId, scanId, id, undoneAt: Date.parse(undoneAt) })
    changes.push({ scan, was: scan.outcome })
    scan.outcome = 'undone'
    return scan
  })

  await putRows(write, 'undos', undos)
  await saveScans(write, changes)
  const punches = changes.filter(({ scan, was }) => isPunch(scan) && was !== 'conflict' && was !== 'refused')
  const undoneAt = new Map(undos.map((undo) => [undo.scanId, undo.undoneAt]))
  const late = punches.filter(({ scan: { id, scannedAt, receivedAt } }) =>
    isLateUndo({ at: scannedAt, receivedAt }, { at: undoneAt.get(id)!, receivedAt: write.now }),
  )
  await markUndoneLate(
    write,
    late.map(({ scan }) => scan.id),
  )
  await audit(
    write,
    punches
      .filter(({ was }) => was === 'counted')
      .map(({ scan }) => ({
        action: 'shift_scan_undone',
        personId: scan.personId,
        from: toIso(scan.scannedAt),
      })),
  )
  return answers
}
