import {
  createPerson,
  deletePerson,
  getPersonHistory,
  newPersonFields,
  reissuePass,
  updatePerson,
  type PersonFields,
} from '@gym/domain/api/people'
import { liveDeviceIds, shutOutOfGym } from '../auth/revoke-devices.ts'
import { pageByTime } from '../db/paging.ts'
import { codeMaker } from '../gyms/pass-keys.ts'
import { writeGym, type GymWrite } from '../gyms/write-gym.ts'
import { parse } from '../http/errors.ts'
import { route } from '../http/route.ts'
import { scanForScanner, withSessionTitles } from '../scans/scan-views.ts'
import { erasePerson } from './erase-person.ts'
import { personForOwner } from './person-views.ts'
import { requirePerson } from './read-people.ts'
import { replaceHouseholdPasses } from './replace-app-passes.ts'
import { savePerson } from './save-people.ts'
import { newPerson, withFields, withNewPass, type StoredPerson } from './stored-person.ts'

const withCode = async (write: GymWrite, person: StoredPerson) => ({
  person: personForOwner(person),
  code: (await codeMaker(write, write.gym))(person),
})

export const peopleRoutes = [
  route(createPerson, ({ caller, body }, context) =>
    writeGym(context, caller, async (write) =>
      withCode(write, await savePerson(write, null, newPerson(write.gym, body))),
    ),
  ),

  route(updatePerson, ({ caller, params, body }, context) =>
    writeGym(context, caller, async (write) => {
      const person = await requirePerson(write, params.id, params.pid)
      checkChangedDetails(person, body)
      return { person: personForOwner(await savePerson(write, person, withFields(person, body))) }
    }),
  ),

  route(deletePerson, ({ caller, params }, context) =>
    writeGym(context, caller, async (write) =>
      erasePerson(write, await requirePerson(write, params.id, params.pid)),
    ),
  ),

  route(reissuePass, ({ caller, params, body }, context) =>
    writeGym(context, caller, async (write) => {
      if (body.lostPhone) await shutOutPassHolders(write, params.pid, caller.deviceId)
      const person = await requirePerson(write, params.id, params.pid)
      const tag = body.lostPhone ? person.tag : null
      return withCode(write, await savePerson(write, person, { ...withNewPass(person, write.gym), tag }))
    }),
  ),

  route(getPersonHistory, async ({ params, query }, context) => {
    await requirePerson(context, params.id, params.pid)
    const scans = context.db.selectFrom('scans').selectAll().where('personId', '=', params.pid)
    const { rows, next } = await pageByTime(scans, 'scannedAt', query.after)
    return { rows: await withSessionTitles(context, rows.map(scanForScanner)), next }
  }),
]

const changedDetails = newPersonFields.pick({ name: true, email: true }).partial()

function checkChangedDetails(person: StoredPerson, fields: Partial<PersonFields>): void {
  const ifChanged = (field: 'name' | 'email') => (fields[field] === person[field] ? undefined : fields[field])
  parse(changedDetails, { name: ifChanged('name'), email: ifChanged('email') }, 'body')
}

/** Everyone whose app shows this pass, except on the owner's device in hand. The lost one shows their family's too. */
async function shutOutPassHolders(write: GymWrite, personId: string, ownDeviceId: string): Promise<void> {
  const person = await requirePerson(write, write.gym.id, personId)
  const guardian = person.guardianId ? await requirePerson(write, write.gym.id, person.guardianId) : null
  const holders = [person, guardian].flatMap((holder) =>
    holder?.userId ? { id: holder.id, userId: holder.userId } : [],
  )
  await shutOutOfGym(
    write,
    await liveDeviceIds(
      write,
      holders.map(({ userId }) => userId),
      ownDeviceId,
    ),
  )
  await replaceHouseholdPasses(
    write,
    holders.map(({ id }) => id),
    personId,
  )
}
