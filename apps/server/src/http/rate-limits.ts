import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible'
import type { Vault } from '../crypto/vault.ts'
import { HttpError } from './errors.ts'

/** Points allowed in each number of seconds. */
const RATES = {
  /** Failed sign-ins to one account from one address. */
  guesses: { points: 10, duration: 15 * 60 },
  /** Failed sign-ins to one account from anywhere. */
  accountGuesses: { points: 100, duration: 60 * 60 },
  /** Sign-ins and sign-ups from one address. A whole gym may share its Wi-Fi. */
  addressAttempts: { points: 1000, duration: 15 * 60 },
  deviceRequests: { points: 30_000, duration: 60 },
}

export interface RateLimit {
  /** Throws a 429 once the key has no points left. */
  spend(key: string): Promise<void>
  refund(key: string): Promise<void>
}

export type RateLimits = Record<keyof typeof RATES, RateLimit>

export function createRateLimits(vault: Vault): RateLimits {
  const entries = Object.entries(RATES).map(([name, rate]): [string, RateLimit] => {
    const limiter = new RateLimiterMemory(rate)
    return [
      name,
      {
        spend: async (key) => void (await limiter.consume(vault.digest(name, key)).catch(refuse)),
        refund: async (key) => void (await limiter.reward(vault.digest(name, key))),
      },
    ]
  })
  return Object.fromEntries(entries) as RateLimits
}

function refuse(refusal: unknown): never {
  if (!(refusal instanceof RateLimiterRes)) throw refusal
  const seconds = Math.ceil(refusal.msBeforeNext / 1000)
  const error = new HttpError(
    429,
    'too_many',
    `Too many attempts. Try again in ${Math.ceil(seconds / 60)} min.`,
  )
  error.headers = { 'Retry-After': String(seconds) }
  throw error
}
