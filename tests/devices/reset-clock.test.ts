import assert from 'node:assert/strict'
import { test } from 'node:test'
import { DAY, HOUR, MINUTE } from '@gym/domain/time'
import { testDevice } from '../support/device.ts'
import { testGym } from '../support/gym.ts'
import { testServer } from '../support/server.ts'

const YEAR = 365 * DAY

async function withScanner(t) {
  const server = await testServer(t)
  const gym = await testGym(server)
  const mia = await gym.add('Mia')
  const ben = await gym.add('Ben', { membershipEndsOn: '2027-01-05' })
  const ada = await gym.add('Ada', { membershipEndsOn: '2027-01-07' })
  const phone = await testDevice(t, server, gym.owner)
  async function conflicts() {
    const { rows } = await gym.owner.get(
      `${gym.path}/reports/scans?list=conflicts&from=2026-01-01&to=2027-12-31`,
    )
    return rows.map(({ name, conflict }) => `${name} ${conflict}`)
  }
  return { server, gym, mia, ben, ada, phone, conflicts, scan: ({ code }) => phone.gym.desk.scan(code) }
}

test('a scanner whose clock fell back a year refuses ended members and files visits today', async (t) => {
  const { server, gym, mia, ben, phone, scan, conflicts } = await withScanner(t)
  phone.clockError = -YEAR
  const { verdict, clockFault } = await scan(ben)
  assert.deepEqual([verdict.reason, clockFault], ['ended', 'reset'])
  await scan(mia)

  await phone.restart()
  assert.equal(phone.gym.now(), server.clock.now())
  assert.equal((await scan(mia)).verdict.result, 'duplicate')
  server.clock.advance(HOUR)
  assert.equal((await scan(mia)).at, server.clock.now())

  await phone.gym.sync.now()
  assert.deepEqual([await gym.checkIns(), await gym.checkIns('2026-01-06'), await conflicts()], [2, 0, []])
})

test('a clock that is set right while still offline is believed again', async (t) => {
  const { server, mia, phone, scan } = await withScanner(t)
  server.clock.advance(3 * HOUR)
  phone.clockError = -YEAR
  await scan(mia)
  phone.clockError = 0
  server.clock.advance(20 * MINUTE)
  const { at, clockFault } = await scan(mia)
  assert.deepEqual([at, clockFault], [server.clock.now(), null])
})

test('a visit whose day a reset clock could only guess waits for the owner', async (t) => {
  const { server, gym, ada, phone, scan, conflicts } = await withScanner(t)
  // Switched off for three days, in which Ada's membership ends.
  server.clock.advance(3 * DAY)
  phone.clockError = -YEAR
  await phone.restart()
  await scan(ada)
  await phone.gym.sync.now()
  assert.deepEqual([await gym.checkIns('2026-01-01', '2027-01-31'), await conflicts()], [0, ['Ada clock']])
})

test('so does one from a clock that fell back days, though not to before the last sync', async (t) => {
  const { server, mia, ada, phone, scan, conflicts } = await withScanner(t)
  server.clock.advance(3 * DAY)
  await scan(mia)
  phone.clockError = -2 * DAY
  await scan(ada)
  await phone.gym.sync.now()
  assert.deepEqual(await conflicts(), ['Ada clock'])
})
