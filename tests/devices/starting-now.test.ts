import assert from 'node:assert/strict'
import { test } from 'node:test'
import { HOUR, MINUTE, SECOND } from '@gym/domain/time'
import { testDevice } from '../support/device.ts'
import { testGym } from '../support/gym.ts'
import { testServer } from '../support/server.ts'

/** Sam clocked in at 09:00, forgot to clock out, and has just scanned again at 17:00. */
async function afterMissedPunch(t) {
  const server = await testServer(t)
  const gym = await testGym(server)
  const sam = await gym.join('Sam', 'staff')
  const phone = await testDevice(t, server, gym.owner)
  const punch = () => phone.gym.desk.scan(sam.code, { mode: 'shift' })
  const clockIn = await punch()
  server.clock.advance(8 * HOUR)
  return { server, gym, sam, phone, punch, clockIn, clockOut: await punch() }
}

for (const isOnline of [false, true]) {
  test(`"I am starting now" makes the next punch a clock-out, ${isOnline ? 'online' : 'offline'}`, async (t) => {
    const { server, gym, sam, phone, punch, clockIn, clockOut } = await afterMissedPunch(t)
    const sync = async () => isOnline && phone.gym.sync.now()
    assert.equal(clockOut.clockedInAt, clockIn.at)
    await sync()
    server.clock.advance(5 * SECOND)
    const start = await phone.gym.desk.startInstead(clockOut.id)
    await sync()
    await phone.restart()

    server.clock.advance(4 * HOUR)
    const { verdict, clockedInAt } = await punch()
    assert.deepEqual([verdict.direction, clockedInAt], ['out', start.at])
    await phone.gym.sync.now()
    const { shifts } = await sam.get(`${gym.path}/my-shifts`)
    const evening = shifts.find(({ clockIn }) => Date.parse(clockIn) === start.at)
    assert.deepEqual([shifts.length, evening.clockOut], [2, server.clock.iso()])
  })
}

test('only a clock-out of the last minutes can be made a start, and only once', async (t) => {
  const { server, phone, punch, clockIn, clockOut } = await afterMissedPunch(t)
  const { desk } = phone.gym
  await assert.rejects(desk.startInstead(clockIn.id), /Too late/)
  await desk.startInstead(clockOut.id)
  await assert.rejects(desk.startInstead(clockOut.id), /Too late/)
  server.clock.advance(HOUR)
  const { id } = await punch()
  server.clock.advance(5 * MINUTE)
  await assert.rejects(desk.startInstead(id), /Too late/)
})
