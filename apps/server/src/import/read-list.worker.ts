import { once } from 'node:events'
import type { Answers } from '@gym/domain/import-fields'
import { Unreadable } from './file/refusals.ts'
import { readList } from './list/read-list.ts'
import type { Reply } from './read-apart.ts'

const PEOPLE_AT_ONCE = 2000
const send = (reply: Reply) => new Promise((resolve) => process.send?.(reply, resolve))

/** Into one buffer: gathering the pieces first would hold the file twice. */
async function readInput(size: number): Promise<Buffer> {
  const bytes = Buffer.alloc(size)
  let filled = 0
  for await (const chunk of process.stdin as AsyncIterable<Buffer>) filled += chunk.copy(bytes, filled)
  return bytes
}

const [{ size, answers }] = (await once(process, 'message')) as [{ size: number; answers: Answers }]
try {
  const { people, ...list } = await readList(await readInput(size), answers)
  // In pieces, so that taking them in does not stall the server.
  while (people.length > 0) await send({ people: people.splice(0, PEOPLE_AT_ONCE) })
  await send({ list })
} catch (error) {
  if (!(error instanceof Unreadable)) throw error
  await send({ refusal: error.message })
}
process.disconnect()
