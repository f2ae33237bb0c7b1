import { getConflicts, reviewConflict } from '@gym/domain/api/conflicts'
import type { Conflict } from '@gym/domain/scan'
import { toIso } from '@gym/domain/time'
import { audit } from '../audit/audit.ts'
import { pageByTime } from '../db/paging.ts'
import { writeGym } from '../gyms/write-gym.ts'
import { notFound } from '../http/errors.ts'
import { route } from '../http/route.ts'
import { readPeople } from '../people/read-people.ts'
import { readScans } from './read-scans.ts'
import { saveScans } from './save-scans.ts'

export const conflictRoutes = [
  route(getConflicts, async ({ params, query }, context) => {
    const waiting = context.db
      .selectFrom('scans')
      .select(['id', 'personId', 'mode', 'scannedAt', 'conflict'])
      .where('gymId', '=', params.id)
      .where('conflict', 'is not', null)
      .where('outcome', '=', 'conflict')
      .where('review', 'is', null)
    const { rows, next } = await pageByTime(waiting, 'scannedAt', query.after)
    const people = await readPeople(
      context,
      params.id,
      rows.flatMap(({ personId }) => personId ?? []),
    )
    return {
      next,
      rows: rows.map(({ id, personId, mode, scannedAt, conflict }) => ({
        id,
        name: people.get(personId ?? '')?.name ?? null,
        mode,
        scannedAt: toIso(scannedAt),
        conflict: conflict as Conflict,
      })),
    }
  }),

  route(reviewConflict, ({ caller, params, body: { review } }, context) =>
    writeGym(context, caller, async (write) => {
      const scan = (await readScans(write, params.id, [params.scanId])).get(params.scanId)
      if (!scan?.conflict || scan.outcome === 'undone') throw notFound('That conflict')
      const outcome = review === 'approved' ? 'counted' : 'conflict'
      await saveScans(write, [{ scan: { ...scan, review, outcome }, was: scan.outcome }])
      await audit(write, [
        { action: `conflict_${review}`, personId: scan.personId, from: toIso(scan.scannedAt) },
      ])
    }),
  ),
]
