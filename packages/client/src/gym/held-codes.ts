import { SECOND } from '@gym/domain/time'
import { createQueue } from '../queue.ts'

/** Longer than a camera loses sight of a code in a shaking hand, and shorter than a verdict is shown. */
const GONE_AFTER = 1.5 * SECOND

export interface CameraParts {
  now(): number
  isStray(code: string): Promise<boolean>
  /** Judges the code and shows the verdict. True unless that is a refusal. */
  scan(code: string): Promise<boolean>
  isShowingWelcome(): boolean
}

interface Held {
  seenAt: number
  state: 'in line' | 'passed over' | 'welcomed' | 'refused'
}

/**
 * A camera reports every code in every frame. The returned listener scans a code once, and again only after it has
 * been out of sight. A stray one is passed over while somebody's own has the desk's attention, and is refused only
 * if it is still there afterwards.
 */
export function createCameraReader(): (code: string, parts: CameraParts) => Promise<void> {
  const inView = new Map<string, Held>()
  const inTurn = createQueue()

  return async (code, { now, isStray, scan, isShowingWelcome }) => {
    const at = now()
    for (const [other, { seenAt }] of inView) if (Math.abs(at - seenAt) > GONE_AFTER) inView.delete(other)
    const known = inView.get(code)
    const held = known ?? { seenAt: at, state: 'in line' }
    held.seenAt = at
    inView.set(code, held)

    const isBusy = (): boolean =>
      isShowingWelcome() ||
      [...inView.values()].some((other) => other !== held && ['in line', 'welcomed'].includes(other.state))
    if (known && (known.state !== 'passed over' || isBusy())) return
    held.state = 'in line'
    await inTurn(async () => {
      if (isBusy() && (await isStray(code))) held.state = 'passed over'
      else held.state = (await scan(code)) ? 'welcomed' : 'refused'
    })
  }
}
