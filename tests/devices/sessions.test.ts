import assert from 'node:assert/strict'
import { test } from 'node:test'
import { DAY, MINUTE } from '@gym/domain/time'
import { testDevice } from '../support/device.ts'
import { testGym } from '../support/gym.ts'
import { testServer } from '../support/server.ts'

const YOGA = { title: 'Yoga', type: 'group', day: '2027-01-06', start: '09:15', end: '10:00', capacity: 2 }

async function studio(t) {
  const server = await testServer(t)
  const gym = await testGym(server)
  const trainer = await gym.join('Tara Trainer', 'trainer')
  const members = [await gym.add('Ada'), await gym.add('Ben'), await gym.add('Cleo')]
  const phone = await testDevice(t, server, trainer)
  const path = `${gym.path}/sessions`
  async function create(fields) {
    const { sessions } = await trainer.post(path, { ...YOGA, ...fields })
    await phone.gym.sync.download()
    return sessions
  }
  async function scan({ code }, { id }) {
    const { verdict } = await phone.gym.desk.scan(code, { mode: 'session', sessionId: id })
    return verdict.reason ?? verdict.result
  }
  return { server, gym, trainer, members, phone, path, create, scan }
}

test('check 7: the third member of a session for two finds it full, offline too', async (t) => {
  const { members, phone, create, scan } = await studio(t)
  const [session] = await create()
  phone.network.set('down')
  const results = []
  for (const member of [...members, members[0]]) results.push(await scan(member, session))
  assert.deepEqual(results, ['accepted', 'accepted', 'full', 'duplicate'])
})

test('check 8: a personal session admits only those invited', async (t) => {
  const { members, create, scan } = await studio(t)
  const [session] = await create({ type: 'personal', invitedIds: [members[0].id] })
  assert.deepEqual(
    [await scan(members[1], session), await scan(members[0], session)],
    ['not_invited', 'accepted'],
  )
})

test('a session opens 30 minutes before its start and closes at its end', async (t) => {
  const { server, members, create, scan } = await studio(t)
  const [session] = await create({ start: '09:31' })
  assert.equal(await scan(members[0], session), 'session_not_open')
  server.clock.advance(MINUTE)
  assert.equal(await scan(members[0], session), 'accepted')
  server.clock.advance(59 * MINUTE)
  assert.equal(await scan(members[1], session), 'session_not_open')
})

test('a weekly repeat keeps its wall-clock time, and "this and following" leaves earlier ones alone', async (t) => {
  const { trainer, phone, path, create } = await studio(t)
  const [, second] = await create({ day: '2027-03-17', weeks: 3 })
  await trainer.put(`${path}/${second.id}`, {
    ...YOGA,
    day: '2027-03-25',
    start: '18:00',
    end: '19:00',
    following: true,
  })
  await phone.gym.sync.now()
  assert.deepEqual(
    (await phone.gym.sessions.during({ start: 0, end: Infinity })).map(({ startsAt }) =>
      startsAt.slice(5, 16),
    ),
    ['03-17T08:15', '03-25T17:00', '04-01T16:00'],
  )
})

test('a session deleted while its scans were offline comes back cancelled, and then cannot be deleted', async (t) => {
  const { trainer, members, phone, path, create, scan } = await studio(t)
  const [session] = await create()
  await scan(members[0], session)
  await trainer.delete(`${path}/${session.id}`)
  await phone.gym.sync.now()
  assert.equal(await scan(members[1], session), 'session_cancelled')
  assert.equal((await trainer.request('DELETE', `${path}/${session.id}`)).status, 409)
})

test("a trainer cannot cancel another trainer's session, and the owner can", async (t) => {
  const { gym, path, create } = await studio(t)
  const [session] = await create()
  const cancel = async (who) => (await who.request('POST', `${path}/${session.id}/cancel`, {})).status
  assert.deepEqual([await cancel(await gym.join('Theo', 'trainer')), await cancel(gym.owner)], [403, 204])
})

test("a series' regulars are those who came to its recent sessions", async (t) => {
  const { server, trainer, members, phone, path, create, scan } = await studio(t)
  const [first] = await create()
  const [next] = await create({ title: 'YOGA', day: '2027-01-13' })
  await scan(members[2], first)
  await phone.gym.sync.now()
  server.clock.advance(7 * DAY)
  assert.deepEqual(await trainer.get(`${path}/${next.id}/regulars`), { personIds: [members[2].id] })
})

test("a phone that was away all week still gets the rosters of that week's sessions", async (t) => {
  const { server, gym, trainer, members, phone, create } = await studio(t)
  const [session] = await create()
  await gym.push([gym.scan(members[0], { mode: 'session', sessionId: session.id })])
  server.clock.advance(7 * DAY)
  await phone.gym.sync.now()
  for (const { gym: open } of [phone, await testDevice(t, server, trainer)]) {
    assert.equal((await open.sessions.byId(session.id)).title, 'Yoga')
    assert.equal((await open.scans.attendance(session.id)).length, 1)
  }
})

test('offline admissions past capacity all count, each person once, and the session is flagged', async (t) => {
  const { server, gym, trainer, members, phone, create, scan } = await studio(t)
  const [session] = await create()
  const desk = await testDevice(t, server, trainer)
  for (const member of members.slice(0, 2)) await scan(member, session)
  for (const { code } of members.slice(1))
    await desk.gym.desk.scan(code, { mode: 'session', sessionId: session.id })
  for (const each of [phone, desk]) await each.gym.sync.now()

  const { rows } = await gym.owner.get(`${gym.path}/reports/sessions?from=2027-01-06&to=2027-01-06`)
  assert.deepEqual(
    rows.map(({ attended, overCapacity }) => [attended, overCapacity]),
    [[3, true]],
  )
})

test('a session with only refused scans can be deleted, and a cancelled one refuses scans', async (t) => {
  const { trainer, members, phone, path, create, scan } = await studio(t)
  const [session] = await create()
  await trainer.post(`${path}/${session.id}/cancel`, {})
  await phone.gym.sync.now()
  assert.equal(await scan(members[0], session), 'session_cancelled')
  await phone.gym.sync.now()
  await trainer.delete(`${path}/${session.id}`)
  await phone.gym.sync.now()
  assert.equal(await phone.gym.sessions.byId(session.id), null)
})

test('a session that people came to can be moved only to the day on which they came', async (t) => {
  const { gym, trainer, members, path, create } = await studio(t)
  const [session] = await create({ day: '2027-01-07' })
  await gym.push([gym.scan(members[0], { mode: 'session', sessionId: session.id })])
  const moveTo = async (day) =>
    (await trainer.request('PUT', `${path}/${session.id}`, { ...YOGA, day })).status
  assert.deepEqual(
    [await moveTo('2027-01-07'), await moveTo('2027-01-13'), await moveTo('2027-01-06')],
    [200, 409, 200],
  )
})

test('a deleted guest keeps their place in a session that has begun, through an edit, and in no later one', async (t) => {
  const { gym, trainer, members, path, create } = await studio(t)
  const invitedIds = [members[0].id, members[1].id]
  const terms = { ...YOGA, type: 'personal', start: '09:00', invitedIds }
  const [session] = await create({ ...terms, weeks: 2 })
  await gym.owner.delete(`${gym.path}/people/${members[1].id}`)
  const { sessions } = await trainer.put(`${path}/${session.id}`, { ...terms, end: '10:30', following: true })
  assert.deepEqual(
    sessions.map((each) => each.invitedIds),
    [invitedIds, [members[0].id]],
  )
  assert.equal((await trainer.request('POST', path, terms)).status, 400)
})
