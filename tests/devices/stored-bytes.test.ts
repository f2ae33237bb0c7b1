import assert from 'node:assert/strict'
import { test } from 'node:test'
import { testDevice } from '../support/device.ts'
import { testGym } from '../support/gym.ts'
import { testServer } from '../support/server.ts'
import { bytesIn, dump } from '../support/stored-bytes.ts'

test("a known name is in neither the server's nor the device's stored bytes", async (t) => {
  const server = await testServer(t)
  const gym = await testGym(server)
  const member = await gym.join('Quillon Zarathustra', 'member', { note: 'Zarathustra pays cash' })
  const desk = await testDevice(t, server, gym.owner)
  assert.equal((await desk.gym.desk.scan(member.code)).person.name, 'Quillon Zarathustra')
  await desk.gym.sync.now()

  const rows = await dump(server.context)
  assert.ok(rows.includes(member.id))
  const files = [
    bytesIn(desk.folder),
    ...(server.environment.DATABASE_URL ? [] : [bytesIn(server.environment.GYM_DATA_DIR)]),
  ]
  for (const stored of [rows, ...files])
    assert.ok(!stored.includes('arathustra') && !stored.includes(member.email))
  for (const stored of files) assert.ok(stored.length > 0 && !stored.includes(member.id))
})
