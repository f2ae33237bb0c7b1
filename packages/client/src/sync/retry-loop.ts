import { SECOND } from '@gym/domain/time'

const LONGEST_PAUSE = 15 * SECOND

export interface RetryLoop {
  /** Starts the next round now: ends any pause, and aborts the signal of a round that is under way. */
  wake(): void
  stop(): Promise<void>
}

/**
 * Runs `round` over and over. A round that resolves to `rest` is followed by another only after `wake`; one that
 * throws, after a growing pause.
 */
export function startRetryLoop(round: (woken: AbortSignal) => Promise<'again' | 'rest'>): RetryLoop {
  let current = new AbortController()
  let stopped = false

  async function run(): Promise<void> {
    let failures = 0
    while (!stopped) {
      current = new AbortController()
      const { signal } = current
      const next = await round(signal).catch(() => 'failed')
      failures = next === 'failed' && !signal.aborted ? failures + 1 : 0
      if (next === 'again' || signal.aborted) continue
      // The spread keeps a gym's devices from all returning at once after an outage.
      const backOff = Math.min(2 ** failures * 500, LONGEST_PAUSE) * (0.5 + Math.random() / 2)
      await pause(signal, failures > 0 ? backOff : null)
    }
  }

  const running = run()
  return {
    wake: () => current.abort(),
    stop() {
      stopped = true
      current.abort()
      return running
    },
  }
}

const pause = (signal: AbortSignal, milliseconds: number | null): Promise<void> =>
  new Promise((resolve) => {
    const timer = milliseconds === null ? undefined : setTimeout(resolve, milliseconds)
    signal.addEventListener('abort', () => {
      clearTimeout(timer)
      resolve()
    })
  })
