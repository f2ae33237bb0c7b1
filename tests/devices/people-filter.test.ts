import assert from 'node:assert/strict'
import { test } from 'node:test'
import { testDevice } from '../support/device.ts'
import { testGym } from '../support/gym.ts'
import { testServer } from '../support/server.ts'

test('each status filter lists people by what the door would say today', async (t) => {
  const server = await testServer(t)
  const gym = await testGym(server)
  const freezes = [{ from: '2027-01-06', to: '2027-01-06' }]
  await gym.add('Ann', { membershipEndsOn: '2027-01-06' })
  await gym.add('Bo', { membershipEndsOn: '2027-01-21' })
  await gym.add('Fay', { freezes })
  await gym.add('Sue', { freezes, status: 'suspended', membershipEndsOn: '2027-01-10' })
  const { people } = (await testDevice(t, server, gym.owner)).gym
  async function listed() {
    const names = async (status) => (await people.search({ role: 'member', status })).map(({ name }) => name)
    return Promise.all(['active', 'frozen', 'suspended', 'expired', 'ending'].map(names))
  }

  assert.deepEqual(await listed(), [['Ann', 'Bo'], ['Fay'], ['Sue'], [], ['Ann']])
  server.clock.set('2027-01-07T00:00:00+01:00')
  assert.deepEqual(await listed(), [['Bo', 'Fay'], [], ['Sue'], ['Ann'], ['Bo']])
})
