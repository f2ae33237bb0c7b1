import { setImmediate } from 'node:timers/promises'

const AT_ONCE = 1000

/** A long loop that gives other requests their turn. */
export async function inTurns<Item>(items: Iterable<Item>, work: (item: Item) => void): Promise<void> {
  let done = 0
  for (const item of items) {
    work(item)
    if (++done % AT_ONCE === 0) await setImmediate()
  }
}
