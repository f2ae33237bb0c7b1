import { randomBytes } from 'node:crypto'
import type { Membership } from '@gym/domain/api/records'
import { v7 as uuid } from 'uuid'
import { readUserDetails } from '../auth/users.ts'
import type { Context } from '../context.ts'
import { savePerson } from '../people/save-people.ts'
import { newPerson } from '../people/stored-person.ts'
import { checkCanJoin, membershipView } from './memberships.ts'
import { createPassKey } from './pass-keys.ts'
import { newRun } from './runs.ts'
import { writeGym } from './write-gym.ts'

export const newEpoch = (): string => randomBytes(6).toString('hex')

/** Call it in a transaction. */
export async function createGymFor(
  context: Context,
  userId: string,
  { name, timeZone, weekStartsOn = 1 }: { name: string; timeZone: string; weekStartsOn?: number },
): Promise<Membership> {
  const fresh = {
    id: uuid(),
    colour: null,
    logo: null,
    keyVersion: 1,
    peopleCount: 0,
    seq: 0,
    epoch: newEpoch(),
    run: newRun(),
    writtenAt: context.now(),
    restartedAfter: null,
    createdAt: context.now(),
  }
  const gym = { ...fresh, name, timeZone, weekStartsOn }
  await context.db.insertInto('gyms').values(gym).execute()
  return writeGym(context, { gym, personId: null }, async (write) => {
    await checkCanJoin(write, userId, gym.id)
    await createPassKey(write, gym)
    const owner = newPerson(gym, { ...(await readUserDetails(write, userId)), role: 'owner' })
    const saved = await savePerson({ ...write, actorId: owner.id }, null, { ...owner, userId })
    return membershipView(write, write.gym, saved)
  })
}
