import { SECOND } from '@gym/domain/time'

const GONE_AFTER = 2.5 * SECOND

/**
 * A camera reports a code in every frame. The returned test passes a code once, and again only after it has
 * been out of sight, even when two codes take turns.
 */
export function createSightingFilter(now: () => number): (code: string) => boolean {
  const lastSeen = new Map<string, number>()
  return (code) => {
    const at = now()
    for (const [seen, seenAt] of lastSeen) if (Math.abs(at - seenAt) > GONE_AFTER) lastSeen.delete(seen)
    const isNew = !lastSeen.has(code)
    lastSeen.set(code, at)
    return isNew
  }
}
