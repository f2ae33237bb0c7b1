import { createSignal, createStore, type Observable } from '@gym/client/observable'
import type { Shown } from './describe-verdict'

const SHOWN_FOR = 2000
/** Long enough to notice the wrong direction, and reach for the button. */
const SHOWN_WITH_A_BUTTON_FOR = 8000
const READ_IN = 1500

export interface VerdictQueue {
  screen: Observable<{ shown: Shown | null }>
  onShown(listener: (verdict: Shown) => void): () => void
  add(verdict: Shown): void
  /** Clears the one on the screen. */
  dismiss(): void
  clear(): void
}

/** A refusal is read before anything replaces it, and so is any verdict that a nameless refusal follows. */
const mustBeRead = (shown: Shown, next: Shown): boolean =>
  shown.signal === 'refused' || (next.signal === 'refused' && !next.person)

const wordsOf = ({ person, lead, line }: Shown): string => [person?.id, lead, line].join()

/** Decides when each verdict has the screen. Its scan was recorded already, so a wait here holds nothing up. */
export function createVerdictQueue(): VerdictQueue {
  const shownSignal = createSignal<Shown>()
  const screen = createStore<{ shown: Shown | null }>({ shown: null })
  let waiting: Shown[] = []
  let isRead = false
  let timers: ReturnType<typeof setTimeout>[] = []

  function put(shown: Shown | null): void {
    timers.forEach(clearTimeout)
    screen.set({ shown })
    if (!shown) return
    isRead = false
    timers = [
      setTimeout(markRead, READ_IN),
      setTimeout(dismiss, shown.clockOutId ? SHOWN_WITH_A_BUTTON_FOR : SHOWN_FOR),
    ]
    shownSignal.emit(shown)
  }

  function advance(): void {
    for (let next = waiting[0]; next; next = waiting[0]) {
      const { shown } = screen.get()
      if (shown && !isRead && mustBeRead(shown, next)) return
      waiting.shift()
      put(next)
    }
  }

  function markRead(): void {
    isRead = true
    advance()
  }

  function dismiss(): void {
    put(null)
    advance()
  }

  return {
    screen,
    onShown: shownSignal.subscribe,
    dismiss,
    add(verdict) {
      // Someone who tries again and again must not build up a backlog for those behind them.
      if (!waiting.some((other) => wordsOf(other) === wordsOf(verdict))) waiting.push(verdict)
      advance()
    },
    clear() {
      waiting = []
      put(null)
    },
  }
}
