import type { Membership } from '@gym/domain/api/records'
import type { Context } from '../context.ts'
import { checkCanJoin, membershipView } from '../gyms/memberships.ts'
import { writeGym, type GymWrite } from '../gyms/write-gym.ts'
import { requirePerson } from '../people/read-people.ts'
import { savePerson } from '../people/save-people.ts'
import { requireInvite } from './invites.ts'
import { onJoining } from './rejoining.ts'

/** Links the invited person to the account that `userIdIn` names, or creates, in the same transaction. */
export async function redeemInvite(
  context: Context,
  token: string,
  userIdIn: (write: GymWrite) => Promise<string>,
): Promise<{ userId: string; membership: Membership }> {
  const { gymId, personId } = await requireInvite(context, token, context.now())
  return writeGym(context, { gym: { id: gymId }, personId }, async (write) => {
    // Again, now that the gym is locked: of two who open one link together, one gets in.
    await requireInvite(write, token, write.now)
    const userId = await userIdIn(write)
    await checkCanJoin(write, userId, gymId)
    await write.db.deleteFrom('invites').where('personId', '=', personId).execute()
    const person = await requirePerson(write, gymId, personId)
    const linked = await savePerson(write, person, { ...(await onJoining(write, person)), userId })
    return { userId, membership: await membershipView(write, write.gym, linked) }
  })
}
