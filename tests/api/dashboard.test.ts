import assert from 'node:assert/strict'
import { test } from 'node:test'
import { testGym } from '../support/gym.ts'
import { testServer } from '../support/server.ts'
import { addMembers, heldSession } from '../support/sessions.ts'

const dashboard = (gym) => gym.owner.get(`${gym.path}/dashboard`)

test("the heat map holds four weeks, by the gym's own weekdays and hours", async (t) => {
  const gym = await testGym(await testServer(t), { timeZone: 'Asia/Kathmandu' })
  await gym.owner.patch(gym.path, { weekStartsOn: 7 })
  const mia = await gym.add('Mia')
  const times = ['2026-12-09T23:59', '2026-12-10T00:10', '2026-12-27T18:00', '2027-01-03T18:59']
  await gym.push(times.map((time) => gym.scan(mia, { scannedAt: `${time}:00+05:45` })))
  const cells = (await dashboard(gym)).heat.flatMap((hours, day) =>
    hours.flatMap((count, hour) => (count ? [[day, hour, count]] : [])),
  )
  assert.deepEqual(cells, [
    [0, 18, 2],
    [4, 0, 1],
  ])
})

test('session attendance stands beside the check-ins, with the busiest sessions first', async (t) => {
  const gym = await testGym(await testServer(t))
  const members = await addMembers(gym, 3)
  await heldSession(gym, '2027-01-03', members, { title: 'Last Sunday' })
  await heldSession(gym, '2027-01-04', members.slice(1), { title: 'Monday' })
  await heldSession(gym, '2027-01-06', members.slice(2), { title: 'Today' })
  await heldSession(gym, '2027-01-05', [], { title: 'Empty' })
  const { day, week, month } = await dashboard(gym)
  assert.deepEqual(
    [day, week, month].map(({ count, attendance, busiest }) => [
      count,
      attendance,
      busiest.map(({ title }) => title),
    ]),
    [
      [0, 1, ['Today']],
      [0, 3, ['Monday', 'Today']],
      [0, 6, ['Last Sunday', 'Monday', 'Today']],
    ],
  )
})

test('staff hours start with the week, and an open shift is shown apart', async (t) => {
  const gym = await testGym(await testServer(t))
  const sam = await gym.add('Sam', { role: 'staff' })
  const times = ['03T22:00', '04T06:00', '06T08:00']
  await gym.push(times.map((time) => gym.scan(sam, { mode: 'shift', scannedAt: `2027-01-${time}:00+01:00` })))
  assert.deepEqual((await dashboard(gym)).hours, [
    {
      personId: sam.id,
      name: 'Sam',
      minutes: 360,
      uncheckedMinutes: 360,
      openSince: '2027-01-06T07:00:00.000Z',
    },
  ])
})
