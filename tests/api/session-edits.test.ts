import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createCalendar } from '@gym/domain/calendar'
import { DAY } from '@gym/domain/time'
import { testDevice } from '../support/device.ts'
import { testGym } from '../support/gym.ts'
import { testServer } from '../support/server.ts'
import { addMembers } from '../support/sessions.ts'

const SPIN = { title: 'Spin', type: 'group', day: '2027-01-06', start: '18:00', end: '19:00', capacity: 4 }
const berlin = createCalendar('Europe/Berlin')

function when({ startsAt, endsAt }) {
  const [start, end] = [Date.parse(startsAt), Date.parse(endsAt)]
  return `${berlin.dayOf(start).slice(5)} ${berlin.timeOf(start)} for ${(end - start) / 60_000}`
}

async function studio(t) {
  const server = await testServer(t)
  const gym = await testGym(server)
  const members = await addMembers(gym, 3)
  const path = `${gym.path}/sessions`
  return {
    server,
    gym,
    members,
    ids: members.map(({ id }) => id),
    path,
    create: async (fields) => (await gym.owner.post(path, { ...SPIN, ...fields })).sessions,
    patch: async ({ id }, body) => (await gym.owner.patch(`${path}/${id}`, body)).sessions,
    async refusal({ id }, body, method = 'PATCH') {
      const { status, body: answer } = await gym.owner.request(method, `${path}/${id}`, body)
      return [status, answer.error?.fields]
    },
    attend: (session, people) =>
      gym.push(people.map((person) => gym.scan(person, { mode: 'session', sessionId: session.id }))),
    async turnouts() {
      const { rows } = await gym.owner.get(`${gym.path}/reports/sessions?from=2027-01-01&to=2027-02-01`)
      return rows
        .toSorted((a, b) => a.startsAt.localeCompare(b.startsAt))
        .map(({ attended, places, status }) => `${status} ${attended}/${places}`)
    },
  }
}

for (const method of ['patch', 'put']) {
  test(`a new capacity for the following weeks leaves a moved week its time, title and guests (${method})`, async (t) => {
    const { gym, ids, path, create, patch } = await studio(t)
    const terms = { ...SPIN, type: 'personal', invitedIds: [ids[0]] }
    const [first, second] = await create({ ...terms, weeks: 3 })
    await patch(second, {
      title: 'Late',
      day: '2027-01-14',
      start: '20:00',
      end: '21:30',
      invitedIds: [ids[1]],
    })
    const body = { ...(method === 'put' && terms), capacity: 6, following: true }
    const { sessions } = await gym.owner[method](`${path}/${first.id}`, body)
    assert.deepEqual(
      sessions.map((each) => [each.title, when(each), each.capacity, each.invitedIds]),
      [
        ['Spin', '01-06 18:00 for 60', 6, [ids[0]]],
        ['Late', '01-14 20:00 for 90', 6, [ids[1]]],
        ['Spin', '01-20 18:00 for 60', 6, [ids[0]]],
      ],
    )
  })
}

test('a new end gives the following weeks its length, and a new start keeps the length of each', async (t) => {
  const { create, patch } = await studio(t)
  const [first, second] = await create({ weeks: 2 })
  assert.equal(when((await patch(second, { start: '20:00' }))[0]), '01-13 20:00 for 60')
  const longer = await patch(first, { end: '19:30', following: true })
  assert.deepEqual(longer.map(when), ['01-06 18:00 for 90', '01-13 20:00 for 90'])
  await patch(second, { end: '20:45' })
  const later = await patch(first, { start: '23:30', end: '01:00', following: true })
  assert.deepEqual(later.map(when), ['01-06 23:30 for 90', '01-13 23:30 for 45'])
})

test('a guest who is swapped in the following weeks is swapped beside each week’s own', async (t) => {
  const { ids, create, patch } = await studio(t)
  const [first, second] = await create({ type: 'personal', invitedIds: [ids[0]], weeks: 2 })
  await patch(second, { invitedIds: [ids[0], ids[1]] })
  const sessions = await patch(first, { invitedIds: [ids[2]], following: true })
  assert.deepEqual(
    sessions.map(({ invitedIds }) => invitedIds),
    [[ids[2]], [ids[1], ids[2]]],
  )
})

