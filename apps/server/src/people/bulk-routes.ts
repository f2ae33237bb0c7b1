import { extendMemberships, setStatuses } from '@gym/domain/api/bulk'
import { extended } from '@gym/domain/extend'
import { writeGym } from '../gyms/write-gym.ts'
import { route } from '../http/route.ts'
import { changePeople } from './change-people.ts'

export const bulkRoutes = [
  route(setStatuses, ({ caller, body: { personIds, status } }, context) =>
    writeGym(context, caller, async (write) => ({
      changed: await changePeople(write, personIds, (person) =>
        person.status === status ? person : { ...person, status },
      ),
    })),
  ),

  route(extendMemberships, ({ caller, body }, context) =>
    writeGym(context, caller, async (write) => {
      const today = write.calendar.dayOf(write.now)
      return { changed: await changePeople(write, body.personIds, (person) => extended(person, body, today)) }
    }),
  ),
]
