import { acceptInvite, listOpenInvites, previewInvite } from '@gym/domain/api/invites'
import { invitePerson } from '@gym/domain/api/people'
import { inactiveReason } from '@gym/domain/person'
import { findUserByEmail } from '../auth/users.ts'
import { gymMarkView } from '../gyms/memberships.ts'
import { writeGym } from '../gyms/write-gym.ts'
import { conflict } from '../http/errors.ts'
import { publicUrl, route } from '../http/route.ts'
import { requirePerson } from '../people/read-people.ts'
import { newInvite, requireInvite, saveInvites } from './invites.ts'
import { joinedThrough, redeemInvite } from './redeem-invite.ts'
import { onJoining } from './rejoining.ts'

export const inviteRoutes = [
  route(invitePerson, ({ caller, params, http }, context) =>
    writeGym(context, caller, async (write) => {
      const person = await requirePerson(write, params.id, params.pid)
      if (person.userId) throw conflict('already_linked', 'This person already has an account.')
      const invite = newInvite(person.id, publicUrl(context, http), write.now)
      await saveInvites(write, [invite])
      const inactive = inactiveReason(await onJoining(write, person), write.calendar.dayOf(write.now))
      return { ...invite, inactive }
    }),
  ),

  route(listOpenInvites, async ({ params }, { db, now }) => {
    const open = db.selectFrom('invites').where('gymId', '=', params.id).where('expiresAt', '>', now())
    return { personIds: (await open.select('personId').execute()).map(({ personId }) => personId) }
  }),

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
