import assert from 'node:assert/strict'
import { test } from 'node:test'
import { testDevice } from '../support/device.ts'
import { testGym } from '../support/gym.ts'
import { testServer } from '../support/server.ts'

test('a device whose storage will not last takes no scan or photo that would wait for an upload', async (t) => {
  const server = await testServer(t)
  const gym = await testGym(server)
  const mia = await gym.add('Mia Marchetti')
  const phone = await testDevice(t, server)
  phone.ports.storage = 'temporary'
  await phone.signIn(gym.owner)

  await assert.rejects(phone.gym.desk.choose(mia.id, { mode: 'entry' }), /Use a normal window/)
  await assert.rejects(phone.gym.photos.set(mia.id, Uint8Array.of(1)), /Use a normal window/)
  const { pending, unsentPhotos } = phone.gym.status.get()
  assert.deepEqual({ pending, unsentPhotos }, { pending: 0, unsentPhotos: 0 })
})
