import type { Person } from '@gym/domain/api/records'
import { LIMITS } from '@gym/domain/limits'
import { looksLikePass, readPass, verifyPass, type Pass } from '@gym/domain/pass'
import { normaliseTag } from '@gym/domain/person'
import { tagForms } from '@gym/domain/tags'
import type { Credential } from '@gym/domain/verdict'
import { withoutPrefixes } from '../keyboard/prefixes.ts'
import { wasDeleted } from './deleted-people.ts'
import type { GymContext } from './gym-state.ts'
import type { PeopleCache } from './people-cache.ts'

export interface Identity {
  credential: Credential
  person: Person | null
  /** The code may be newer than this device's copy of the gym. */
  needsSync?: boolean
}

export interface Identifier {
  /** Whose pass or key tag was read, given the ways in which it may be read. */
  one(readings: readonly string[]): Promise<Identity>
  /** As `one`, but tags that were typed with nothing between them are told apart. */
  all(readings: readonly string[]): Promise<Identity[]>
  /** Neither a pass, good or bad, nor anyone's tag: the barcode on a drink. */
  isStray(code: string): Promise<boolean>
}

/** With shorter ones, a stranger's number could fall apart into members' tags. */
const SHORTEST_MERGED_TAG = 6

const NOBODY: Identity = { credential: { method: 'pass', pass: null }, person: null }
const byTag = (person: Person): Identity => ({ credential: { method: 'tag' }, person })

/** A tag that was put on file with a scanner has that scanner's prefix, so the whole reading is tried too. */
const formsOf = (readings: readonly string[]): string[] => [
  ...new Set([...readings, ...readings.map(withoutPrefixes)].map((reading) => reading.trim())),
]

export function createIdentifier({ database, state, status }: GymContext, people: PeopleCache): Identifier {
  /** For each pass that the cache could not account for, the last sync before it was first read. */
  const firstDoubted = new Map<string, number | null>()

  /** "Sync needed" is said only until a sync has had its chance. */
  async function syncMayExplain({ personId, codeVersion }: Pass): Promise<boolean> {
    const key = `${personId} ${codeVersion}`
    const { lastSyncAt } = status.get()
    if (!firstDoubted.has(key)) firstDoubted.set(key, lastSyncAt)
    const isUntried = lastSyncAt === null || lastSyncAt === firstDoubted.get(key)
    return isUntried && !(await wasDeleted(database, personId))
  }

  async function byPass(code: string, claim: Pass): Promise<Identity> {
    const { gym, keys } = state.get()
    const pass = verifyPass(code, gym.id, keys)
    const person = await people.byId(claim.personId)
    const isNewer = !person || claim.codeVersion > person.codeVersion
    const needsSync = isNewer && (await syncMayExplain(claim))
    // Without the newest key, someone's next pass and a forgery of it look alike.
    return pass || needsSync ? { credential: { method: 'pass', pass }, person, needsSync } : NOBODY
  }

  async function one(readings: readonly string[]): Promise<Identity> {
    const forms = formsOf(readings)
    for (const code of forms) {
      const claim = readPass(code, state.get().gym.id)
      if (claim) return byPass(code, claim)
    }
    const [holder] = (await people.byTags(forms.flatMap(tagForms))).values()
    return holder ? byTag(holder) : NOBODY
  }

  return {
    one,
    async all(readings) {
      const whole = await one(readings)
      if (whole !== NOBODY) return [whole]
      for (const form of formsOf(readings)) {
        const holders = await splitTags(people, normaliseTag(form))
        if (holders?.length) return holders.map(byTag)
      }
      return [whole]
    },
    isStray: async (code) => !formsOf([code]).some(looksLikePass) && (await one([code])) === NOBODY,
  }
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
