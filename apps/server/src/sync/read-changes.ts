import type { Person } from '@gym/domain/api/records'
import type { Changes } from '@gym/domain/api/sync'
import { toIso } from '@gym/domain/time'
import type { Context } from '../context.ts'
import type { PersonRow } from '../db/schema.ts'
import { gymView } from '../gyms/memberships.ts'
import { codeMaker, readPassKeys } from '../gyms/pass-keys.ts'
import type { GymCaller } from '../http/access.ts'
import { unsealPerson } from '../people/stored-person.ts'
import { withSessionTitles } from '../scans/scan-views.ts'
import { sessionView } from '../sessions/session-view.ts'
import { audienceOf } from './audience.ts'
import { changedPeople, changedScans, changedSessions, peopleById, type Reading } from './changed-rows.ts'
import { formatCursor, type Cursor } from './cursor.ts'
import { signMark } from './marks.ts'

/** One page of what the caller may see and has not yet pulled. */
export async function readChanges(
  context: Context,
  caller: GymCaller,
  given: Cursor | null,
  pageSize: number,
): Promise<Changes> {
  const { gym, personId, role } = caller
  const audience = await audienceOf(context, caller)
  const reading = { context, gym, audience, pageSize }
  const start = {
    epoch: gym.epoch,
    audience: audience.signature,
    keyVersion: 0,
    people: 0,
    sessions: 0,
    scans: 0,
  }
  const continues =
    given?.epoch === gym.epoch &&
    given.audience === audience.signature &&
    Math.max(given.people, given.sessions, given.scans) <= gym.seq
  const from = continues ? given : start

  const people = await changedPeople(reading, from.people)
  const sessions = await changedSessions(reading, from.sessions)
  const scans = await changedScans(reading, from.scans)
  // A first page always holds the caller, so that their pass shows before a large gym has finished loading.
  if (!continues && !people.rows.some(({ id }) => id === personId)) {
    people.rows.push(...(await peopleById(reading, [personId], 0)))
  }

  const positions = { people: people.position, sessions: sessions.position, scans: scans.position }
  const mark = signMark(context.vault, gym.id, gym)
  const now = context.now()
  return {
    cursor: formatCursor({ ...from, ...positions, keyVersion: gym.keyVersion, mark }),
    more: Math.min(...Object.values(positions)) < gym.seq,
    reset: !continues,
    epoch: gym.epoch,
    serverTime: toIso(now),
    gym: gymView(gym),
    personId,
    role,
    scanOnly: caller.scanOnly,
    keys:
      audience.isScanner && from.keyVersion !== gym.keyVersion ? await readPassKeys(context, gym) : undefined,
    people: await viewPeople(
      reading,
      people.rows.filter(({ deletedAt }) => deletedAt === null),
    ),
    sessions: sessions.rows
      .filter(({ deleted }) => !deleted)
      .map((row) => sessionView(context.vault, row, now)),
    scans: await withSessionTitles(context, scans.rows.map(audience.scanView)),
    deletedPersonIds: people.rows.filter(({ deletedAt }) => deletedAt !== null).map(({ id }) => id),
    deletedSessionIds: sessions.rows.filter(({ deleted }) => deleted).map(({ id }) => id),
  }
}

async function viewPeople({ context, gym, audience }: Reading, rows: PersonRow[]): Promise<Person[]> {
  const people = rows.map((row) => audience.personView(unsealPerson(context.vault, row)))
  const household = people.filter(({ id }) => audience.household.includes(id))
  if (household.length > 0) {
    const codeOf = await codeMaker(context, gym)
    for (const person of household) person.code = codeOf(person)
  }
  return people
}
