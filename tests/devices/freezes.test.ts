import assert from 'node:assert/strict'
import { test } from 'node:test'
import { testDevice } from '../support/device.ts'
import { testGym } from '../support/gym.ts'
import { testServer } from '../support/server.ts'

test("a freeze begins and ends at the gym's midnight on a scanner that is offline", async (t) => {
  const server = await testServer(t)
  const gym = await testGym(server)
  const mia = await gym.add('Mia', { freezes: [{ from: '2027-01-08', to: '2027-01-10' }] })
  const phone = await testDevice(t, server, gym.owner)
  phone.network.set('down')

  const verdicts = []
  for (const time of ['07T23:59:59', '08T00:00:00', '10T23:59:59', '11T00:00:00']) {
    server.clock.set(`2027-01-${time}+01:00`)
    const { verdict } = await phone.gym.desk.scan(mia.code)
    verdicts.push(verdict.reason ?? verdict.result)
  }
  assert.deepEqual(verdicts, ['accepted', 'frozen', 'frozen', 'accepted'])
  phone.network.set('up')
  await phone.gym.sync.now()
  assert.equal(await gym.checkIns('2027-01-07', '2027-01-11'), 2)
})
