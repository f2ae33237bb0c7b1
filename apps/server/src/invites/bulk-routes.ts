import { Readable } from 'node:stream'
import { exportInvites } from '@gym/domain/api/bulk'
import { canBeInvited } from '@gym/domain/person'
import type { Context } from '../context.ts'
import { writeGym } from '../gyms/write-gym.ts'
import type { GymCaller } from '../http/access.ts'
import { publicUrl, route } from '../http/route.ts'
import { requirePeople } from '../people/read-people.ts'
import type { StoredPerson } from '../people/stored-person.ts'
import { csvStream, type CsvColumns } from '../reports/csv.ts'
import { createInvites, type Invite } from './invites.ts'

type Invited = Invite & { person: StoredPerson }

const COLUMNS: CsvColumns<Invited> = {
  Name: ({ person }) => person.name,
  'E-mail': ({ person }) => person.email,
  Phone: ({ person }) => person.phone,
  Link: ({ url }) => url,
  'Works until': ({ expiresAt }, format) => format.dateTime(expiresAt),
}

export const bulkInviteRoutes = [
  route(exportInvites, async ({ caller, body: { personIds, decimal }, http }, context) => {
    const invited = await inviteAll(context, caller, personIds, publicUrl(context, http))
    const options = { decimal, calendar: context.calendarOf(caller.gym) }
    return { fileName: 'invitations.csv', content: csvStream(COLUMNS, Readable.from([invited]), options) }
  }),
]

const inviteAll = (context: Context, caller: GymCaller, ids: string[], origin: string): Promise<Invited[]> =>
  writeGym(context, caller, async (write) => {
    const people = (await requirePeople(write, write.gym.id, ids)).filter(({ userId, guardianId }) =>
      canBeInvited({ authUid: userId, guardianId }),
    )
    const invites = await createInvites(
      write,
      people.map(({ id }) => id),
      origin,
    )
    return invites.map((invite, index) => ({ ...invite, person: people[index]! }))
  })
