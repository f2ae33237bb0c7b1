import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { test } from 'node:test'
import { MINUTE } from '@gym/domain/time'
import { apiClient } from '../support/api.ts'
import { testDevice } from '../support/device.ts'
import { testGym } from '../support/gym.ts'
import { testServer } from '../support/server.ts'

async function ownersTablet(t) {
  const server = await testServer(t)
  const gym = await testGym(server)
  const mia = await gym.add('Mia Marchetti', { note: 'Owes money', email: 'mia@example.com' })
  const tablet = await testDevice(t, server, gym.owner)
  return { server, gym, mia, tablet, mode: () => tablet.gym.kiosk.state.get().mode }
}

test("the tokens of an owner's kiosk open no route but those for scanning, also after the PIN", async (t) => {
  const { server, gym, tablet } = await ownersTablet(t)
  await tablet.device.startKiosk('2580')
  await tablet.gym.kiosk.unlock('2580')
  const kiosk = apiClient(server.url, JSON.parse(tablet.keychain.get('tokens')))

  const open = []
  const { paths } = await kiosk.get('/openapi.json')
  for (const [template, methods] of Object.entries(paths)) {
    for (const method of Object.keys(methods).map((name) => name.toUpperCase())) {
      if (template === '/auth/sign-out') continue
      const path = `${template.replace('{id}', gym.id).replace(/{\w+}/, randomUUID())}?gymId=${gym.id}`
      const ask = (by) => by.request(method, path, method === 'GET' ? undefined : { gymId: gym.id })
      const isPublic = (await ask(apiClient(server.url))).status !== 401
      if (!isPublic && (await ask(kiosk)).body.error?.code !== 'scan_only') open.push(`${method} ${template}`)
    }
  }
  assert.deepEqual(open.sort(), [
    'GET /gyms/{id}/pass-key',
    'GET /gyms/{id}/people/{pid}/photo',
    'GET /me',
    'GET /sync/pull',
    'POST /gyms/{id}/kiosk',
    'POST /sync/push',
  ])
  assert.equal((await gym.pull()).role, 'owner', "the owner's other devices are as they were")
})

test("a kiosk keeps no surname, note, address or pass, and nothing of the owner's other gym", async (t) => {
  const { gym, mia, tablet } = await ownersTablet(t)
  await tablet.device.createGym({ name: 'South Studio', timeZone: 'Europe/Berlin' })
  await tablet.gym.sync.now()
  const [, , southFile] = tablet.databases.keys()
  await tablet.device.selectGym(gym.id)
  await tablet.gym.desk.scan(mia.code)
  await tablet.device.startKiosk('2580')
  await tablet.restart()

  const held = JSON.stringify([tablet.device.state.get().account, await tablet.gym.local.pull()])
  assert.ok(held.includes('"Mia"'))
  for (const secret of ['Marchetti', 'Owes', '@example', 'GA1.', 'South', '2580"']) {
    assert.ok(!held.includes(secret), secret)
  }
  const south = await tablet.ports.openDatabase(southFile)
  assert.deepEqual(
    await south.read("select id from people union select name from facts where name = 'keys'"),
    [],
  )
  await south.close()
  assert.equal(await gym.checkIns(), 1)
})

test('a kiosk scans offline, and is locked again after every restart', async (t) => {
  const { gym, mia, tablet, mode } = await ownersTablet(t)
  await tablet.device.startKiosk('2580')
  tablet.network.set('down')
  await tablet.gym.kiosk.unlock('2580')
  assert.equal(mode(), 'attended')
  await tablet.restart()
  assert.equal(mode(), 'locked')
  assert.equal((await tablet.gym.desk.scan(mia.code)).verdict.result, 'accepted')
  tablet.network.set('up')
  await tablet.gym.sync.now()
  assert.equal(await gym.checkIns(), 1)
})

test('after five wrong PINs even the right one must wait, longer each time, and a restart does not help', async (t) => {
  const { server, tablet, mode } = await ownersTablet(t)
  await tablet.device.startKiosk('2580')
  const unlock = (pin) => tablet.gym.kiosk.unlock(pin).catch(({ message }) => message)
  const answers = await Promise.all(['0000', '1111', '2222', '3333', '4444', '2580'].map(unlock))
  const wait = (minutes) => `Too many wrong PINs. Try again in ${minutes} min.`
  assert.deepEqual(answers, [...Array(4).fill('Wrong PIN.'), wait(1), wait(1)])
  await tablet.restart()
  assert.equal(await unlock('2580'), wait(1))
  server.clock.advance(MINUTE)
  assert.deepEqual([await unlock('5555'), mode()], [wait(2), 'locked'])
  server.clock.advance(2 * MINUTE)
  assert.deepEqual([await unlock('2580'), mode()], [undefined, 'attended'])
})

test('a kiosk does not start offline, and ends with its sign-in', async (t) => {
  const { gym, tablet, mode } = await ownersTablet(t)
  tablet.network.set('down')
  await assert.rejects(tablet.device.startKiosk('2580'), /Could not reach/)
  assert.equal(mode(), 'off')
  tablet.network.set('up')
  await tablet.device.startKiosk('2580')
  await tablet.device.signOut()
  await tablet.signIn(gym.owner)
  assert.deepEqual([mode(), tablet.gym.state.get().role], ['off', 'owner'])
})

test('a kiosk knows the first name also of someone who is on file surname first', async (t) => {
  const server = await testServer(t)
  const gym = await testGym(server)
  const people = await Promise.all(
    ['Smith, Anna', 'de Vries,Jan Piet', 'Ben Ward, Jr.'].map((name) => gym.add(name)),
  )
  const tablet = await testDevice(t, server, gym.owner)
  await tablet.device.startKiosk('2468')
  const shown = await Promise.all(
    people.map(async ({ code }) => (await tablet.gym.desk.scan(code)).person.name),
  )
  assert.deepEqual(shown, ['Anna', 'Jan', 'Ben'])
})
