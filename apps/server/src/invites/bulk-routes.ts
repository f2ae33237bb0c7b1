import { Readable } from 'node:stream'
import { exportInvites, mailInvites } from '@gym/domain/api/bulk'
import { canBeInvited } from '@gym/domain/person'
import type { Context } from '../context.ts'
import { writeGym } from '../gyms/write-gym.ts'
import type { GymCaller } from '../http/access.ts'
import { conflict } from '../http/errors.ts'
import { publicUrl, stagedRoute } from '../http/route.ts'
import type { Letter } from '../mail/mailer.ts'
import { runsTheGym } from '../people/check-people.ts'
import { readPeople, requirePeople } from '../people/read-people.ts'
import type { StoredPerson } from '../people/stored-person.ts'
import { csvStream, type CsvColumns } from '../reports/csv.ts'
import { newInvite, saveInvites, type Invite } from './invites.ts'

type Invited = Invite & { person: Pick<StoredPerson, 'name' | 'email' | 'phone' | 'role'> }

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
      commit((context) =>
        writeGym(context, caller, async (write) => {
          const invited = await inviteesAmong(context, write.gym.id, body.personIds, publicUrl(context, http))
          await saveInvites(write, invited)
          return invited
        }),
      ),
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
      return commit(async (context) => {
        const invited = await inviteesAmong(context, caller.gym.id, body.personIds, publicUrl(context, http))
        return invited.filter(({ person }) => person.email !== null)
      })
    },
    {
      async followUp(invited, { caller }, context) {
        // A link is saved only once its letter is taken, so that a refused letter leaves the earlier link working.
        const taken = await Promise.all(
          invited.map(
            async (invite) =>
              (await context.mail?.send(letterFor(invite, caller.gym.name))) &&
              saveMailed(context, caller, invite),
          ),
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

async function inviteesAmong(
  context: Context,
  gymId: string,
  ids: string[],
  origin: string,
): Promise<Invited[]> {
  return (await requirePeople(context, gymId, ids))
    .filter((person) => canBeInvited({ ...person, authUid: person.userId }))
    .map(({ id, name, email, phone, role }) => ({
      ...newInvite(id, origin, context.now()),
      person: { name, email, phone, role },
    }))
}

/** While the letter was on its way, whatever voids a link may have happened. */
const saveMailed = (context: Context, caller: GymCaller, invite: Invited): Promise<boolean> =>
  writeGym(context, caller, async (write) => {
    const people = await readPeople(write, write.gym.id, [invite.personId, caller.personId])
    const person = people.get(invite.personId)
    const isUnchanged = person?.userId === null && person.role === invite.person.role
    if (!isUnchanged || !runsTheGym(people.get(caller.personId) ?? null)) return false
    await saveInvites(write, [invite])
    return true
  })