test('an edit from a finished class changes the weeks to come, and leaves its time and rate', async (t) => {
  const { server, members, create, patch, refusal, attend, turnouts } = await studio(t)
  const [first, , third] = await create({ start: '09:00', end: '10:00', weeks: 3 })
  await attend(first, members)
  server.clock.advance(8 * DAY)
  const sessions = await patch(first, { capacity: 2, start: '11:00', following: true })
  assert.deepEqual(sessions.map(when), ['01-06 09:00 for 60', '01-13 09:00 for 60', '01-20 11:00 for 60'])
  assert.equal((await refusal(first, { day: '2027-01-07', following: true }))[0], 409)
  assert.equal(when((await patch(third, {}))[0]), '01-20 11:00 for 60')
  server.clock.advance(7 * DAY)
  assert.deepEqual(await turnouts(), ['done 3/4', 'done 0/4', 'done 0/2'])
})

test('a class that was held keeps its places, and a running one cannot have fewer than came', async (t) => {
  const { server, members, ids, create, patch, refusal, attend, turnouts } = await studio(t)
  const [session] = await create({ start: '09:00', end: '10:00' })
  await attend(session, members)
  const full = '3 people are already scanned in.'
  assert.deepEqual(await refusal(session, { capacity: 2 }), [409, { capacity: full }])
  assert.deepEqual(await refusal(session, { type: 'personal', invitedIds: [ids[0]] }), [
    409,
    { invitedIds: full },
  ])
  await patch(session, { capacity: 5 })
  server.clock.advance(DAY)
  assert.deepEqual(await refusal(session, { capacity: 3 }), [
    409,
    { capacity: 'This session is over, so it keeps the places that it had.' },
  ])
  await patch(session, { title: 'Cycling', end: '10:15' })
  assert.deepEqual(await turnouts(), ['done 3/5'])
})

test('cancelling the following weeks from a class that was held leaves that class in the figures', async (t) => {
  const { server, gym, members, path, create, attend, turnouts } = await studio(t)
  const [first] = await create({ start: '09:00', end: '10:00', weeks: 2 })
  await attend(first, members)
  server.clock.advance(DAY)
  await gym.owner.post(`${path}/${first.id}/cancel`, { following: true })
  server.clock.advance(7 * DAY)
  assert.deepEqual(await turnouts(), ['done 3/4', 'cancelled 0/4'])
})

test('a personal session takes no more invitees than it has places, in any week', async (t) => {
  const { gym, ids, path, create, patch, refusal } = await studio(t)
  const tooFew = '3 people are invited, so it needs at least 3 places'
  const terms = { ...SPIN, type: 'personal', capacity: 2, invitedIds: ids }
  assert.deepEqual((await gym.owner.request('POST', path, terms)).body.error.fields, { capacity: tooFew })

  const [first, second] = await create({ ...terms, invitedIds: [ids[0]], weeks: 2 })
  assert.deepEqual(await refusal(first, terms, 'PUT'), [400, { capacity: tooFew }])
  assert.deepEqual(await refusal(first, { invitedIds: ids }), [400, { capacity: tooFew }])
  await patch(second, { invitedIds: [ids[0], ids[1]] })
  assert.deepEqual(await refusal(first, { invitedIds: [ids[0], ids[2]], following: true }), [
    400,
    { capacity: `${tooFew} on 2027-01-13` },
  ])
})

test('a stored session with more invitees than places admits them all, and can be edited', async (t) => {
  const { server, gym, members, ids, create, patch } = await studio(t)
  const [session] = await create({ type: 'personal', start: '09:00', invitedIds: ids })
  await server.context.db.updateTable('sessions').set({ capacity: 2 }).execute()
  const phone = await testDevice(t, server, gym.owner)
  for (const { code } of members) {
    const { verdict } = await phone.gym.desk.scan(code, { mode: 'session', sessionId: session.id })
    assert.equal(verdict.result, 'accepted')
  }
  await phone.gym.sync.now()
  const { rows } = await gym.owner.get(`${gym.path}/reports/sessions?from=2027-01-06&to=2027-01-06`)
  assert.deepEqual([rows[0].attended, rows[0].overCapacity], [3, false])
  assert.equal((await patch(session, { title: 'Rehab' }))[0].capacity, 3)
})

test('a renamed session has its new title in the History of those who came', async (t) => {
  const { server, gym, create, patch, attend } = await studio(t)
  const mia = await gym.join('Mia Member')
  const [session] = await create({ start: '09:00', end: '10:00' })
  await attend(session, [mia])
  const phone = await testDevice(t, server, mia)
  server.clock.advance(20 * DAY)
  await patch(session, { title: 'Cycling' })
  await phone.gym.sync.now()
  assert.deepEqual(
    (await phone.gym.scans.history(mia.id)).map(({ sessionTitle }) => sessionTitle),
    ['Cycling'],
  )
})
