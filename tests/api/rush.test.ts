import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { test } from 'node:test'
import { testGym } from '../support/gym.ts'
import { testServer } from '../support/server.ts'

test('pushes that arrive together each get their own answers, scanner and gym', async (t) => {
  const server = await testServer(t)
  const desks = []
  for (const gym of [await testGym(server), await testGym(server)]) {
    for (const scanner of [gym.owner, await gym.join('Sam', 'staff')]) {
      desks.push({ gym, scanner, member: await gym.add('Ada') })
    }
  }

  const pushes = Array.from({ length: 40 }, async (_, index) => {
    const { gym, scanner, member } = desks[index % desks.length]
    const [stranger, entry] = [gym.scan({ id: randomUUID() }), gym.scan(member)]
    const outcomes = await gym.push([stranger, entry], scanner)
    assert.deepEqual(
      outcomes.map(({ id, status }) => [id, status]),
      [
        [stranger.id, 'rejected'],
        [entry.id, 'stored'],
      ],
    )
  })
  await Promise.all(pushes)

  for (const { gym, scanner, member } of desks) {
    const own = (await gym.pull()).scans.filter(({ personId }) => personId === member.id)
    assert.deepEqual(
      own.map(({ scannerPersonId }) => scannerPersonId),
      Array(10).fill(scanner.id),
    )
    assert.equal(await gym.checkIns(), 2)
  }
})

test('one scan answers every poll that waits on its gym', async (t) => {
  const gym = await testGym(await testServer(t))
  const scan = gym.scan(await gym.add('Ada'))
  const { cursor } = await gym.pull()
  const polls = Array.from({ length: 30 }, () => gym.pull(gym.owner, { cursor, wait: 25 }))
  await gym.push([scan])
  for (const { scans } of await Promise.all(polls)) assert.equal(scans[0]?.id, scan.id)
})

test('pages of any size add up to the same people and scans', async (t) => {
  const gym = await testGym(await testServer(t))
  for (const name of ['Ada', 'Ben', 'Cem', 'Dee']) await gym.push([gym.scan(await gym.add(name))])
  const pages = [await gym.pull(gym.owner, { limit: 2 })]
  while (pages.at(-1).more) pages.push(await gym.pull(gym.owner, { limit: 2, cursor: pages.at(-1).cursor }))

  const whole = await gym.pull()
  assert.equal(pages.length, 3)
  for (const kind of ['people', 'scans']) {
    assert.deepEqual(
      pages.flatMap((page) => page[kind]),
      whole[kind],
    )
  }
})
