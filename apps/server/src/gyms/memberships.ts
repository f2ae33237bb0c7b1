import type { Gym, GymMark, Membership } from '@gym/domain/api/records'
import { LIMITS } from '@gym/domain/limits'
import { toIso } from '@gym/domain/time'
import type { Store } from '../db/engine.ts'
import type { GymRow } from '../db/schema.ts'
import { conflict } from '../http/errors.ts'
import { logoOf } from '../logos/stored-logos.ts'
import { personForMember } from '../people/person-views.ts'
import { unsealPerson, type StoredPerson } from '../people/stored-person.ts'
import { codeMaker } from './pass-keys.ts'

export const gymMarkView = (gym: GymRow): GymMark => ({
  name: gym.name,
  colour: gym.colour ?? undefined,
  logo: logoOf(gym),
})

export const gymView = (gym: GymRow): Gym => ({
  id: gym.id,
  ...gymMarkView(gym),
  timeZone: gym.timeZone,
  weekStartsOn: gym.weekStartsOn,
  codeSecretVersion: gym.keyVersion,
  createdAt: toIso(gym.createdAt),
})

export async function membershipView(store: Store, gym: GymRow, person: StoredPerson): Promise<Membership> {
  const codeOf = await codeMaker(store, gym)
  return {
    gym: gymView(gym),
    person: { ...personForMember(person), authUid: person.userId, code: codeOf(person) },
  }
}

export async function listMemberships(store: Store, userId: string): Promise<Membership[]> {
  const { db, engine, vault } = store
  const people = await db.selectFrom('people').selectAll().where('userId', '=', userId).execute()
  const byGym = new Map(people.map((row) => [row.gymId, unsealPerson(vault, row)]))
  const gyms = await db
    .selectFrom('gyms')
    .selectAll()
    .where(engine.among('id', [...byGym.keys()]))
    .orderBy('name')
    .execute()
  return Promise.all(gyms.map((gym) => membershipView(store, gym, byGym.get(gym.id) as StoredPerson)))
}

export async function checkCanJoin({ db }: Store, userId: string, gymId: string): Promise<void> {
  const joined = await db.selectFrom('people').select('gymId').where('userId', '=', userId).execute()
  if (joined.some((person) => person.gymId === gymId)) {
    throw conflict(
      'already_joined',
      'This account already belongs to the gym. The invitation is for someone else.',
    )
  }
  if (joined.length >= LIMITS.gymsPerAccount) {
    throw conflict('too_many_gyms', `An account belongs to at most ${LIMITS.gymsPerAccount} gyms.`)
  }
}
