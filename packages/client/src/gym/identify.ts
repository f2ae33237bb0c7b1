import type { Person } from '@gym/domain/api/records'
import { LIMITS } from '@gym/domain/limits'
import { verifyPass } from '@gym/domain/pass'
import { normaliseTag } from '@gym/domain/person'
import { tagForms } from '@gym/domain/tags'
import type { Credential } from '@gym/domain/verdict'
import type { GymState } from './gym-state.ts'
import type { PeopleCache } from './people-cache.ts'

export type Identity = [credential: Credential, person: Person | null]

/** With shorter ones, a stranger's number could fall apart into members' tags. */
const SHORTEST_MERGED_TAG = 6

/** Whose pass or key tag was read, given the ways in which it may be read. */
export async function identify(
  { gym, keys }: GymState,
  people: PeopleCache,
  readings: readonly string[],
): Promise<Identity> {
  for (const reading of readings) {
    const pass = verifyPass(reading.trim(), gym.id, keys)
    if (pass) return [{ method: 'pass', pass }, await people.byId(pass.personId)]
  }
  const [holder] = (await people.byTags(readings.flatMap(tagForms))).values()
  return holder ? [{ method: 'tag' }, holder] : [{ method: 'pass', pass: null }, null]
}

/** As `identify`, but tags that were typed with nothing between them are told apart. */
export async function identifyTyped(
  state: GymState,
  people: PeopleCache,
  readings: readonly string[],
): Promise<Identity[]> {
  const whole = await identify(state, people, readings)
  const [credential] = whole
  if (credential.method !== 'pass' || credential.pass) return [whole]
  for (const reading of readings) {
    const holders = await splitTags(people, normaliseTag(reading))
    if (holders?.length) return holders.map((holder) => [{ method: 'tag' }, holder])
  }
  return [whole]
}

/** Null unless the text is members' tags from end to end. The longest tag that fits is taken each time. */
async function splitTags(people: PeopleCache, text: string): Promise<Person[] | null> {
  if (text === '') return []
  const longest = Math.min(text.length, LIMITS.tagLength)
  const starts = Array.from({ length: longest - SHORTEST_MERGED_TAG + 1 }, (_, cut) =>
    text.slice(0, longest - cut),
  )
  const [first] = await people.byTags(starts)
  const rest = first && (await splitTags(people, text.slice(first[0].length)))
  return rest ? [first[1], ...rest] : null
}
