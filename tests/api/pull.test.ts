import assert from 'node:assert/strict'
import { test } from 'node:test'
import { DAY, HOUR, MINUTE, SECOND } from '@gym/domain/time'
import { testGym } from '../support/gym.ts'
import { testServer } from '../support/server.ts'
import { heldSession } from '../support/sessions.ts'
import { until } from '../support/until.ts'

test('a scanner gets sessions from 7 days ago onward', async (t) => {
  const server = await testServer(t)
  const gym = await testGym(server)
  const yoga = { title: 'Yoga', type: 'group', day: '2027-01-06', start: '08:00', end: '09:00', capacity: 1 }
  await gym.owner.post(`${gym.path}/sessions`, { ...yoga, weeks: 52 })
  server.clock.advance(7 * DAY - 1)
  assert.equal((await gym.pull()).sessions.length, 52)
  server.clock.advance(1)
  assert.equal((await gym.pull()).sessions.length, 51)
})

test('staff see whether a colleague is clocked in, but not their hours, contact details or notes', async (t) => {
  const server = await testServer(t)
  const gym = await testGym(server)
  const sam = await gym.join('Sam', 'staff')
  const tara = await gym.add('Tara', { role: 'trainer', note: 'Asked for a raise', phone: '555 0100' })
  const punches = [-5, -3, -1].map((hours) =>
    gym.scan(tara, { mode: 'shift', scannedAt: server.clock.iso(hours * HOUR) }),
  )
  await gym.push([...punches, gym.scan(tara)])

  const page = await gym.pull(sam)
  assert.equal(page.people.find(({ id }) => id === tara.id).clock.openSince, punches[2].scannedAt)
  assert.deepEqual(
    page.scans.map(({ mode }) => mode),
    ['entry'],
  )
  assert.doesNotMatch(JSON.stringify(page), /a raise|555 0100/)
  assert.deepEqual(
    page.people.flatMap(({ code }) => code ?? []),
    [sam.code],
  )
})

test('a long pull comes in compressed pages, and misses nothing that is written between them', async (t) => {
  const server = await testServer(t)
  const gym = await testGym(server)
  const mia = await gym.add('Mia')
  const sent = []
  async function push(count) {
    const scans = Array.from({ length: count }, (_, index) =>
      gym.scan(mia, { result: 'duplicate', scannedAt: server.clock.iso(-MINUTE - index * SECOND) }),
    )
    sent.push(...(await gym.push(scans)).map(({ id }) => id))
  }
  for (let batch = 0; batch < 12; batch++) await push(500)

  const answers = []
  for (let page = { cursor: '', more: true }; page.more; page = answers.at(-1).body) {
    await push(1)
    answers.push(await gym.owner.request('GET', `/sync/pull?gymId=${gym.id}&cursor=${page.cursor}`))
  }
  const pulled = answers.flatMap(({ body }) => body.scans)
  const large = answers.filter(({ body }) => body.scans.length > 100)
  assert.ok(large.length > 1 && large.every(({ headers }) => headers.has('content-encoding')))
  assert.deepEqual(pulled.map(({ id }) => id).sort(), sent.sort())
})

test('a new key replaces the passes of key holders and of members with only the app, and no others', async (t) => {
  const gym = await testGym(await testServer(t))
  const [sam, tara] = [await gym.join('Sam', 'staff'), await gym.join('Tara', 'trainer')]
  const [mia, cardOnly] = [await gym.join('Mia'), await gym.add('Cleo')]
  await gym.change(sam, { role: 'member' })
  const { people } = await gym.pull()
  const versions = ({ id }) =>
    people.flatMap((each) => (each.id === id ? [each.codeVersion, each.keyVersion] : []))
  assert.deepEqual([gym.owner, tara, mia, cardOnly].map(versions), [
    [2, 2],
    [2, 2],
    [2, 2],
    [1, 1],
  ])
})

test("a member who is turned away from someone's personal session does not learn its title", async (t) => {
  const gym = await testGym(await testServer(t))
  const [zelda, ben] = [await gym.join('Zelda'), await gym.join('Ben')]
  const terms = { title: 'Rehab with Zelda', type: 'personal', invitedIds: [zelda.id] }
  const { id } = await heldSession(gym, '2027-01-06', [zelda], terms)
  await gym.push([gym.scan(ben, { mode: 'session', sessionId: id, result: 'not_invited' })])

  assert.equal((await gym.pull(zelda)).scans[0].sessionTitle, terms.title)
  const page = await gym.pull(ben)
  assert.equal(page.scans[0].result, 'not_invited')
  assert.doesNotMatch(JSON.stringify(page), /Zelda/)
})

test('a pulled scan of someone who was suspended says that it is a conflict', async (t) => {
  const gym = await testGym(await testServer(t))
  const [mia, sue] = [await gym.add('Mia'), await gym.add('Sue', { status: 'suspended' })]
  await gym.push([gym.scan(mia), gym.scan(sue)])
  assert.deepEqual(
    (await gym.pull()).scans.map(({ syncState }) => syncState),
    ['synced', 'conflict'],
  )
})

test("a member's waiting poll is answered when any of the gym's settings changes", async (t) => {
  const server = await testServer(t)
  const gym = await testGym(server)
  const mia = await gym.join('Mia')
  const isWaiting = () => server.context.changes.awaitedGyms().includes(gym.id)
  let answer
  const poll = gym.pull(mia, { cursor: (await gym.pull(mia)).cursor, wait: 25 })
  void poll.then((page) => (answer = page))
  await until(isWaiting)

  await gym.owner.patch(gym.path, { colour: '#AA3300' })
  await until(() => answer || isWaiting())
  assert.equal(answer?.gym.colour.toUpperCase(), '#AA3300')
})
