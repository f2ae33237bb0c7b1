import { createGym, getPassKey, leaveGym, updateGym } from '@gym/domain/api/gyms'
import { route } from '../http/route.ts'
import { requirePerson } from '../people/read-people.ts'
import { savePerson } from '../people/save-people.ts'
import { departed } from '../people/stored-person.ts'
import { moveTimetable } from '../sessions/save-sessions.ts'
import { createGymFor } from './create-gym.ts'
import { noteSync } from './gym-devices.ts'
import { gymView } from './memberships.ts'
import { readPassKeys } from './pass-keys.ts'
import { writeGym } from './write-gym.ts'

export const gymRoutes = [
  route(createGym, ({ caller, body }, context) => createGymFor(context, caller.userId, body)),

  route(updateGym, ({ caller, body }, context) =>
    writeGym(context, caller, async (write) => {
      const { timeZone = write.gym.timeZone } = body
      if (timeZone !== write.gym.timeZone) await moveTimetable(write, context.calendarOf({ timeZone }))
      await write.updateGym({ ...body, timeZone })
      return { gym: gymView(write.gym) }
    }),
  ),

  route(leaveGym, ({ caller }, context) =>
    writeGym(context, caller, async (write) => {
      const person = await requirePerson(write, write.gym.id, caller.personId)
      await savePerson(write, person, departed(person, write.gym))
    }),
  ),

  route(getPassKey, async ({ caller }, context) => {
    await noteSync(context, caller)
    return { keys: await readPassKeys(context, caller.gym) }
  }),
]
