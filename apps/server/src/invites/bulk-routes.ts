import { Readable } from 'node:stream'
import { exportInvites, mailInvites } from '@gym/domain/api/bulk'
import { canBeInvited } from '@gym/domain/person'
import type { Context } from '../context.ts'
import { writeGym } from '../gyms/write-gym.ts'
import type { GymCaller } from '../http/access.ts'
import { conflict } from '../http/errors.ts'
import { publicUrl, stagedRoute } from '../http/route.ts'
import type { Letter } from '../mail/mailer.ts'
import { requirePeople } from '../people/read-people.ts'
import type { StoredPerson } from '../people/stored-person.ts'
import { csvStream, type CsvColumns } from '../reports/csv.ts'
import { createInvites, type Invite } from './invites.ts'

type Invited = Invite & { person: Pick<StoredPerson, 'name' | 'email' | 'phone'> }

const COLUMNS: CsvColumns<Invited> = {
  Name: ({ person }) => person.name,
  'E-mail': ({ person }) => person.email,
  Phone: ({ person }) => person.phone,
  Link: ({ url }) => url,
  'Works until': ({ expiresAt }, format) => format.dateTime(expiresAt),
}

export const bulkInviteRoutes = [
  stagedRoute(
    exportInvites,
    ({ caller, body, http }, _, commit) =>
      commit((context) => inviteAll(context, caller, body.personIds, publicUrl(context, http))),
    {
      async present(invited, { caller, body: { decimal } }, { calendarOf }) {
        const options = { decimal, calendar: calendarOf(caller.gym) }
        return { fileName: 'invitations.csv', content: csvStream(COLUMNS, Readable.from([invited]), options) }
      },
    },
  ),

  stagedRoute(
    mailInvites,
    async ({ caller, body, http }, { mail, rateLimits }, commit) => {
      if (!mail) throw conflict('no_mail', 'This server sends no e-mail. Save the links instead.')
      for (const sender of [caller.userId, http.ip]) await rateLimits.invitationMailings.spend(sender)
      return commit((context) =>
        inviteAll(context, caller, body.personIds, publicUrl(context, http), ({ email }) => email !== null),
      )
    },
    {
      async followUp(invited, { caller }, { mail }) {
        const taken = await Promise.all(
          invited.map((invite) => mail?.send(letterFor(invite, caller.gym.name))),
        )
        return { sentTo: invited.filter((_, index) => taken[index]).map(({ personId }) => personId) }
      },
    },
  ),
]

const letterFor = ({ person, url }: Invited, gymName: string): Letter => ({
  to: person.email!,
  subject: `Your pass for ${gymName}`,
  text: `This link opens the pass of ${person.name} at ${gymName}:\n\n${url}\n\nIt works once, for 14 days.`,
})

const inviteAll = (
  context: Context,
  caller: GymCaller,
  ids: string[],
  origin: string,
  isReachable = (_: StoredPerson): boolean => true,
): Promise<Invited[]> =>
  writeGym(context, caller, async (write) => {
    const people = (await requirePeople(write, write.gym.id, ids)).filter(
      (person) => canBeInvited({ ...person, authUid: person.userId }) && isReachable(person),
    )
    const invites = await createInvites(
      write,
      people.map(({ id }) => id),
      origin,
    )
    return invites.map((invite, index) => {
      const { name, email, phone } = people[index]!
      return { ...invite, person: { name, email, phone } }
    })
  })
