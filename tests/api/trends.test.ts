import assert from 'node:assert/strict'
import { test } from 'node:test'
import { addDays } from '@gym/domain/days'
import { testGym } from '../support/gym.ts'
import { testServer } from '../support/server.ts'
import { addMembers, heldSession } from '../support/sessions.ts'

test("a week's rate is its attendees over its places, and a week without a finished session is a gap", async (t) => {
  const gym = await testGym(await testServer(t))
  const members = await addMembers(gym, 9)
  await heldSession(gym, '2026-12-21', members.slice(0, 1), { capacity: 2, title: 'SPIN' })
  await heldSession(gym, '2026-12-27', members)
  const cancelled = await heldSession(gym, '2026-12-29', members)
  await gym.owner.post(`${gym.path}/sessions/${cancelled.id}/cancel`, {})
  await heldSession(gym, '2027-01-06', [], { start: '08:00', end: '09:00' })
  await heldSession(gym, '2027-01-06', members, { start: '08:30', end: '09:01' })

  const { weeks, series } = await gym.owner.get(`${gym.path}/trends`)
  assert.deepEqual(weeks.slice(-3), ['2026-12-21', '2026-12-28', '2027-01-04'])
  assert.deepEqual(
    series.map(({ title, rates }) => [title, rates.slice(-4)]),
    [['Spin', [null, 83, null, 0]]],
  )
})

test('a personal session is rated by those invited, and a trainer sees only their own series', async (t) => {
  const gym = await testGym(await testServer(t))
  const [tara, members] = [await gym.join('Tara', 'trainer'), await addMembers(gym, 4)]
  await heldSession(gym, '2027-01-05', members)
  const invitedIds = members.map(({ id }) => id)
  await heldSession(gym, '2027-01-05', members.slice(0, 3), { by: tara, type: 'personal', invitedIds })
  const seenBy = async (who) =>
    (await who.get(`${gym.path}/trends`)).series.map(({ trainer, rates }) => [trainer, rates.at(-1)])
  assert.deepEqual(await seenBy(tara), [['Tara', 75]])
  assert.deepEqual(await seenBy(gym.owner), [
    ['Olga Owner', 40],
    ['Tara', 75],
  ])
})

test('attendance has dropped at half or less of at least four visits, among people still active', async (t) => {
  const gym = await testGym(await testServer(t))
  const visits = { Halved: [4, 2], Gone: [4, 0], Slower: [4, 3], Rare: [3, 0], Left: [4, 0] }
  const people = await Promise.all(Object.keys(visits).map((name) => gym.add(name)))
  for (let weeksAgo = 0; weeksAgo < 9; weeksAgo++) {
    const came = ({ name }) => weeksAgo === 8 || weeksAgo % 4 < visits[name][weeksAgo < 4 ? 1 : 0]
    await heldSession(gym, addDays('2027-01-06', -7 * weeksAgo), people.filter(came))
  }
  await gym.change(people.at(-1), { membershipEndsOn: '2027-01-05' })
  const { dropped } = await gym.owner.get(`${gym.path}/trends`)
  assert.deepEqual(
    dropped.map(({ name, before, lately }) => [name, before, lately]),
    [
      ['Gone', 4, 0],
      ['Halved', 4, 2],
    ],
  )
})
