import { setTimeout as sleep } from 'node:timers/promises'
import { isDeepStrictEqual } from 'node:util'
import { pull, type Changes } from '@gym/domain/api/sync'
import { LIMITS } from '@gym/domain/limits'
import { can } from '@gym/domain/permissions'
import { SECOND } from '@gym/domain/time'
import type Koa from 'koa'
import type { Context } from '../context.ts'
import { noteSync } from '../gyms/gym-devices.ts'
import { gymView } from '../gyms/memberships.ts'
import { admitToGym, type GymCaller } from '../http/access.ts'
import { route } from '../http/route.ts'
import { isCurrent, parseCursor } from './cursor.ts'
import { noticeLoss } from './notice-loss.ts'
import { readChanges } from './read-changes.ts'

/** A member's poll is woken by everyone's scans and wants almost none of them. */
const MEMBER_PAUSE = SECOND

export const pullRoute = route(pull, async ({ caller: admitted, query, http }, context) => {
  let cursor = query.cursor ? parseCursor(query.cursor) : null
  let caller = admitted
  for (const mark of [cursor?.mark, query.mark]) {
    caller = { ...caller, gym: await noticeLoss(context, caller.gym, mark) }
  }
  async function readPage(largest: number = LIMITS.recordsPerPull): Promise<Changes> {
    await noteSync(context, caller)
    return readChanges(context, caller, cursor, Math.min(query.limit ?? largest, largest))
  }
  if (!cursor || !query.wait) return readPage()

  let seen = caller.gym.seq
  using patience = waitAtMost(context, http, Math.min(query.wait, LIMITS.longPollSeconds) * SECOND)
  for (let isBehind = !isCurrent(cursor, caller.gym); ; isBehind = false) {
    if (!isBehind) seen = await context.changes.waitPast(caller.gym.id, seen, patience.signal)
    const page = await context.pollLane(async (largestPage) => {
      // What woke the poll may be this very device being revoked.
      caller = await admitToGym(context, pull, caller.deviceId, caller.gym.id)
      return readPage(largestPage)
    })
    if (patience.signal.aborted || isNews(page, caller, query.cursor, admitted)) return page

    if (!can(caller.role, 'scan')) await sleep(MEMBER_PAUSE, undefined, patience).catch(() => {})
    cursor = parseCursor(page.cursor)
    seen = Math.max(seen, caller.gym.seq)
  }
})

function isNews(
  page: Changes,
  { role, gym }: GymCaller,
  givenCursor: string | undefined,
  admitted: GymCaller,
): boolean {
  if (page.reset || page.more) return true
  // Scanners are told of every write, which is what keeps the dashboard and the rosters live.
  if (can(role, 'scan')) return page.cursor !== givenCursor
  const settingsChanged = !isDeepStrictEqual(gymView(gym), gymView(admitted.gym))
  return settingsChanged || page.people.length + page.scans.length > 0
}

/** Aborts after the time given, when the client hangs up, or when the server is stopping. */
function waitAtMost(
  { stopping }: Context,
  http: Koa.Context,
  milliseconds: number,
): { signal: AbortSignal } & Disposable {
  const controller = new AbortController()
  const abort = (): void => controller.abort(null)
  if (stopping.signal.aborted) abort()
  const timer = setTimeout(abort, milliseconds)
  stopping.signal.addEventListener('abort', abort)
  http.res.once('close', abort)
  return {
    signal: controller.signal,
    [Symbol.dispose]() {
      clearTimeout(timer)
      stopping.signal.removeEventListener('abort', abort)
    },
  }
}
