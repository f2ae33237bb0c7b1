import assert from 'node:assert/strict'
import { test } from 'node:test'
import { MINUTE } from '@gym/domain/time'
import { testDevice } from '../support/device.ts'
import { testGym } from '../support/gym.ts'
import { testServer } from '../support/server.ts'

async function offlineDesk(t, fields) {
  const server = await testServer(t)
  const gym = await testGym(server)
  const holder = await gym.add('Mia', { tag: '0013748911', ...fields })
  const phone = await testDevice(t, server, gym.owner)
  phone.network.set('down')
  async function scan(code, target?) {
    const { verdict } = await phone.gym.desk.scan(code, target)
    return verdict.reason ?? verdict.result
  }
  const sync = () => (phone.network.set('up'), phone.gym.sync.now())
  return { server, gym, holder, scan, sync }
}

test('a tag and a pass share one duplicate window, and the scan says which it was', async (t) => {
  const { server, gym, holder, scan, sync } = await offlineDesk(t, {})
  assert.equal(await scan(holder.tag), 'accepted')
  server.clock.advance(MINUTE)
  assert.equal(await scan(holder.code), 'duplicate')
  await sync()
  const { rows } = await gym.owner.get(`${gym.path}/people/${holder.id}/scans`)
  assert.deepEqual([rows.map(({ method }) => method), await gym.checkIns()], [['pass', 'tag'], 1])
})

test("a suspended member's tag is refused", async (t) => {
  const { holder, scan } = await offlineDesk(t, { status: 'suspended' })
  assert.equal(await scan(holder.tag), 'suspended')
})

test('a tag never clocks a shift, whatever a device claims', async (t) => {
  const { gym, holder, scan } = await offlineDesk(t, { role: 'staff' })
  assert.equal(await scan(holder.tag, { mode: 'shift' }), 'pass_required')
  const [{ outcome }] = await gym.push([gym.scan(holder, { mode: 'shift', method: 'tag' })])
  assert.equal(outcome, 'refused')
})

test('reissuing a pass removes the tag', async (t) => {
  const { gym, holder, scan, sync } = await offlineDesk(t, {})
  await gym.owner.post(`${gym.path}/people/${holder.id}/reissue`, {})
  await sync()
  assert.equal(await scan(holder.tag), 'not_a_pass')
})
