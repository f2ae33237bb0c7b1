import type { Account } from '@gym/domain/api/auth'
import type { Membership } from '@gym/domain/api/records'
import { TOKENS_SECRET } from './connection.ts'
import { isDamage } from './damage.ts'
import { GYM_LAYOUT } from './gym/gym-layout.ts'
import { CLEAR_CACHE } from './gym/gym-tables.ts'
import { mend, openMended, type DamageFacts, type Layout } from './mend.ts'
import type { Database, Ports } from './ports.ts'
import { commit, CREATE_FACTS, readFacts, saveFacts } from './tables.ts'

/** What a device remembers outside any one gym. */
export interface DeviceFacts extends DamageFacts {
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
  /** Damage took them, which has signed the device out. */
  wasLost: boolean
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
  lostToDamage: false,
}

const NAME = 'device'

/** These few facts share their pages, so a damaged file is not searched for them. */
const startingOverWith = (facts: Partial<DeviceFacts>): Layout => ({
  migrations: [[CREATE_FACTS]],
  originals: [],
  copies: [],
  facts: [],
  finish: [saveFacts(facts)],
})

/** Nothing says any more whose the gyms are. Their outboxes are found again when their account signs in. */
async function signOutBlindly(ports: Ports): Promise<void> {
  for (const name of await ports.listDatabases()) {
    if (!/^gym-\w+$/.test(name)) continue
    await openMended(ports, name, GYM_LAYOUT, (gym) => commit(gym, CLEAR_CACHE).then(gym.close))
  }
  await ports.secrets.remove(TOKENS_SECRET)
}

export async function openDeviceFacts(ports: Ports): Promise<FactStore> {
  let facts = NEW_DEVICE
  let database: Database | null = null
  const open = (): Promise<Database> =>
    openMended(ports, NAME, startingOverWith({ lostToDamage: true }), async (opened) => {
      facts = { ...facts, ...(await readFacts<DeviceFacts>(opened)) }
      return opened
    })

  async function save(changes: Partial<DeviceFacts>): Promise<void> {
    const opened = (database ??= await open())
    await commit(opened, [saveFacts(changes)]).catch(async (error: unknown) => {
      if (!isDamage(error)) throw error
      database = null
      await opened.close()
      await mend(ports, NAME, startingOverWith({ ...facts, ...changes }))
    })
    facts = { ...facts, ...changes }
  }

  if (ports.storage === 'kept') database = await open()
  const wasLost = facts.lostToDamage
  if (wasLost) await signOutBlindly(ports).then(() => save({ lostToDamage: false }))
  return { get: () => facts, wasLost, save, close: async () => database?.close() }
}
