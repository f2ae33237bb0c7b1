import assert from 'node:assert/strict'
import { readdirSync } from 'node:fs'
import { join } from 'node:path'
import { test } from 'node:test'
import { pressClockButton } from '@gym/client/gym/clock-button'
import { DAY, HOUR, MINUTE, toIso } from '@gym/domain/time'
import { runHousekeeping } from '@gym/server/housekeeping'
import { backupOf, goBackTo } from '../support/backups.ts'
import { testDevice } from '../support/device.ts'
import { testGym } from '../support/gym.ts'
import { BLUE, colourOf, photoOf, RED } from '../support/pictures.ts'
import { testServer } from '../support/server.ts'
import { heldSession } from '../support/sessions.ts'

const YEAR = 365 * DAY

async function gymWithDesk(t, env = {}) {
  const server = await testServer(t, { env })
  const gym = await testGym(server)
  const desk = await testDevice(t, server, gym.owner)
  /** The server's clock is wrong during the work, while the desk's own stays right. An hour passes in all. */
  async function aYearAhead(work = async () => {}) {
    server.clock.advance(YEAR)
    desk.clockError = -YEAR
    await desk.gym.sync.now()
    await work()
    await desk.gym.sync.now()
    server.clock.advance(HOUR - YEAR)
    desk.clockError = 0
  }
  const outcomeFor = async (person, fields) => (await gym.push([gym.scan(person, fields)]))[0].outcome
  return { server, gym, desk, aYearAhead, outcomeFor }
}

test('a renewal and a suspension made while the server ran ahead hold once it is right', async (t) => {
  const { gym, aYearAhead, outcomeFor } = await gymWithDesk(t)
  const [ben, mia] = [await gym.add('Ben', { membershipEndsOn: '2027-01-05' }), await gym.add('Mia')]
  await aYearAhead(async () => {
    await gym.change(ben, { membershipEndsOn: '2027-06-30' })
    await gym.change(mia, { status: 'suspended' })
  })
  assert.deepEqual([await outcomeFor(ben), await outcomeFor(mia)], ['counted', 'conflict'])
})

test('a later edit wins over one dated next year, also when that year has come', async (t) => {
  const { server, gym, aYearAhead, outcomeFor } = await gymWithDesk(t)
  const mia = await gym.add('Mia')
  await aYearAhead(() => gym.change(mia, { status: 'suspended' }))
  const whileSuspended = server.clock.iso()
  server.clock.advance(HOUR)
  await gym.change(mia, { status: 'active' })
  assert.equal(await outcomeFor(mia), 'counted')
  server.clock.advance(YEAR)
  assert.equal(await outcomeFor(mia), 'counted')
  assert.equal(await outcomeFor(mia, { scannedAt: whileSuspended }), 'conflict')
})

test('someone who clocked in while the server ran ahead clocks in and out as usual afterwards', async (t) => {
  const { server, gym, desk, aYearAhead } = await gymWithDesk(t)
  await aYearAhead(() => pressClockButton(desk.gym, 'in'))
  for (const direction of ['in', 'out', 'in', 'out']) {
    await gym.owner.post(`${gym.path}/clock`, { direction })
    server.clock.advance(HOUR)
  }
  assert.equal((await gym.owner.get(`${gym.path}/my-shifts`)).minutes, 120)
})

test('so does someone at a scanner that is offline again', async (t) => {
  const { server, gym, desk, aYearAhead } = await gymWithDesk(t)
  const punch = async () => (await desk.gym.desk.scan(gym.owner.code, { mode: 'shift' })).verdict.direction
  await aYearAhead(punch)
  await desk.gym.sync.now()
  for (const direction of ['in', 'out', 'in']) {
    assert.equal(await punch(), direction)
    server.clock.advance(HOUR)
  }
})

test('a punch that a device dates next year leaves the person clocked in', async (t) => {
  const { server, gym, outcomeFor } = await gymWithDesk(t)
  await gym.owner.post(`${gym.path}/clock`, { direction: 'in' })
  assert.equal(await outcomeFor(gym.owner, { mode: 'shift', scannedAt: server.clock.iso(YEAR) }), 'conflict')
  server.clock.advance(HOUR)
  await gym.owner.post(`${gym.path}/clock`, { direction: 'out' })
})

test('a scanner keeps its copies for 30 days, whatever the server says the date is', async (t) => {
  const { server, gym, desk, aYearAhead } = await gymWithDesk(t)
  const mia = await gym.add('Mia')
  const file = await backupOf(t, server)
  await desk.gym.sync.now()
  await desk.gym.desk.scan(mia.code)
  await desk.gym.sync.now()
  await aYearAhead()
  await desk.gym.sync.now()

  await goBackTo(server, file, { keepSignIns: true })
  await desk.gym.sync.now()
  assert.equal(await gym.checkIns(), 1)
})

