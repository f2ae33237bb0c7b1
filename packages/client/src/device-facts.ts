import type { Account } from '@gym/domain/api/auth'
import type { Membership } from '@gym/domain/api/records'
import type { Database, Ports } from './ports.ts'
import { commit, CREATE_FACTS, openTables, readFacts, saveFacts } from './tables.ts'

/** What a device remembers outside any one gym. */
export interface DeviceFacts {
  /** The last one signed in to. */
  server: string | null
  account: Account | null
  gymId: string | null
  /** The name of the gym that was open when the account lost it here, until another is chosen. */
  lostGym: string | null
  /** For each server and account, the gyms that may have data here. It outlasts sign-out, as their outboxes do. */
  shelves: Record<string, Membership[]>
  /** The app's own choices, such as mute. */
  preferences: Record<string, unknown>
}

export interface FactStore {
  get(): DeviceFacts
  save(changes: Partial<DeviceFacts>): Promise<void>
  close(): Promise<void>
}

const NEW_DEVICE: DeviceFacts = {
  server: null,
  account: null,
  gymId: null,
  lostGym: null,
  shelves: {},
  preferences: {},
}

export async function openDeviceFacts(ports: Ports): Promise<FactStore> {
  const open = (): Promise<Database> => openTables(ports, 'device', [[CREATE_FACTS]])
  let database = ports.storage === 'kept' ? await open() : null
  let facts = { ...NEW_DEVICE, ...(database && (await readFacts<DeviceFacts>(database))) }
  return {
    get: () => facts,
    async save(changes) {
      database ??= await open()
      await commit(database, [saveFacts(changes)])
      facts = { ...facts, ...changes }
    },
    close: async () => database?.close(),
  }
}
