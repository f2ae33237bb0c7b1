import assert from 'node:assert/strict'
import { test } from 'node:test'
import { testGym } from '../support/gym.ts'
import { testServer } from '../support/server.ts'
import { heldSession } from '../support/sessions.ts'

test('in a new time zone, past check-ins and hours fall on its days, and none is lost', async (t) => {
  const gym = await testGym(await testServer(t))
  const at = (time, mode) => gym.scan(gym.owner, { scannedAt: `2027-01-04T${time}Z`, mode })
  await gym.push([at('18:04', 'entry'), at('18:15', 'entry'), at('17:00', 'shift'), at('21:00', 'shift')])
  async function figures(day) {
    const { people } = await gym.owner.get(`${gym.path}/reports/hours?from=${day}&to=${day}`)
    return `${await gym.checkIns(day)} in, ${people[0]?.minutes ?? 0} min`
  }
  const bothDays = () => Promise.all(['2027-01-04', '2027-01-05'].map(figures))

  assert.deepEqual(await bothDays(), ['2 in, 240 min', '0 in, 0 min'])
  // Its midnight is 18:15 UTC.
  await gym.owner.patch(gym.path, { timeZone: 'Asia/Kathmandu' })
  assert.deepEqual(await bothDays(), ['1 in, 75 min', '1 in, 165 min'])
})

test('in a new time zone the timetable keeps its wall-clock times, and what was held stays put', async (t) => {
  const gym = await testGym(await testServer(t), { timeZone: 'UTC' })
  await heldSession(gym, '2027-01-05')
  await heldSession(gym, '2027-01-06', [gym.owner])
  await heldSession(gym, '2027-03-10', [], { weeks: 2 })
  const { cursor } = await gym.pull()

  await gym.owner.patch(gym.path, { timeZone: 'America/New_York' })
  const { sessions } = await gym.pull(gym.owner, { cursor })
  assert.deepEqual(
    sessions.map(({ startsAt, endsAt }) => `${startsAt.slice(5, 16)} to ${endsAt.slice(11, 16)}`).sort(),
    ['03-10T12:00 to 13:00', '03-17T11:00 to 12:00'],
  )
})
