import assert from 'node:assert/strict'
import { registerHooks } from 'node:module'
import { test } from 'node:test'
import { testDevice } from '../support/device.ts'
import { testGym } from '../support/gym.ts'
import { testServer } from '../support/server.ts'

test('a long queue of scans goes up from a browser that cannot download the compressor', async (t) => {
  let refusals = 0
  registerHooks({
    resolve(specifier, context, next) {
      if (specifier !== './gzip.ts') return next(specifier, context)
      refusals += 1
      throw new Error('Loading the module failed')
    },
  })
  const server = await testServer(t)
  const gym = await testGym(server)
  const people = []
  for (let count = 0; count < 40; count++) people.push(await gym.add(`Member ${count}`))
  const desk = await testDevice(t, server)
  await desk.signIn(gym.owner)

  desk.network.set('down')
  for (const { id } of people) await desk.gym.desk.choose(id, { mode: 'entry' })
  assert.equal(desk.gym.status.get().pending, 40)
  desk.network.set('up')
  await desk.gym.sync.now()

  assert.ok(refusals > 0)
  assert.equal(desk.gym.status.get().pending, 0)
})
