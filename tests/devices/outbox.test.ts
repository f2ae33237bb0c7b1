import assert from 'node:assert/strict'
import { test } from 'node:test'
import { isStale } from '@gym/client/gym/gym-state'
import { DAY, MINUTE, SECOND } from '@gym/domain/time'
import { testDevice } from '../support/device.ts'
import { testGym } from '../support/gym.ts'
import { testServer } from '../support/server.ts'
import { until } from '../support/until.ts'

async function withQueue(t) {
  const server = await testServer(t)
  const gym = await testGym(server)
  const [ada, ben, sam] = [await gym.add('Ada'), await gym.add('Ben'), await gym.join('Sam', 'staff')]
  const phone = await testDevice(t, server, sam)
  const rows = (table) =>
    [...phone.databases].flatMap(([name, { sqlite }]) =>
      name === 'device' ? [] : sqlite.prepare(`select * from ${table}`).all(),
    )
  return { server, gym, ada, ben, sam, phone, rows }
}

test('when the second of three uploads is refused, the other two sync and the refusal is listed', async (t) => {
  const { gym, ada, ben, phone } = await withQueue(t)
  const stranger = gym.scan({ id: gym.id })
  await phone.gym.desk.scan(ada.code)
  await phone.gym.local.push([{ kind: 'scan', event: stranger }])
  await phone.gym.desk.scan(ben.code)
  await phone.gym.sync.now()
  await phone.restart()

  const { pending, rejected } = phone.gym.status.get()
  assert.deepEqual([await gym.checkIns(), pending, rejected], [2, 0, 1])
  const [{ event, problem }] = await phone.gym.outbox.rejected()
  assert.deepEqual([event.id, problem], [stranger.id, 'personId: Not a person of this gym'])
})

test('a queue longer than one push goes up whole, oldest first', async (t) => {
  const { server, gym, ada, phone } = await withQueue(t)
  const scans = Array.from({ length: 1001 }, (_, index) =>
    gym.scan(ada, { result: 'duplicate', scannedAt: server.clock.iso((index - 1001) * SECOND) }),
  )
  await phone.gym.local.push(scans.map((event) => ({ kind: 'scan', event })))
  await phone.gym.sync.now()
  const stored = await server.context.db.selectFrom('scans').select('id').orderBy('seq').execute()
  assert.deepEqual(
    stored.map(({ id }) => id),
    scans.map(({ id }) => id),
  )
})

test("one account's queue is neither seen nor sent by the next account on the device", async (t) => {
  const { gym, ada, sam, phone } = await withQueue(t)
  phone.network.set('down')
  await phone.gym.desk.scan(ada.code)
  await phone.device.signOut()
  phone.network.set('up')
  await phone.signIn(gym.owner)
  assert.deepEqual([await phone.gym.scans.madeHere(9), await gym.checkIns()], [[], 0])
  await phone.signIn(sam)
  assert.equal(await gym.checkIns(), 1)
})

test('leaving a gym uploads the queue first, and does not happen while that fails', async (t) => {
  const { gym, ada, phone } = await withQueue(t)
  await phone.gym.desk.scan(ada.code)
  phone.network.set('down')
  await assert.rejects(phone.device.leaveGym())
  phone.network.set('up')
  await phone.device.leaveGym()
  assert.deepEqual([await gym.checkIns(), phone.device.state.get().account.gyms], [1, []])
})

test('a change of role empties the cache and keeps the queue', async (t) => {
  const { gym, ada, sam, phone } = await withQueue(t)
  await phone.gym.desk.scan(ada.code)
  await gym.change(sam, { role: 'trainer' })
  await phone.gym.sync.download()
  assert.deepEqual([phone.gym.state.get().role, phone.gym.status.get().pending], ['trainer', 1])
  assert.equal((await phone.gym.desk.scan(ada.code)).verdict.result, 'duplicate')
})

test('an uploaded scan stays on the device for 30 days, and a pending one for ever', async (t) => {
  const { server, ada, ben, phone, rows } = await withQueue(t)
  await phone.gym.desk.scan(ada.code)
  await phone.gym.sync.now()
  const { id } = await phone.gym.desk.scan(ben.code)
  server.clock.advance(30 * DAY)
  await phone.gym.sync.download()
  assert.equal(rows('outbox').length, 2)
  server.clock.advance(DAY)
  await phone.gym.sync.download()
  assert.deepEqual(
    rows('outbox').map((row) => row.id),
    [id],
  )
})

