import { printCards } from '@gym/domain/api/bulk'
import { sendPassImage } from '@gym/domain/api/people'
import { searchText } from '@gym/domain/search-text'
import type { Context } from '../context.ts'
import { gymMarkView } from '../gyms/memberships.ts'
import { codeMaker } from '../gyms/pass-keys.ts'
import { writeGym } from '../gyms/write-gym.ts'
import type { GymCaller } from '../http/access.ts'
import { stagedRoute } from '../http/route.ts'
import { readLogo } from '../logos/stored-logos.ts'
import { changePeople } from '../people/change-people.ts'
import { requirePeople } from '../people/read-people.ts'
import { withNewPass } from '../people/stored-person.ts'
import { passImage } from './pass-image.ts'
import type { PrintedGym } from './pass-look.ts'
import type { Card } from './render-cards.ts'

export const cardRoutes = [
  stagedRoute(
    printCards,
    ({ caller, body }, _, commit) =>
      commit((context) => handOut(context, caller, body.personIds, body.renew)),
    {
      async present(cards, { caller, body: { paper } }, context) {
        // The PDF library is slow to load, and most runs of the server never print.
        const { renderCards } = await import('./render-cards.ts')
        const gym = await printedGym(context, caller)
        return { fileName: 'passes.pdf', content: renderCards({ gym, paper, cards }) }
      },
    },
  ),

  stagedRoute(
    sendPassImage,
    ({ caller, params }, _, commit) => commit((context) => handOut(context, caller, [params.pid])),
    {
      present: async ([card], { caller }, context) => ({
        fileName: 'pass.png',
        content: await passImage({ ...card!, gym: await printedGym(context, caller) }),
      }),
    },
  ),
]

const printedGym = async (context: Context, { gym }: GymCaller): Promise<PrintedGym> => ({
  ...gymMarkView(gym),
  logo: await readLogo(context, gym),
})

/** Notes that these passes have left the app, so that a new key does not replace them unnoticed. */
const handOut = (context: Context, caller: GymCaller, ids: string[], renew = false): Promise<Card[]> =>
  writeGym(context, caller, async (write) => {
    const { gym } = write
    await changePeople(write, ids, (stored) => {
      const person = renew && stored.keyVersion < gym.keyVersion ? withNewPass(stored, gym) : stored
      return person.passPrinted ? person : { ...person, passPrinted: true }
    })
    const codeOf = await codeMaker(write, gym)
    const people = await requirePeople(write, gym.id, ids)
    const byName = Map.groupBy(people, ({ name }) => searchText(name))
    return people.map((person) => ({
      name: person.name,
      code: codeOf(person),
      detail: person.memberId ? `Member ${person.memberId}` : (person.email ?? person.phone ?? undefined),
      hasNamesake: byName.get(searchText(person.name))!.length > 1,
    }))
  })
