import { getLinkedAccount, unlinkAccount } from '@gym/domain/api/invites'
import { toIsoOrNull } from '@gym/domain/time'
import { readUserDetails } from '../auth/users.ts'
import { writeGym } from '../gyms/write-gym.ts'
import { conflict } from '../http/errors.ts'
import { route } from '../http/route.ts'
import { changePeople } from '../people/change-people.ts'
import { requirePerson } from '../people/read-people.ts'
import { savePerson } from '../people/save-people.ts'
import { withNewPass } from '../people/stored-person.ts'

export const linkedAccountRoutes = [
  route(getLinkedAccount, async ({ params }, context) => {
    const { id, userId } = await requirePerson(context, params.id, params.pid)
    if (!userId) return { account: null }
    const { name, email } = await readUserDetails(context, userId)
    const linked = await context.db
      .selectFrom('audit')
      .select('at')
      .where('personId', '=', id)
      .where('action', '=', 'account_linked')
      .orderBy('at', 'desc')
      .limit(1)
      .executeTakeFirst()
    return { account: { name, email, joinedAt: toIsoOrNull(linked?.at ?? null) } }
  }),

  route(unlinkAccount, ({ caller, params }, context) =>
    writeGym(context, caller, async (write) => {
      const person = await requirePerson(write, params.id, params.pid)
      if (!person.userId) return
      if (person.id === caller.personId) throw conflict('own_account', 'To go yourself, use Leave gym.')
      await savePerson(write, person, { ...person, userId: null })
      // Only now, so that the new passes are made with a key that the account never held.
      const wards = await write.db
        .selectFrom('people')
        .select('id')
        .where('guardianId', '=', person.id)
        .execute()
      const shown = [person, ...wards].map(({ id }) => id)
      await changePeople(write, shown, (holder) => withNewPass(holder, write.gym))
    }),
  ),
]
