import type { Pool } from 'pg'
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible'
import type { Vault } from '../crypto/vault.ts'
import type { Store } from '../db/engine.ts'
import { HttpError } from './errors.ts'

/** Points allowed in each number of seconds. */
interface Rate {
  points: number
  duration: number
  /** A process tells the others only of every so many points, which keeps a write off the busiest paths. */
  sharedEvery?: number
}

const RATES = {
  /** Failed sign-ins to one account from one address. */
  guesses: { points: 10, duration: 15 * 60 },
  /** Failed sign-ins to one account from anywhere. */
  accountGuesses: { points: 100, duration: 60 * 60 },
  /** Requests of one account, or one address, that mail invitations. A stranger's gym could send spam. */
  invitationMailings: { points: 400, duration: 24 * 60 * 60 },
  /** Sign-ins and sign-ups from one address. A whole gym may share its Wi-Fi. */
  addressAttempts: { points: 1000, duration: 15 * 60 },
  /** Previews and confirmations by one gym. Each reads a whole file. */
  imports: { points: 120, duration: 10 * 60 },
  /** Links for a new password, to one e-mail address. */
  resetLetters: { points: 5, duration: 60 * 60 },
  /** Tries of one account at a new address. Each may send a letter, or tell that an address is taken. */
  emailChanges: { points: 10, duration: 24 * 60 * 60 },
  /** Reports of the browser app's faults from one address. */
  faults: { points: 60, duration: 60 * 60 },
  /** Writes of one sign-in under an `Idempotency-Key`. Each is kept for a day. */
  keyedWrites: { points: 20_000, duration: 24 * 60 * 60, sharedEvery: 200 },
  deviceRequests: { points: 30_000, duration: 60, sharedEvery: 200 },
} satisfies Record<string, Rate>

export interface RateLimit {
  /** Throws a 429 once the key has no points left. */
  spend(key: string): Promise<void>
  refund(key: string): Promise<void>
  clear(key: string): Promise<void>
}

export type RateLimits = Record<keyof typeof RATES, RateLimit>

/** With a pool, the counts are kept in PostgreSQL, where every server process adds to them. */
export function createRateLimits(vault: Vault, pool?: Pool): RateLimits {
  const entries = Object.entries(RATES).map(([name, rate]): [string, RateLimit] => {
    const counter = pool ? sharedCounter(pool, rate) : new RateLimiterMemory(rate)
    return [
      name,
      {
        spend: async (key) => void (await counter.consume(vault.digest(name, key)).catch(refuse)),
        refund: async (key) => void (await counter.reward(vault.digest(name, key))),
        clear: async (key) => void (await counter.delete(vault.digest(name, key))),
      },
    ]
  })
  return Object.fromEntries(entries) as RateLimits
}

interface Counter {
  consume(key: string): Promise<unknown>
  reward(key: string): Promise<unknown>
  delete(key: string): Promise<unknown>
}

function sharedCounter(pool: Pool, { points, duration, sharedEvery }: Rate): Counter {
  const shared = new RateLimiterPostgres({
    points,
    duration,
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rateLimits',
    tableCreated: true,
    clearExpiredByTimeout: false,
  })
  if (!sharedEvery) return shared

  const local = new RateLimiterMemory({ points, duration })
  return {
    async consume(key) {
      const { consumedPoints } = await local.consume(key)
      if (consumedPoints % sharedEvery !== 0) return
      await shared.consume(key, sharedEvery).catch(async (refusal: unknown) => {
        if (refusal instanceof RateLimiterRes) await local.block(key, secondsLeft(refusal))
        throw refusal
      })
    },
    reward: (key) => local.reward(key),
    delete: (key) => Promise.all([local.delete(key), shared.delete(key)]),
  }
}

/** The library stamps its rows by the machine's clock. */
export async function forgetExpiredRateLimits({ db }: Store): Promise<void> {
  await db.deleteFrom('rateLimits').where('expire', '<', Date.now()).execute()
}

const secondsLeft = ({ msBeforeNext }: RateLimiterRes): number => Math.max(1, Math.ceil(msBeforeNext / 1000))

function refuse(refusal: unknown): never {
  if (!(refusal instanceof RateLimiterRes)) throw refusal
  const seconds = secondsLeft(refusal)
  const error = new HttpError(
    429,
    'too_many',
    `Too many attempts. Try again in ${Math.ceil(seconds / 60)} min.`,
  )
  error.headers = { 'Retry-After': String(seconds) }
  throw error
}
