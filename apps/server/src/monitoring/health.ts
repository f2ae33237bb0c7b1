import { SECOND } from '@gym/domain/time'
import type { Logger } from 'pino'
import type { OpenStore } from '../db/engine.ts'

/** Anyone may ask, so one finding answers them all for this long. */
const FINDING_LASTS = 10 * SECOND

export interface Health {
  canWrite(): Promise<boolean>
  /** A request that ran out of room counts as a finding: it may have needed more than a trial does. */
  noteFailure(error: unknown): void
}

export function createHealth(
  { engine, tryWriting }: Pick<OpenStore, 'engine' | 'tryWriting'>,
  now: () => number,
  log: Logger,
): Health {
  let finding: { at: number; canWrite: Promise<boolean> } | undefined
  const trial = (): Promise<boolean> =>
    tryWriting().then(
      () => true,
      (error: unknown) => {
        log.error({ err: error }, 'A trial write failed')
        return false
      },
    )

  return {
    canWrite() {
      // The clock may have been put back.
      if (!finding || Math.abs(now() - finding.at) >= FINDING_LASTS)
        finding = { at: now(), canWrite: trial() }
      return finding.canWrite
    },
    noteFailure(error) {
      if (engine.isDiskFailure(error)) finding = { at: now(), canWrite: Promise.resolve(false) }
    },
  }
}
