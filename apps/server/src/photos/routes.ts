import { getPhoto, removePhoto, setPhoto } from '@gym/domain/api/photos'
import { writeGym } from '../gyms/write-gym.ts'
import { notFound } from '../http/errors.ts'
import { route } from '../http/route.ts'
import { requirePerson } from '../people/read-people.ts'
import { savePeople } from '../people/save-people.ts'
import { withPixelsOnly } from './pixels-only.ts'
import { putPhoto, readPhoto } from './stored-photos.ts'

export const photoRoutes = [
  route(getPhoto, async ({ params }, context) => {
    const content = await readPhoto(context, params.id, params.pid)
    if (!content) throw notFound('That photo')
    return { content }
  }),

  route(setPhoto, ({ caller, params, body }, context) => {
    const image = withPixelsOnly(body)
    return writeGym(context, caller, async (write) => {
      const person = await requirePerson(write, params.id, params.pid)
      await putPhoto(write, params.id, person.id, image)
      // The gym's counter never repeats, so no scanner takes an older photo for this one.
      await savePeople(write, [{ before: person, after: { ...person, photoVersion: write.gym.seq } }])
    })
  }),

  route(removePhoto, ({ caller, params }, context) =>
    writeGym(context, caller, async (write) => {
      const person = await requirePerson(write, params.id, params.pid)
      await write.db.deleteFrom('photos').where('personId', '=', person.id).execute()
      await savePeople(write, [{ before: person, after: { ...person, photoVersion: null } }])
    }),
  ),
]
