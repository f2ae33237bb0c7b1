import assert from 'node:assert/strict'
import { test } from 'node:test'
import { followPass } from '@gym/client/kept-pass'
import { testDevice } from '../support/device.ts'
import { testGym } from '../support/gym.ts'
import { testServer } from '../support/server.ts'

const keptPass = ({ device }) =>
  new Promise((resolve) => {
    const stop = followPass(device, (pass) => queueMicrotask(() => (stop(), resolve(pass))))
  })

test('suspended staff have a pass to keep, but not on a kiosk', async (t) => {
  const server = await testServer(t)
  const gym = await testGym(server)
  const sam = await gym.join('Sam Staff', 'staff')
  const [phone, tablet] = [await testDevice(t, server, sam), await testDevice(t, server, sam)]
  await tablet.device.startKiosk('2580')
  assert.equal(await keptPass(phone), null)

  await gym.change(sam, { status: 'suspended' })
  await Promise.allSettled([phone.gym.sync.now(), tablet.gym.sync.now()])
  const { code } = (await gym.pull(sam)).people.find(({ id }) => id === sam.id)
  assert.equal((await keptPass(phone)).household[0].code, code)
  assert.equal(tablet.gym.state.get().role, 'member')
  assert.equal(await keptPass(tablet), null)
})
