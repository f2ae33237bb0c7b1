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
  /** The people and sessions that it names. */
  subjects: Set<string>
  triedAt: number
}

type Send = (endpoint: Endpoint, input: AnyInput) => Promise<unknown>

/**
 * Gives each write its `Idempotency-Key`. After a write got no answer, the next one to the same address goes
 * under the same key, so no screen has to tell a second press from a first. The server sees whether the two are
 * the same request.
 */
export function keyedCall({ newId, now }: Pick<Ports, 'newId' | 'now'>, send: Send): Call {
  const doubts = new Map<string, Doubt>()

  async function attempt(endpoint: Endpoint, input: AnyInput = {}): Promise<unknown> {
    if (!takesKey(endpoint)) return send(endpoint, input)
    const path = pathOf(endpoint, input)
    const held = doubts.get(path)
    doubts.delete(path)
    const earlier = held && now() - held.triedAt < RETRY_WITHIN ? held : undefined
    const key = earlier?.key ?? newId()
    const subjects = subjectsOf(input)

    try {
      const answer = await send(endpoint, { ...input, key })
      // Suspend, Reactivate, Suspend: whoever has gone on to something else about a person is not retrying.
      for (const [otherPath, doubt] of doubts) {
        if (subjects.some((id) => doubt.subjects.has(id))) doubts.delete(otherPath)
      }
      return answer
    } catch (error) {
      const code = error instanceof Refused ? error.code : undefined
      if (code === 'key_reused') {
        // A second edit replaces the first. A second addition may be the first with its typo mended.
        if (endpoint.method !== 'POST') return attempt(endpoint, input)
        throw new NotPossible('Your earlier try went through after all. If you want this too, press again.')
      }
      if (error instanceof Unreachable) doubts.set(path, { key, subjects: new Set(subjects), triedAt: now() })
      // A refusal, as for too many attempts, may say nothing of the earlier try.
      else if (earlier && code !== 'already_done') doubts.set(path, earlier)
      throw error
    }
  }
  return attempt as Call
}

const subjectsOf = ({ params, body }: AnyInput): string[] =>
  JSON.stringify([params, body])
    .match(IDS)
    ?.filter((id) => id !== params?.id) ?? []
