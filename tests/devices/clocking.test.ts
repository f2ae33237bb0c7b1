import assert from 'node:assert/strict'
import { test } from 'node:test'
import { pressClockButton } from '@gym/client/gym/clock-button'
import { HOUR, MINUTE, SECOND } from '@gym/domain/time'
import { backupOf, goBackTo } from '../support/backups.ts'
import { testDevice } from '../support/device.ts'
import { testGym } from '../support/gym.ts'
import { testServer } from '../support/server.ts'

async function atWork(t) {
  const server = await testServer(t)
  const gym = await testGym(server)
  const sam = await gym.join('Sam', 'staff')
  const phone = await testDevice(t, server, sam)
  return { server, sam, phone, week: () => sam.get(`${gym.path}/my-shifts`) }
}

test('a shift scan that was uploaded, then undone offline, can be made again at once', async (t) => {
  const { server, sam, phone, week } = await atWork(t)
  const punch = () => phone.gym.desk.scan(sam.code, { mode: 'shift' })
  for (const direction of ['in', 'out']) {
    const mistake = await punch()
    await phone.gym.sync.now()
    await phone.gym.desk.undo(mistake.id)
    server.clock.advance(20 * SECOND)
    assert.deepEqual((await punch()).verdict, { result: 'accepted', direction })
    server.clock.advance(2 * HOUR)
  }
  await phone.gym.sync.now()
  const { minutes, shifts } = await week()
  assert.deepEqual([minutes, shifts.flatMap(({ flags }) => flags)], [120, []])
})

test('hours clocked by button after the backup come back after a restore', async (t) => {
  const { server, phone, week } = await atWork(t)
  const file = await backupOf(t, server)
  await pressClockButton(phone.gym, 'in')
  server.clock.advance(10 * MINUTE)
  await pressClockButton(phone.gym, 'out')
  await phone.gym.sync.now()

  await goBackTo(server, file, { keepSignIns: true })
  assert.equal((await week()).minutes, 0)
  await phone.gym.sync.now()
  assert.partialDeepStrictEqual(await week(), { minutes: 10, shifts: [{ source: 'button' }] })
})
