import { printCards } from '@gym/domain/api/bulk'
import { sendPassImage } from '@gym/domain/api/people'
import { searchText } from '@gym/domain/search-text'
import type { Context } from '../context.ts'
import { gymMarkView } from '../gyms/memberships.ts'
import { codeMaker } from '../gyms/pass-keys.ts'
import { writeGym } from '../gyms/write-gym.ts'
import { drawApart, streamApart } from '../heavy/draw-apart.ts'
import { callerLeft } from '../heavy/in-turn.ts'
import type { GymCaller } from '../http/access.ts'
import { queued, stagedRoute } from '../http/route.ts'
import { readLogo } from '../logos/stored-logos.ts'
import { changePeople } from '../people/change-people.ts'
import { requirePeople } from '../people/read-people.ts'
import { withNewPass } from '../people/stored-person.ts'
import type { PrintedGym } from './pass-look.ts'
import type { Card, CardSheets } from './render-cards.ts'

const printing = stagedRoute(
  printCards,
  ({ caller, body }, _, commit) => commit((context) => handOut(context, caller, body.personIds, body.renew)),
  {
    async present(cards, { caller, body: { paper }, http }, context) {
      const sheets: CardSheets = { gym: await printedGym(context, caller), paper, cards }
      const script = new URL('./cards.worker.ts', import.meta.url)
      return { fileName: 'passes.pdf', content: streamApart(script, sheets, callerLeft(http)) }
    },
  },
)

const sendingImage = stagedRoute(
  sendPassImage,
  ({ caller, params }, _, commit) => commit((context) => handOut(context, caller, [params.pid])),
  {
    async present([card], { caller, http }, context) {
      const pass = { ...card!, gym: await printedGym(context, caller) }
      const script = new URL('./pass-image.worker.ts', import.meta.url)
      const png = await drawApart<Uint8Array>(script, pass, callerLeft(http))
      return { fileName: 'pass.png', content: Buffer.from(png) }
    },
  },
)

export const cardRoutes = [queued('cards', printing), queued('pictures', sendingImage)]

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
