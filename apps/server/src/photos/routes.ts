import { getPhoto, removePhoto, setPhoto } from '@gym/domain/api/photos'
import { isDatedAhead } from '@gym/domain/time'
import { writeGym } from '../gyms/write-gym.ts'
import { callerLeft } from '../heavy/in-turn.ts'
import { conflict, notFound } from '../http/errors.ts'
import { queued, route, stagedRoute } from '../http/route.ts'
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

  queued(
    'pictures',
    stagedRoute(setPhoto, async ({ caller, params, query, body, http }, _, commit) => {
      const image = await withPixelsOnly(body, callerLeft(http))
      return commit((context) =>
        writeGym(context, caller, async (write) => {
          const person = await requirePerson(write, params.id, params.pid)
          // A time in the future would shut out every photo until then.
          const takenAt = query.takenAt ? Math.min(Date.parse(query.takenAt), write.now) : write.now
          const changedAt = person.photoChangedAt ?? -Infinity
          if (query.takenAt && takenAt < changedAt && !isDatedAhead(changedAt, write.now)) {
            throw conflict('photo_overtaken', 'Their photo was changed after this one was taken.')
          }
          await putPhoto(write, params.id, person.id, image)
          // The gym's counter never repeats, so no scanner takes an older photo for this one.
          const after = { ...person, photoVersion: write.gym.seq, photoChangedAt: takenAt }
          await savePeople(write, [{ before: person, after }])
        }),
      )
    }),
  ),

  route(removePhoto, ({ caller, params }, context) =>
    writeGym(context, caller, async (write) => {
      const person = await requirePerson(write, params.id, params.pid)
      await write.db.deleteFrom('photos').where('personId', '=', person.id).execute()
      const after = { ...person, photoVersion: null, photoChangedAt: write.now }
      await savePeople(write, [{ before: person, after }])
    }),
  ),
]
