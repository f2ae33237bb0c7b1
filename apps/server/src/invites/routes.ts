import { acceptInvite, previewInvite } from '@gym/domain/api/invites'
import { invitePerson } from '@gym/domain/api/people'
import { inactiveReason } from '@gym/domain/person'
import { findUserByEmail } from '../auth/users.ts'
import { gymMarkView } from '../gyms/memberships.ts'
import { writeGym } from '../gyms/write-gym.ts'
import { conflict } from '../http/errors.ts'
import { publicUrl, route } from '../http/route.ts'
import { requirePerson } from '../people/read-people.ts'
import { createInvites, requireInvite, type Invite } from './invites.ts'
import { joinedThrough, redeemInvite } from './redeem-invite.ts'
import { onJoining } from './rejoining.ts'

export const inviteRoutes = [
  route(invitePerson, ({ caller, params, http }, context) =>
    writeGym(context, caller, async (write) => {
      const person = await requirePerson(write, params.id, params.pid)
      if (person.userId) throw conflict('already_linked', 'This person already has an account.')
      const [invite] = await createInvites(write, [person.id], publicUrl(context, http))
      const inactive = inactiveReason(await onJoining(write, person), write.calendar.dayOf(write.now))
      return { ...(invite as Invite), inactive }
    }),
  ),

  route(previewInvite, async ({ body, http }, context) => {
    await context.rateLimits.addressAttempts.spend(http.ip)
    const { gymId, personId } = await requireInvite(context, body.token, context.now())
    const { id, name, role, email } = await requirePerson(context, gymId, personId)
    const gym = await context.db
      .selectFrom('gyms')
      .selectAll()
      .where('id', '=', gymId)
      .executeTakeFirstOrThrow()
    return {
      gym: { id: gym.id, ...gymMarkView(gym) },
      person: { id, name, role, email },
      hasAccount: email !== null && (await findUserByEmail(context, email)) !== undefined,
    }
  }),

  route(
    acceptInvite,
    async ({ caller, body: { token } }, context) =>
      (await joinedThrough(context, token, caller)) ??
      (await redeemInvite(context, token, async () => caller.userId)).membership,
  ),
]
