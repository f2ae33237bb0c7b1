import assert from 'node:assert/strict'
import { test } from 'node:test'
import { testDevice } from '../support/device.ts'
import { testGym } from '../support/gym.ts'
import { testServer } from '../support/server.ts'
import { until } from '../support/until.ts'

async function atNorth(t) {
  const server = await testServer(t)
  const [north, south] = [await testGym(server), await testGym(server, { name: 'South' })]
  const tara = await north.join('Tara', 'trainer')
  const { id } = await south.add('Tara', { role: 'staff' })
  await tara.post('/invites/accept', await south.owner.post(`${south.path}/people/${id}/invite`))
  const phone = await testDevice(t, server, tara)
  await phone.device.selectGym(north.id)
  await phone.gym.sync.now()
  const listed = () =>
    phone.device.state.get().account.gyms.map(({ gym, person }) => `${person.role} at ${gym.name}`)
  return { north, south, tara, phone, listed }
}

for (const [loss, inflict] of Object.entries({
  async 'revokes the device'({ north: { owner, path } }) {
    const { devices } = await owner.get(`${path}/devices`)
    await owner.delete(`${path}/devices/${devices[0].id}`)
  },
  'deletes the person': ({ north, tara }) => north.owner.delete(`${north.path}/people/${tara.id}`),
})) {
  test(`when a gym ${loss}, the account's other gym opens only once it is chosen`, async (t) => {
    const desk = await atNorth(t)
    const { south, phone, listed } = desk
    const shown = () => [phone.gym?.id, phone.device.state.get().lostGym]
    await inflict(desk)
    await assert.rejects(phone.gym.sync.now())
    await until(() => listed().length === 1)
    assert.deepEqual(shown(), [undefined, 'North Studio'])

    await phone.restart()
    await phone.device.refreshAccount()
    assert.deepEqual(shown(), [undefined, 'North Studio'])

    await phone.device.selectGym(south.id)
    await phone.restart()
    assert.deepEqual(shown(), [south.id, null])
  })
}

test('the list of gyms shows the name and the role that a sync brought, offline too', async (t) => {
  const { north, tara, phone, listed } = await atNorth(t)
  await north.owner.patch(north.path, { name: 'Harbour Gym' })
  await north.change(tara, { role: 'member' })
  await phone.gym.sync.now()
  phone.network.set('down')
  await phone.device.selectGym(null)
  assert.deepEqual(listed(), ['member at Harbour Gym', 'staff at South'])
  await phone.restart()
  assert.deepEqual(listed(), ['member at Harbour Gym', 'staff at South'])
})

test('a slow answer about the account does not bring an old name back', async (t) => {
  const { north, phone, listed } = await atNorth(t)
  const { fetch } = phone.ports
  phone.ports.fetch = async (...request) => {
    phone.ports.fetch = fetch
    const answer = await fetch(...request)
    await north.owner.patch(north.path, { name: 'Harbour Gym' })
    await phone.gym.sync.now()
    return answer
  }
  await phone.device.refreshAccount()
  assert.deepEqual(listed(), ['trainer at Harbour Gym', 'staff at South'])
})
