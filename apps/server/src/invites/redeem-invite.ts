import type { Membership } from '@gym/domain/api/records'
import type { Context } from '../context.ts'
import type { Store } from '../db/engine.ts'
import { checkCanJoin, listMemberships, membershipView } from '../gyms/memberships.ts'
import { writeGym, type GymWrite } from '../gyms/write-gym.ts'
import type { AccountCaller } from '../http/access.ts'
import { requirePerson } from '../people/read-people.ts'
import { savePerson } from '../people/save-people.ts'
import { closeInvites, requireInvite } from './invites.ts'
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
    await closeInvites(write, [personId])
    const person = await requirePerson(write, gymId, personId)
    const linked = await savePerson(write, person, { ...(await onJoining(write, person)), userId })
    return { userId, membership: await membershipView(write, write.gym, linked) }
  })
}

/** What the caller joined through this link. A membership holds the pass, so a revoked device gets none. */
export async function joinedThrough(
  store: Store,
  token: string,
  { userId, shutOutOf }: AccountCaller,
): Promise<Membership | undefined> {
  const used = await store.db
    .selectFrom('invites')
    .innerJoin('people', 'people.id', 'invites.personId')
    .select('invites.gymId')
    .where('tokenDigest', '=', store.vault.digest('invite', token))
    .where('people.userId', '=', userId)
    .executeTakeFirst()
  if (!used || shutOutOf.includes(used.gymId)) return undefined
  return (await listMemberships(store, userId)).find(({ gym }) => gym.id === used.gymId)
}
