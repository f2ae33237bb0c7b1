import pLimit, { type LimitFunction } from 'p-limit'
import type { GymCaller } from './access.ts'
import type { Admitted, Route } from './route.ts'

/** One has the gym's lock, and the next is ready for it. */
const AT_ONCE = 2

/** A gym's transactions wait here without a connection, so a gym that stays locked cannot take the whole pool. */
export function inWriteLanes(routes: readonly Route[]): Route[] {
  const lanes = new Map<string, { limit: LimitFunction; writes: number }>()

  async function inLane<Result>({ caller }: Admitted, write: () => Promise<Result>): Promise<Result> {
    const gymId = (caller as Partial<GymCaller> | undefined)?.gym?.id
    if (!gymId) return write()
    const lane = lanes.get(gymId) ?? { limit: pLimit(AT_ONCE), writes: 0 }
    lanes.set(gymId, lane)
    lane.writes += 1
    try {
      return await lane.limit(write)
    } finally {
      lane.writes -= 1
      if (lane.writes === 0) lanes.delete(gymId)
    }
  }

  return routes.map((route) => ({
    ...route,
    handle: (request, context, commit) =>
      route.handle(request, context, (work) => inLane(request, () => commit(work))),
  }))
}
