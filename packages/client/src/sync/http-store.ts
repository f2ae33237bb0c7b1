import { health } from '@gym/domain/api/auth'
import { pull, push, type Receipt } from '@gym/domain/api/sync'
import { SECOND } from '@gym/domain/time'
import type { ServerClock } from '../gym/server-clock.ts'
import { TIMEOUT, type Call } from '../http.ts'
import { splitUploads, type PushMark, type SyncStore, type Upload } from './sync-store.ts'

export interface HttpStore extends SyncStore {
  push(uploads: readonly Upload[], after?: Promise<unknown>): Promise<Receipt[]>
  checkClock(): Promise<unknown>
}

export const createHttpStore = (
  call: Call,
  gymId: string,
  clock: ServerClock,
  pushMark: PushMark,
): HttpStore => ({
  async push(uploads, after) {
    const { outcomes, mark } = await clock.timed(() =>
      call(push, { body: { gymId, ...splitUploads(uploads), mark: pushMark.latest }, after }),
    )
    pushMark.latest = mark
    return outcomes
  },
  pull: (cursor, { wait = 0, limit, signal } = {}) =>
    clock.timed(() =>
      call(pull, {
        query: { gymId, cursor, mark: pushMark.latest, limit, wait },
        signal,
        timeout: TIMEOUT + wait * SECOND,
      }),
    ),
  checkClock: () => clock.timed(() => call(health)),
})