test('a copy made while the server ran ahead still goes after 30 days', async (t) => {
  const { server, gym, desk, aYearAhead } = await gymWithDesk(t)
  const mia = await gym.add('Mia')
  await aYearAhead(() => desk.gym.desk.scan(mia.code))
  const copiesAfter = async (days) => {
    server.clock.advance(days * DAY)
    await desk.gym.sync.now()
    return (await desk.gym.scans.madeHere(10)).length
  }
  assert.deepEqual([await copiesAfter(0), await copiesAfter(29), await copiesAfter(2)], [1, 1, 0])
})

test('a scanner gets back the sessions that seemed long over', async (t) => {
  const { server, gym, desk, aYearAhead } = await gymWithDesk(t)
  await heldSession(gym, '2027-01-07')
  await desk.gym.sync.now()
  await aYearAhead()
  await desk.gym.sync.now()
  const start = server.clock.now()
  assert.equal((await desk.gym.sessions.during({ start, end: start + 2 * DAY })).length, 1)
})

test('a scanner that has heard the right time once does not go back to next year when restarted', async (t) => {
  const { server, gym, desk, aYearAhead } = await gymWithDesk(t)
  await aYearAhead()
  await desk.gym.desk.scan('not a pass')
  await desk.gym.sync.upload()
  await desk.restart()
  const { at, clockFault } = await desk.gym.desk.scan(gym.owner.code)
  assert.deepEqual([toIso(at), clockFault], [server.clock.iso(), null])
})

test("the owner's list of scanners shows the true time of the last sync", async (t) => {
  const { server, gym, desk, aYearAhead } = await gymWithDesk(t)
  await aYearAhead()
  await desk.gym.sync.now()
  const { devices } = await gym.owner.get(`${gym.path}/devices`)
  assert.deepEqual(
    devices.map(({ lastSyncAt }) => lastSyncAt),
    [server.clock.iso()],
  )
})

test('a punch that waited offline is not taken for backdated because of a sync dated next year', async (t) => {
  const { server, gym, aYearAhead, outcomeFor } = await gymWithDesk(t)
  await aYearAhead(() => gym.pull())
  const scannedAt = server.clock.iso()
  server.clock.advance(HOUR)
  await gym.pull()
  await outcomeFor(gym.owner, { mode: 'shift', scannedAt })
  assert.deepEqual((await gym.owner.get(`${gym.path}/my-shifts`)).shifts[0].flags, [])
})

test('a new photo replaces one that was taken while the server ran ahead', async (t) => {
  const { gym, desk, aYearAhead } = await gymWithDesk(t)
  const mia = await gym.add('Mia')
  async function take(colour) {
    await desk.gym.photos.set(mia.id, photoOf(colour))
    await desk.gym.photos.catchUp()
  }
  await aYearAhead(() => take(RED))
  await desk.gym.sync.now()
  await take(BLUE)
  const stored = await gym.owner.get(`${gym.path}/people/${mia.id}/photo`)
  assert.equal(colourOf(stored), colourOf(photoOf(BLUE)))
})

test('staff who only seemed to have lapsed cost the gym its pass key again when they really do', async (t) => {
  const { server, gym, aYearAhead } = await gymWithDesk(t, { GYM_BACKUPS_KEPT: '0' })
  await gym.join('Sam', 'staff', { membershipEndsOn: '2027-01-31' })
  const keyCount = async () => (await gym.pull()).keys.length
  await aYearAhead(() => runHousekeeping(server.context))
  await runHousekeeping(server.context)
  const before = await keyCount()
  server.clock.advance(30 * DAY)
  await runHousekeeping(server.context)
  assert.equal(await keyCount(), before + 1)
})

test('backups dated next year do not push out the ones made since', async (t) => {
  const { server, aYearAhead } = await gymWithDesk(t, { GYM_BACKUPS_KEPT: '2' })
  await aYearAhead(() => runHousekeeping(server.context))
  for (let day = 0; day < 2; day++, server.clock.advance(DAY)) await runHousekeeping(server.context)
  assert.deepEqual(readdirSync(join(server.environment.GYM_DATA_DIR, 'backups')).sort(), [
    'daily-2027-01-06.gymbackup',
    'daily-2027-01-07.gymbackup',
  ])
})

test('wrong PINs typed while the server ran ahead do not lock a kiosk for a year', async (t) => {
  const { server, desk, aYearAhead } = await gymWithDesk(t)
  await desk.device.startKiosk('2580')
  await aYearAhead(async () => {
    for (let tries = 0; tries < 5; tries++) await desk.gym.kiosk.unlock('0000').catch(() => {})
  })
  await desk.gym.sync.now()
  await assert.rejects(desk.gym.kiosk.unlock('2580'), /Try again in \d min/)
  server.clock.advance(10 * MINUTE)
  await desk.gym.kiosk.unlock('2580')
  assert.notEqual(desk.gym.kiosk.state.get().mode, 'locked')
})
