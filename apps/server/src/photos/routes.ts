import { getPhoto, removePhoto, setPhoto } from '@gym/domain/api/photos'
import { putRows } from '../db/put-rows.ts'
import { writeGym } from '../gyms/write-gym.ts'
import { notFound } from '../http/errors.ts'
import { route } from '../http/route.ts'
import { requirePerson } from '../people/read-people.ts'
import { savePeople } from '../people/save-people.ts'
import { withPixelsOnly } from './pixels-only.ts'

const sealedFor = (personId: string): string => `photo of ${personId}`

export const photoRoutes = [
  route(getPhoto, async ({ params }, { db, vault }) => {
    const photo = await db
      .selectFrom('photos')
      .select('image')
      .where('personId', '=', params.pid)
      .where('gymId', '=', params.id)
      .executeTakeFirst()
    if (!photo) throw notFound('That photo')
    return { content: vault.unsealBytes(photo.image, sealedFor(params.pid)) }
  }),

  route(setPhoto, ({ caller, params, body }, context) => {
    const image = context.vault.sealBytes(withPixelsOnly(body), sealedFor(params.pid))
    return writeGym(context, caller, async (write) => {
      const person = await requirePerson(write, params.id, params.pid)
      await putRows(write, 'photos', [{ personId: person.id, gymId: params.id, image }], ['personId'])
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
