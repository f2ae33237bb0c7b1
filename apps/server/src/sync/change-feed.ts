import { EventEmitter } from 'node:events'

/** Wakes the long polls of a gym when its counter moves. */
export interface ChangeFeed {
  announce(gymId: string, seq: number): void
  /** Resolves with the gym's counter once that is past `seq`, or with `seq` itself when the signal aborts. */
  waitPast(gymId: string, seq: number, signal: AbortSignal): Promise<number>
  /** The gyms that a poll is waiting on. */
  awaitedGyms(): string[]
  close(): Promise<void>
}

export function createChangeFeed(): ChangeFeed {
  const events = new EventEmitter().setMaxListeners(0)
  // Remembered, so that a write between a poll's read and its wait is not missed.
  const latest = new Map<string, number>()

  return {
    announce(gymId, seq) {
      if (seq <= (latest.get(gymId) ?? 0)) return
      latest.set(gymId, seq)
      events.emit(gymId)
    },
    waitPast: (gymId, seq, signal) =>
      new Promise((resolve) => {
        function check(): void {
          const known = latest.get(gymId) ?? 0
          if (known <= seq && !signal.aborted) return
          events.off(gymId, check)
          signal.removeEventListener('abort', check)
          resolve(Math.max(known, seq))
        }
        events.on(gymId, check)
        signal.addEventListener('abort', check)
        check()
      }),
    awaitedGyms: () => events.eventNames().map(String),
    close: async () => {},
  }
}
