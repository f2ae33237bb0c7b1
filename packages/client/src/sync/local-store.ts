import type { Scan } from '@gym/domain/api/records'
import type { ScanUpload } from '@gym/domain/api/sync'
import { outcomeAsShown } from '@gym/domain/scan'
import { toIso } from '@gym/domain/time'
import type { GymContext } from '../gym/gym-state.ts'
import type { GymFacts } from '../gym/gym-tables.ts'
import { enqueue } from '../gym/outbox.ts'
import { createPeopleCache } from '../gym/people-cache.ts'
import { createScanCache, saveScans, setOutcomes } from '../gym/scan-cache.ts'
import { createSessionCache } from '../gym/session-cache.ts'
import { commit, readFacts } from '../tables.ts'
import { splitUploads, type SyncStore } from './sync-store.ts'

/** The SyncStore that is only the device's encrypted tables. */
export function createLocalStore(context: GymContext): SyncStore {
  const { database, state, status, changed, now } = context

  const asShown = (upload: ScanUpload): Scan => ({
    id: upload.id,
    gymId: state.get().gym.id,
    personId: upload.personId ?? null,
    mode: upload.mode,
    sessionId: upload.sessionId ?? null,
    scannedAt: upload.scannedAt,
    method: upload.method ?? 'pass',
    result: upload.result,
    reason: upload.reason ?? null,
    outcome: outcomeAsShown(upload.result),
  })

  return {
    async push(uploads) {
      const { scans, undos } = splitUploads(uploads)
      await commit(database, [
        enqueue(uploads),
        saveScans(scans.map(asShown)),
        setOutcomes(undos.map(({ scanId }) => ['undone', scanId])),
      ])
      status.set({ pending: status.get().pending + uploads.length })
      changed.emit()
      return uploads.map(({ event }) => ({ id: event.id, status: 'stored' }))
    },

    /** The tables keep no log of changes, so every answer is the whole cache. */
    async pull() {
      const { cursor = '', epoch = '' } = await readFacts<GymFacts>(database)
      const { gym, me, role, keys } = state.get()
      return {
        cursor,
        more: false,
        reset: true,
        epoch,
        serverTime: toIso(now()),
        gym,
        personId: me.id,
        role,
        keys,
        people: await createPeopleCache(context).search({}, { limit: -1 }),
        sessions: await createSessionCache(context).during({ start: 0, end: Number.MAX_SAFE_INTEGER }),
        scans: await createScanCache(context).all(),
        deletedPersonIds: [],
        deletedSessionIds: [],
      }
    },
  }
}
