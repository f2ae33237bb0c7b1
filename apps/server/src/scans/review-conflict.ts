import { reviewConflict } from '@gym/domain/api/conflicts'
import { toIso } from '@gym/domain/time'
import { audit } from '../audit/audit.ts'
import { writeGym } from '../gyms/write-gym.ts'
import { conflict, notFound } from '../http/errors.ts'
import { route } from '../http/route.ts'
import { readScans } from './read-scans.ts'
import { saveScans } from './save-scans.ts'

export const reviewConflictRoute = route(reviewConflict, ({ caller, params, body: { review } }, context) =>
  writeGym(context, caller, async (write) => {
    const scan = (await readScans(write, params.id, [params.scanId])).get(params.scanId)
    if (!scan?.conflict || scan.outcome === 'undone') throw notFound('That conflict')
    // It would clock the person in or out from today until then.
    if (review === 'approved' && scan.mode === 'shift' && scan.scannedAt > write.now)
      throw conflict(
        'not_yet',
        'That time has not come yet. Dismiss this punch, and add one at the right time.',
      )
    const outcome = review === 'approved' ? 'counted' : 'conflict'
    await saveScans(write, [{ scan: { ...scan, review, outcome }, was: scan.outcome }])
    await audit(write, [
      { action: `conflict_${review}`, personId: scan.personId, from: toIso(scan.scannedAt) },
    ])
  }),
)
