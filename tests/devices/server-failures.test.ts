import assert from 'node:assert/strict'
import { test } from 'node:test'
import { testDevice } from '../support/device.ts'
import { testGym } from '../support/gym.ts'
import { testServer } from '../support/server.ts'

const FAILED = { outage: 'server', message: 'Could not reach the server, try again.' }

const ANSWERS = {
  'its own 500': () => Response.json({ error: { code: 'failed', message: 'No.' } }, { status: 500 }),
  "a proxy's 502 page": () => new Response('<h1>Bad gateway</h1>', { status: 502 }),
  "a proxy's 404": () => Response.json({ message: 'No such route' }, { status: 404 }),
}

for (const [name, answer] of Object.entries(ANSWERS)) {
  test(`a server that answers with ${name} is not called being offline`, async (t) => {
    const server = await testServer(t)
    const { owner } = await testGym(server)
    const desk = await testDevice(t, server)
    let isFailing = true
    desk.ports.fetch = async (...request) => (isFailing ? answer() : desk.network.fetch(...request))
    await desk.restart()
    await assert.rejects(desk.signIn(owner), FAILED)

    isFailing = false
    desk.network.set('down')
    await assert.rejects(desk.signIn(owner), { outage: 'offline', message: 'Connect once to sign in' })
    desk.network.set('up')
    await desk.signIn(owner)

    isFailing = true
    await assert.rejects(desk.gym.sync.now(), FAILED)
    assert.equal(desk.gym.status.get().outage, 'server')
    isFailing = false
    await desk.gym.sync.now()
    assert.equal(desk.gym.status.get().outage, null)
  })
}
