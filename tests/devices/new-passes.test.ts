import assert from 'node:assert/strict'
import { test } from 'node:test'
import { MINUTE } from '@gym/domain/time'
import { testDevice } from '../support/device.ts'
import { testGym } from '../support/gym.ts'
import { testServer } from '../support/server.ts'

async function withScanner(t) {
  const server = await testServer(t)
  const gym = await testGym(server)
  const [mia, sam] = [await gym.add('Mia'), await gym.join('Sam', 'staff')]
  const phone = await testDevice(t, server, gym.owner)
  const syncLater = () => (server.clock.advance(MINUTE), phone.gym.sync.now())
  async function scan(code) {
    const { verdict, person, needsSync } = await phone.gym.desk.scan(code)
    return [verdict.reason ?? verdict.result, person?.name, needsSync]
  }
  async function changeKey() {
    await gym.pull(sam)
    await gym.owner.post(`${gym.path}/people/${sam.id}/reissue`, { lostPhone: true })
  }
  return { gym, mia, phone, scan, syncLater, changeKey }
}

test('a pass made with a key that the scanner lacks is named and can be let in, but is never taken as proof', async (t) => {
  const { gym, mia, phone, scan, syncLater, changeKey } = await withScanner(t)
  await changeKey()
  const { code } = await gym.owner.post(`${gym.path}/people/${mia.id}/reissue`)
  const { desk } = phone.gym

  const { id, verdict, person, isUnproven } = await desk.scan(code)
  assert.deepEqual([verdict.reason, person.name, isUnproven], ['new_pass', 'Mia', true])
  await desk.letIn({ personId: desk.claimedIn(id), sessionId: null }, 'Known to us')
  await syncLater()
  assert.deepEqual(
    (await gym.pull()).scans.map(({ method, personId, outcome }) => [method, personId, outcome]).sort(),
    [
      ['override', mia.id, 'counted'],
      ['pass', null, 'refused'],
    ],
  )
  assert.deepEqual(await scan(code), ['duplicate', 'Mia', false])
})

test('the pass of someone who joined after a key change asks for a sync, and works after it', async (t) => {
  const { gym, scan, syncLater, changeKey } = await withScanner(t)
  await changeKey()
  const ben = await gym.add('Ben')
  assert.deepEqual(await scan(ben.code), ['not_a_pass', undefined, true])
  await syncLater()
  assert.deepEqual(await scan(ben.code), ['accepted', 'Ben', false])
})

test('a forged pass is never green, and stops passing for a new one once the scanner has synced', async (t) => {
  const { gym, mia, scan, syncLater } = await withScanner(t)
  const forged = (version) => `GA1.${gym.id}.${mia.id}.${version}.${'0'.repeat(16)}`
  assert.deepEqual(await scan(forged(1)), ['not_a_pass', undefined, false])
  assert.deepEqual(await scan(forged(2)), ['new_pass', 'Mia', true])
  await syncLater()
  assert.deepEqual(await scan(forged(2)), ['not_a_pass', undefined, false])
  assert.equal(await gym.checkIns(), 0)
})

test("a deleted person's card needs no sync, also after a restart, and a newcomer's does", async (t) => {
  const { gym, mia, phone, scan, syncLater } = await withScanner(t)
  await gym.owner.delete(`${gym.path}/people/${mia.id}`)
  await syncLater()
  await phone.restart()
  assert.deepEqual(await scan(mia.code), ['unknown_person', undefined, false])
  assert.deepEqual(await scan((await gym.add('Ben')).code), ['unknown_person', undefined, true])
})

test('Let in anyway knows every reason that it sets aside', async (t) => {
  const { gym, mia, phone, syncLater } = await withScanner(t)
  await gym.owner.post(`${gym.path}/people/${mia.id}/reissue`)
  await gym.change(mia, { status: 'suspended', membershipEndsOn: '2027-01-05' })
  const { sessions } = await gym.owner.post(`${gym.path}/sessions`, {
    title: 'One to one',
    type: 'personal',
    day: '2027-01-06',
    start: '11:00',
    end: '12:00',
    capacity: 1,
    invitedIds: [(await gym.add('Ben')).id],
  })
  await syncLater()
  const { desk } = phone.gym
  assert.equal((await desk.scan(mia.code)).verdict.reason, 'old_pass')
  assert.deepEqual(await desk.objectionsTo({ personId: mia.id, sessionId: null }), ['suspended', 'ended'])
  assert.deepEqual(await desk.objectionsTo({ personId: mia.id, sessionId: sessions[0].id }), [
    'suspended',
    'ended',
    'session_not_open',
    'not_invited',
  ])
})
