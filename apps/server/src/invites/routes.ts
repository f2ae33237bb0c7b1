import { acceptInvite } from '@gym/domain/api/invites'
import { invitePerson } from '@gym/domain/api/people'
import { inactiveReason } from '@gym/domain/person'
import { writeGym } from '../gyms/write-gym.ts'
import { conflict } from '../http/errors.ts'
import { publicUrl, route } from '../http/route.ts'
import { requirePerson } from '../people/read-people.ts'
import { createInvites, type Invite } from './invites.ts'
import { redeemInvite } from './redeem-invite.ts'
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

  route(acceptInvite, async ({ caller, body }, context) => {
    const { membership } = await redeemInvite(context, body.token, async () => caller.userId)
    return membership
  }),
]
