import { HOUR, MINUTE, SECOND } from '@gym/domain/time'
import type { Database, Statement } from '../ports.ts'
import { commit, saveFacts } from '../tables.ts'
import type { GymFacts } from './gym-tables.ts'
import { FLAG_PENDING_SHIFTS } from './outbox.ts'

const NOISE = SECOND
const JUMP = 2 * MINUTE
/** A clock that falls back this far was not adjusted: it has lost the date, as after a flat battery. */
const RESET = 12 * HOUR

/** The server chooses by its date what to send, so one that has gone back must be asked for everything again. */
export const hasGoneBack = (serverTime: number, heardAt: number): boolean => serverTime < heardAt - RESET

/** How far the clock has run backwards since the server was last heard. */
export type ClockFault = 'jumped' | 'reset'

export interface Stamp {
  at: number
  fault: ClockFault | null
}

/**
 * The device's clock, corrected by the last offset seen from the server. One that falls back to long before the
 * server was last heard is known to be wrong, and carries on from the latest time that it showed.
 */
export interface ServerClock {
  now(): number
  /** The time for a new scan. */
  stamp(): Promise<Stamp>
  /** Makes a request, and learns the offset from its answer. */
  timed<Answer extends { serverTime: string }>(request: () => Promise<Answer>): Promise<Answer>
}

export async function openServerClock(
  database: Database,
  deviceNow: () => number,
  facts: Partial<GymFacts>,
): Promise<ServerClock> {
  let offset = facts.clockOffset ?? 0
  let heardAt = facts.lastSyncAt ?? 0
  let latest = Math.max(heardAt, await latestWaiting(database))
  /** What a clock that was reset is short of `latest`, until it is set right. */
  let lost = 0
  let fault: ClockFault | null = null

  function now(): number {
    const shown = Math.round(deviceNow() + offset)
    const isLost = shown < (lost > 0 ? latest - JUMP : heardAt - RESET)
    lost = isLost ? Math.max(lost, latest - shown) : 0
    return shown + lost
  }

  async function stamp(): Promise<Stamp> {
    const at = now()
    const stepBack = latest - at
    if (stepBack > JUMP) await commit(database, [FLAG_PENDING_SHIFTS])
    if (stepBack > JUMP) fault ??= 'jumped'
    if (stepBack > RESET) fault = 'reset'
    latest = at
    return { at, fault: lost > 0 ? 'reset' : fault }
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
        const shift = Math.abs(least - offset)
        await commit(database, [
          saveFacts<GymFacts>({ clockOffset: least }),
          ...(shift > JUMP ? [FLAG_PENDING_SHIFTS] : []),
          ...(shift > RESET ? [keepCopiesFrom(serverTime)] : []),
          ...(hasGoneBack(serverTime, heardAt) ? [FORGET_LAST_SYNC] : []),
        ])
        offset = least
      }
      heardAt = latest = Math.round(deviceNow() + offset)
      lost = 0
      fault = null
      return answer
    },
  }
}

/** When the two clocks disagree about how much time has passed, neither can say how old an uploaded copy is. */
const keepCopiesFrom = (now: number): Statement => ({
  sql: "update outbox set uploaded_at = ? where state = 'uploaded'",
  rows: [[now]],
})

/** After a restart, its time would make the right one look like a clock that was reset. */
const FORGET_LAST_SYNC: Statement = { sql: "delete from facts where name in ('lastSyncAt', 'cursor')" }

/** How far the clock had got before the app was restarted. */
async function latestWaiting(database: Database): Promise<number> {
  const [waiting] = await database.read<{ madeAt: number | null }>(
    "select max(made_at) as madeAt from outbox where state = 'pending'",
  )
  return waiting?.madeAt ?? 0
}
