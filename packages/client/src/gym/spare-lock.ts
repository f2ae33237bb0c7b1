import type { Database, Secrets } from '../ports.ts'
import { readFacts } from '../tables.ts'
import type { GymFacts } from './gym-tables.ts'
import type { KioskLock } from './kiosk.ts'

/** A copy of a kiosk's lock in the keychain, so that no damage to the database opens the kiosk. */
export interface SpareLock {
  read(): Promise<KioskLock | undefined>
  renew(): Promise<void>
  remove(): Promise<void>
}

export function createSpareLock(secrets: Secrets, database: Database, gymId: string): SpareLock {
  const name = `kiosk.${gymId}`
  return {
    read: async () => JSON.parse((await secrets.get(name)) ?? 'null') ?? undefined,
    async renew() {
      const { kiosk } = await readFacts<GymFacts>(database)
      if (kiosk) await secrets.set(name, JSON.stringify(kiosk))
    },
    remove: () => secrets.remove(name),
  }
}
