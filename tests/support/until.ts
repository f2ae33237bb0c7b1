import { setTimeout as sleep } from 'node:timers/promises'

/** Resolves with the condition's first truthy value. */
export async function until(condition, timeout = 30_000) {
  for (const deadline = Date.now() + timeout; Date.now() < deadline; await sleep(10)) {
    const value = await condition()
    if (value) return value
  }
  throw new Error(`Never came true: ${condition}`)
}
