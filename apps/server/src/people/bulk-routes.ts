import { extendMemberships, findSuspensions, setStatuses } from '@gym/domain/api/bulk'
import { extended } from '@gym/domain/extend'
import { writeGym } from '../gyms/write-gym.ts'
import { route } from '../http/route.ts'
import { changePeople } from './change-people.ts'
import { requirePeople } from './read-people.ts'
import { suspensionsOf } from './suspensions.ts'

export const bulkRoutes = [
  route(setStatuses, ({ caller, body: { personIds, status } }, context) =>
    writeGym(context, caller, async (write) => ({
      changed: await changePeople(write, personIds, (person) =>
        // Or lifting a suspension would let in those who had left.
        person.status === status || person.status === 'expired' ? person : { ...person, status },
      ),
    })),
  ),

  route(findSuspensions, async ({ params, body: { personIds } }, context) => {
    await requirePeople(context, params.id, personIds)
    return { suspensions: await suspensionsOf(context, personIds) }
  }),

  route(extendMemberships, ({ caller, body }, context) =>
    writeGym(context, caller, async (write) => {
      const today = write.calendar.dayOf(write.now)
      return { changed: await changePeople(write, body.personIds, (person) => extended(person, body, today)) }
    }),
  ),
]
