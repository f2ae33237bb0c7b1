import { LIMITS } from '@gym/domain/limits'
import { can, rolesThatCan } from '@gym/domain/permissions'
import type { Store } from '../db/engine.ts'
import type { GymWrite } from '../gyms/write-gym.ts'
import { conflict, invalid } from '../http/errors.ts'
import { readPeople } from './read-people.ts'
import type { PersonChange } from './record-changes.ts'
import { numberDigest, type StoredPerson } from './stored-person.ts'

const exists = (person: StoredPerson | null): number => Number(person?.deletedAt === null)

export async function countPeople(write: GymWrite, changes: readonly PersonChange[]): Promise<void> {
  const added = changes.reduce((sum, { before, after }) => sum + exists(after) - exists(before), 0)
  if (added === 0) return
  const peopleCount = write.gym.peopleCount + added
  if (peopleCount > LIMITS.peoplePerGym) {
    throw conflict(
      'too_many_people',
      `A gym holds at most ${LIMITS.peoplePerGym.toLocaleString('en')} people.`,
    )
  }
  await write.updateGym({ peopleCount })
}

/** The rules that span people. They run on the rows as written, so two people may swap tags in one change. */
export async function checkPeople(write: GymWrite, changes: readonly PersonChange[]): Promise<void> {
  await checkAnOwnerRemains(write, changes)
  await checkUnique(write, changes, 'tag', 'Someone else already has this tag.')
  await checkUnique(write, changes, 'memberId', 'Someone else already has this member id.')
  await checkGuardians(write, changes)
}

export const runsTheGym = (person: StoredPerson | null): boolean =>
  person !== null && can(person.role, 'manage') && person.holdsKey

export const losesTheGym = ({ before, after }: PersonChange): boolean =>
  runsTheGym(before) && !runsTheGym(after)

export async function hasActiveOwner({ db }: Store, gymId: string, exceptId = ''): Promise<boolean> {
  const owner = await db
    .selectFrom('people')
    .select('id')
    .where('gymId', '=', gymId)
    .where('role', 'in', rolesThatCan('manage'))
    .where('holdsKey', '=', 1)
    .where('id', '<>', exceptId)
    .limit(1)
    .executeTakeFirst()
  return owner !== undefined
}

async function checkAnOwnerRemains(write: GymWrite, changes: readonly PersonChange[]): Promise<void> {
  if (!changes.some(losesTheGym)) return
  if (await hasActiveOwner(write, write.gym.id)) return
  throw conflict('last_owner', 'A gym needs an active owner. Make someone else an owner first.')
}

async function checkUnique(
  { db, engine, vault, gym }: GymWrite,
  changes: readonly PersonChange[],
  field: 'tag' | 'memberId',
  message: string,
): Promise<void> {
  const digests = changes.flatMap(({ before, after }) =>
    before?.[field] === after[field] ? [] : (numberDigest(vault, gym.id, after[field]) ?? []),
  )
  if (digests.length === 0) return
  const column = `${field}Digest` as const
  const shared = await db
    .selectFrom('people')
    .select(column)
    .where(engine.among(column, digests))
    .groupBy(column)
    .having(({ fn }) => fn.countAll(), '>', 1)
    .limit(1)
    .executeTakeFirst()
  if (shared) throw conflict('taken', message, field)
}

async function checkGuardians(write: GymWrite, changes: readonly PersonChange[]): Promise<void> {
  const wards = changes.flatMap(({ before, after: { id, guardianId } }) =>
    guardianId && guardianId !== before?.guardianId ? { id, guardianId } : [],
  )
  if (wards.length === 0) return
  const guardians = await readPeople(
    write,
    write.gym.id,
    wards.map(({ guardianId }) => guardianId),
  )
  if (wards.some(({ id, guardianId }) => id === guardianId || !guardians.has(guardianId))) {
    throw invalid({ guardianId: 'Choose another person of this gym' })
  }
}