test('what the camera read is not kept with the scan, be it a pass or junk', async (t) => {
  const { ada, phone, rows } = await withQueue(t)
  for (const code of [ada.code, 'WIFI:S:Home;P:hunter2;;']) await phone.gym.desk.scan(code)
  const kept = [...rows('outbox'), ...rows('scans')]
  assert.equal(kept.length, 4)
  assert.doesNotMatch(JSON.stringify(kept), new RegExp(`${ada.code.slice(-16)}|hunter2`))
})

test('a cache is stale after 24 hours, and still gives verdicts', async (t) => {
  const { server, ada, phone } = await withQueue(t)
  const stale = () => isStale(phone.gym.status.get(), phone.gym.now())
  server.clock.advance(DAY)
  assert.equal(stale(), false)
  server.clock.advance(1)
  assert.deepEqual([stale(), (await phone.gym.desk.scan(ada.code)).verdict.result], [true, 'accepted'])
})

test('a person or a pass newer than the cache is refused, and starts a sync', async (t) => {
  const { gym, ada, phone } = await withQueue(t)
  const reason = async ({ code }) => (await phone.gym.desk.scan(code)).verdict.reason
  // The poll hangs on a connection that has died, as after a change of access point. Only a new one gets through.
  const { fetch } = phone.ports
  let hanging = 0
  phone.ports.fetch = (url, options) =>
    /wait=[1-9]/.test(url)
      ? new Promise((_, reject) => {
          hanging++
          options.signal.addEventListener('abort', reject)
        })
      : fetch(url, options)
  phone.gym.sync.start()

  const changes = [
    [() => gym.add('Cleo'), 'unknown_person'],
    [() => gym.owner.post(`${gym.path}/people/${ada.id}/reissue`), 'new_pass'],
  ]
  await until(() => hanging > 0)
  for (const [change, expected] of changes) {
    const [before, holder] = [hanging, await change()]
    assert.equal(await reason(holder), expected)
    await until(() => hanging > before, 20 * SECOND)
    assert.equal(await reason(holder), undefined)
  }
})

test('the same passes get the same verdicts online, in airplane mode, and on Wi-Fi without internet', async (t) => {
  const { server, gym, ada, ben, phone } = await withQueue(t)
  const ended = await gym.add('Cleo', { membershipEndsOn: '2027-01-05' })
  await gym.owner.post(`${gym.path}/people/${ben.id}/reissue`)
  await phone.gym.sync.now()
  phone.gym.sync.start()
  for (const network of ['up', 'down', 'silent']) {
    phone.network.set(network)
    server.clock.advance(10 * MINUTE)
    const shown = []
    for (const code of ['junk', ada.code, ada.code, ben.code, ended.code]) {
      const { verdict } = await phone.gym.desk.scan(code)
      shown.push(verdict.reason ?? verdict.result)
    }
    assert.deepEqual(shown, ['not_a_pass', 'accepted', 'duplicate', 'old_pass', 'ended'], network)
  }
  phone.network.set('down')
})

test('a scan that the device could not store gets no verdict, and a page that it could not store comes again', async (t) => {
  const { gym, ada, phone } = await withQueue(t)
  const setReadOnly = (on) =>
    [...phone.databases.values()].forEach(({ sqlite }) => sqlite.pragma(`query_only=${on}`))
  const cleo = await gym.add('Cleo')
  setReadOnly(true)
  await assert.rejects(phone.gym.desk.scan(ada.code))
  await assert.rejects(phone.gym.sync.download())
  setReadOnly(false)
  await phone.gym.sync.now()
  for (const { code } of [ada, cleo])
    assert.equal((await phone.gym.desk.scan(code)).verdict.result, 'accepted')
})

test('a visit that was let in anyway counts, though the person is deleted before it is uploaded', async (t) => {
  const server = await testServer(t)
  const gym = await testGym(server)
  const mia = await gym.add('Mia', { status: 'expired' })
  const desk = await testDevice(t, server, gym.owner)
  await desk.gym.desk.letIn({ personId: mia.id, sessionId: null }, 'Mia pays tomorrow')
  await gym.owner.delete(`${gym.path}/people/${mia.id}`)
  await desk.gym.sync.download()
  assert.doesNotMatch(JSON.stringify(await desk.gym.outbox.pending(1)), /Mia/)
  await desk.gym.sync.now()
  assert.deepEqual([await gym.checkIns(), desk.gym.status.get().rejected], [1, 0])
})
