import { acceptInvite } from '@gym/domain/api/invites'
import { invitePerson } from '@gym/domain/api/people'
import { checkCanJoin, membershipView } from '../gyms/memberships.ts'
import { writeGym } from '../gyms/write-gym.ts'
import { conflict } from '../http/errors.ts'
import { publicUrl, route } from '../http/route.ts'
import { requirePerson } from '../people/read-people.ts'
import { savePerson } from '../people/save-people.ts'
import { createInvites, requireInvite, type Invite } from './invites.ts'

export const inviteRoutes = [
  route(invitePerson, ({ caller, params, http }, context) =>
    writeGym(context, caller, async (write) => {
      const person = await requirePerson(write, params.id, params.pid)
      if (person.userId) throw conflict('already_linked', 'This person already has an account.')
      const [invite] = await createInvites(write, [person.id], publicUrl(context, http))
      return invite as Invite
    }),
  ),

  route(acceptInvite, async ({ caller: { userId }, body: { token } }, context) => {
    const { gymId, personId } = await requireInvite(context, token, context.now())
    return writeGym(context, { gym: { id: gymId }, personId }, async (write) => {
      // Again, now that the gym is locked: of two who open one link together, one gets in.
      await requireInvite(write, token, write.now)
      await checkCanJoin(write, userId, gymId)
      await write.db.deleteFrom('invites').where('personId', '=', personId).execute()
      const person = await requirePerson(write, gymId, personId)
      return membershipView(write, write.gym, await savePerson(write, person, { ...person, userId }))
    })
  }),
]
