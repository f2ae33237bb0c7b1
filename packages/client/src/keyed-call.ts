import type { Endpoint } from '@gym/domain/api/endpoint'
import { takesKey } from '@gym/domain/api/repeats'
import { HOUR } from '@gym/domain/time'
import { NotPossible, Refused, Unreachable } from './errors.ts'
import { pathOf, type AnyInput, type Call } from './http.ts'
import type { Ports } from './ports.ts'

/** So long after a try, the same action is taken to be meant anew. */
const RETRY_WITHIN = HOUR
const IDS = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g

/** A write that the server may or may not have made. */
interface Doubt {
  key: string
  path: string
  /** The people and sessions that it names. */
  subjects: string[]
  triedAt: number
}

const overlap = (some: string[], others: string[]): boolean => some.some((id) => others.includes(id))

/** One address serves every member's Extend, and a write about other people is no second press. */
const mayRepeat = (doubt: Doubt, path: string, subjects: string[]): boolean =>
  doubt.path === path &&
  (doubt.subjects.length === 0 || subjects.length === 0 || overlap(doubt.subjects, subjects))

type Send = (endpoint: Endpoint, input: AnyInput) => Promise<unknown>

/**
 * Gives each write its `Idempotency-Key`. After a write got no answer, the next one that may repeat it goes
 * under the same key, so no screen has to tell a second press from a first. The server sees whether the two are
 * the same request.
 */
export function keyedCall({ newId, now }: Pick<Ports, 'newId' | 'now'>, send: Send): Call {
  let doubts: Doubt[] = []

  async function attempt(endpoint: Endpoint, input: AnyInput = {}): Promise<unknown> {
    if (!takesKey(endpoint)) return send(endpoint, input)
    const path = pathOf(endpoint, input)
    const subjects = subjectsOf(input)
    const recent = doubts.filter(({ triedAt }) => now() - triedAt < RETRY_WITHIN)
    const earlier = recent.find((doubt) => mayRepeat(doubt, path, subjects))
    doubts = recent.filter((doubt) => doubt !== earlier)
    const key = earlier?.key ?? newId()

    try {
      const answer = await send(endpoint, { ...input, key })
      // Suspend, Reactivate, Suspend: whoever has gone on to something else about a person is not retrying.
      doubts = doubts.filter((doubt) => !overlap(doubt.subjects, subjects))
      return answer
    } catch (error) {
      const code = error instanceof Refused ? error.code : undefined
      if (code === 'key_reused') {
        // A second edit replaces the first. A second addition may be the first with its typo mended.
        if (endpoint.method !== 'POST') return attempt(endpoint, input)
        throw new NotPossible('Your earlier try went through after all. If you want this too, press again.')
      }
      if (error instanceof Unreachable) doubts.push({ key, path, subjects, triedAt: now() })
      // A refusal, as for too many attempts, may say nothing of the earlier try.
      else if (earlier && code !== 'already_done') doubts.push(earlier)
      throw error
    }
  }
  return attempt as Call
}

const subjectsOf = ({ params, body }: AnyInput): string[] =>
  JSON.stringify([params, body])
    .match(IDS)
    ?.filter((id) => id !== params?.id) ?? []
