import { printPass } from '@gym/domain/api/people'
import { codeMaker } from '../gyms/pass-keys.ts'
import { writeGym } from '../gyms/write-gym.ts'
import { route } from '../http/route.ts'
import { requirePerson } from '../people/read-people.ts'
import { savePerson } from '../people/save-people.ts'

export const cardRoutes = [
  route(printPass, async ({ caller, params, body: { paper } }, context) => {
    const card = await writeGym(context, caller, async (write) => {
      const before = await requirePerson(write, params.id, params.pid)
      const person = await savePerson(write, before, { ...before, passPrinted: true })
      return { name: person.name, code: (await codeMaker(write, write.gym))(person) }
    })
    // The PDF library is slow to load, and most runs of the server never print.
    const { renderCards } = await import('./render-cards.ts')
    return { fileName: 'pass.pdf', content: renderCards({ gymName: caller.gym.name, paper, cards: [card] }) }
  }),
]
