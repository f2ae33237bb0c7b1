import type { Secrets } from '@gym/client/ports'
import { createQueue } from '@gym/client/queue'
import { holdLock } from './tabs.ts'
import { readSecret, removeSecret, writeSecret } from './vault.ts'

const inTurn = createQueue()

/** Changes wait for the tab lock. Reads do not. */
export const storedSecrets: Secrets = {
  get: (key) => inTurn(() => readSecret(key)),
  set: (key, value) => inTurn(() => holdLock().then(() => writeSecret(key, value))),
  remove: (key) => inTurn(() => holdLock().then(() => removeSecret(key))),
}

export function secretsInMemory(): Secrets {
  const values = new Map<string, string>()
  return {
    get: async (key) => values.get(key) ?? null,
    set: async (key, value) => void values.set(key, value),
    remove: async (key) => void values.delete(key),
  }
}
