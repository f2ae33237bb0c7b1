import { MINUTE, SECOND } from '@gym/domain/time'
import type { Database } from '../ports.ts'
import { commit, readFacts, saveFacts } from '../tables.ts'
import type { GymFacts } from './gym-tables.ts'
import { FLAG_PENDING_SHIFTS } from './outbox.ts'

const NOISE = SECOND
const JUMP = 2 * MINUTE

/** The device's clock, corrected by the last offset seen from the server. */
export interface ServerClock {
  now(): number
  /** The time for a new scan, and whether the clock has run backwards since the server was last heard. */
  stamp(): Promise<{ at: number; jumped: boolean }>
  /** Makes a request, and learns the offset from its answer. */
  timed<Answer extends { serverTime: string }>(request: () => Promise<Answer>): Promise<Answer>
}

export function createServerClock(database: Database, deviceNow: () => number, offset: number): ServerClock {
  const now = (): number => Math.round(deviceNow() + offset)
  let latest: number | undefined
  let jumped = false

  async function stamp(): Promise<{ at: number; jumped: boolean }> {
    latest ??= await lastTimeNoted(database)
    const at = now()
    if (at < latest - JUMP) {
      await commit(database, [FLAG_PENDING_SHIFTS])
      jumped = true
    }
    latest = at
    return { at, jumped }
  }

  return {
    now,
    stamp,
    async timed(request) {
      // A clock that was wrong for a while and is right again shows only in the step back.
      await stamp()
      const sentAt = deviceNow()
      const answer = await request()
      // The server read its clock at some point of the round trip. An offset that fits that is kept, so a slow
      // answer, or a phone that slept while waiting, moves nothing.
      const serverTime = Date.parse(answer.serverTime)
      const least = serverTime - deviceNow()
      if (offset < least - NOISE || offset > serverTime - sentAt + NOISE) {
        const flags = Math.abs(least - offset) > JUMP ? [FLAG_PENDING_SHIFTS] : []
        await commit(database, [saveFacts<GymFacts>({ clockOffset: least }), ...flags])
        offset = least
      }
      latest = now()
      jumped = false
      return answer
    },
  }
}

/** How far the clock had got before the app was restarted. */
async function lastTimeNoted(database: Database): Promise<number> {
  const [{ lastSyncAt }, [waiting]] = await Promise.all([
    readFacts<GymFacts>(database),
    database.read<{ madeAt: number }>(
      "select made_at as madeAt from outbox where state = 'pending' order by position desc limit 1",
    ),
  ])
  return Math.max(lastSyncAt ?? 0, waiting?.madeAt ?? 0)
}
