import { createGym, deleteGym, getPassKey, leaveGym, updateGym } from '@gym/domain/api/gyms'
import { searchText } from '@gym/domain/search-text'
import { confirmPassword } from '../auth/guesses.ts'
import { invalid } from '../http/errors.ts'
import { route, stagedRoute } from '../http/route.ts'
import { requirePerson } from '../people/read-people.ts'
import { savePerson } from '../people/save-people.ts'
import { departed } from '../people/stored-person.ts'
import { moveTimetable } from '../sessions/save-sessions.ts'
import { createGymFor } from './create-gym.ts'
import { eraseGym } from './erase-gym.ts'
import { noteSync } from './gym-devices.ts'
import { gymView } from './memberships.ts'
import { readPassKeys } from './pass-keys.ts'
import { writeGym } from './write-gym.ts'

/** Phones change capitals and apostrophes as one types. */
const isNameOf = (gym: { name: string }, typed: string): boolean => searchText(typed) === searchText(gym.name)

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

  stagedRoute(deleteGym, async ({ caller, body: { name, password }, http }, context, commit) => {
    if (!isNameOf(caller.gym, name)) throw invalid({ name: 'This is not the name of the gym' })
    await confirmPassword(context, caller.userId, { password, ip: http.ip })
    return commit((within) => writeGym(within, caller, eraseGym))
  }),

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
