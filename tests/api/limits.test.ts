import assert from 'node:assert/strict'
import { test } from 'node:test'
import { gzipSync } from 'node:zlib'
import { apiClient } from '../support/api.ts'
import { testGym } from '../support/gym.ts'
import { rawRequest } from '../support/raw-request.ts'
import { testServer } from '../support/server.ts'

async function withGym(t) {
  const server = await testServer(t)
  const gym = await testGym(server)
  const addPerson = (fields) =>
    gym.owner.request('POST', `${gym.path}/people`, { name: 'Mia', role: 'member', ...fields })
  function pushBytes(body, headers) {
    const authorization = `Bearer ${gym.owner.tokens.accessToken}`
    return rawRequest(`${server.url}/sync/push`, {
      body,
      headers: { authorization, ...headers },
      agent: false,
    })
  }
  return { server, gym, addPerson, pushBytes }
}

test('a gym holds 100,000 people, and a deletion makes room', async (t) => {
  const { server, gym, addPerson } = await withGym(t)
  await server.context.db.updateTable('gyms').set({ peopleCount: 99_999 }).execute()
  const last = await gym.add('Ben')
  const { status, body } = await addPerson()
  assert.deepEqual([status, body.error.message], [409, 'A gym holds at most 100,000 people.'])
  assert.equal((await gym.pull()).people.length, 2)
  await gym.owner.delete(`${gym.path}/people/${last.id}`)
  assert.equal((await addPerson()).status, 200)
})

test('a push holds 500 records at their longest, and one more stores none', async (t) => {
  const { gym } = await withGym(t)
  const longest = { method: 'override', note: '語'.repeat(200), deviceId: '語'.repeat(64) }
  const scans = Array.from({ length: 501 }, () => gym.scan(gym.owner, longest))
  for (const records of [{ scans }, { scans: scans.slice(1), undos: [{}] }]) {
    const { status, body } = await gym.owner.request('POST', '/sync/push', { gymId: gym.id, ...records })
    assert.deepEqual([status, body.error.fields], [400, { scans: 'A push holds at most 500 records' }])
  }
  assert.equal(await gym.checkIns(), 0)
  assert.ok((await gym.push(scans.slice(1))).every(({ status }) => status === 'stored'))
})

test('a body may be 1 MB once unpacked, however it is sent', async (t) => {
  const { gym, pushBytes } = await withGym(t)
  const bodyOf = (bytes) => JSON.stringify({ gymId: gym.id, scans: [] }).padEnd(bytes)
  const gzip = { 'content-encoding': 'gzip' }
  const ways = [
    (text) => pushBytes(text),
    (text) => pushBytes(text, { 'transfer-encoding': 'chunked' }),
    (text) => pushBytes(gzipSync(text), gzip),
  ]
  for (const send of ways) assert.equal((await send(bodyOf(2 ** 20))).status, 200)
  for (const send of ways.slice(1)) assert.equal((await send(bodyOf(2 ** 20 + 1))).status, 413)

  // Only the start of each is sent, so an answer shows that the server did not wait for the rest.
  const claimed = { 'content-length': 2 ** 20 + 1 }
  assert.match((await pushBytes('{', claimed)).text, /the limit is 1 MB/)
  assert.equal((await pushBytes(gzipSync(bodyOf(2 ** 24)), { ...gzip, ...claimed })).status, 413)
})

test('a body that is broken or nested without end is refused, and the server carries on', async (t) => {
  const { gym, pushBytes } = await withGym(t)
  const nested = '['.repeat(400_000) + ']'.repeat(400_000)
  for (const body of ['{', 'null', '', nested]) assert.equal((await pushBytes(body)).status, 400)
  for (const encoding of ['gzip', 'unknown']) {
    assert.equal((await pushBytes('{}', { 'content-encoding': encoding })).status, 400)
  }
  const { text } = await pushBytes(`{"gymId":"${gym.id}","scans":[${nested}]}`)
  assert.equal(JSON.parse(text).outcomes[0].status, 'rejected')
})

test('each field takes its longest value, and names itself at one character more', async (t) => {
  const { addPerson } = await withGym(t)
  for (const [field, most] of Object.entries({
    name: 120,
    note: 2000,
    phone: 40,
    tag: 64,
    memberId: 64,
    email: 254,
  })) {
    const of = (length) => ({
      [field]:
        field === 'email'
          ? `${'a'.repeat(60)}@`.padEnd(length - 3, `${'b'.repeat(49)}.`) + '.de'
          : '1'.repeat(length),
    })
    assert.equal((await addPerson(of(most))).status, 200, field)
    assert.deepEqual((await addPerson(of(most + 1))).body.error.fields, {
      [field]: `Use at most ${most} characters`,
    })
  }
})

test('a device past 30,000 requests a minute is told how long to wait, and holds up no other', async (t) => {
  const { server, gym } = await withGym(t)
  const sam = await gym.join('Sam', 'staff')
  // The minute must not run out on a slow machine.
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() })
  for (let n = 1; n < 30_000; n++) await server.context.rateLimits.deviceRequests.spend(sam.tokens.deviceId)
  const { status, headers } = await sam.request('GET', `/sync/pull?gymId=${gym.id}`)
  assert.equal(status, 429)
  assert.ok(headers.get('retry-after') > 0 && headers.get('retry-after') <= 60)
  await gym.pull()
})

test('one address has 1,000 sign-ins, and one account 100 wrong passwords from anywhere', async (t) => {
  const { server, gym } = await withGym(t)
  const { addressAttempts, accountGuesses } = server.context.rateLimits
  const { email, password } = gym.owner
  const signIn = async (given) => (await apiClient(server.url).request('POST', '/auth/sign-in', given)).status

  for (let n = 0; n < 99; n++) await accountGuesses.spend(email)
  assert.equal(await signIn({ email, password }), 200)
  assert.equal(await signIn({ email, password: 'not the password' }), 401)
  assert.equal(await signIn({ email, password }), 429)

  // Signing up was one, and there were three above.
  for (let n = 4; n < 999; n++) await addressAttempts.spend('127.0.0.1')
  assert.equal(await signIn({ email: 'a@example.com', password }), 401)
  assert.equal(await signIn({ email: 'b@example.com', password }), 429)
})

test('a day holds 500 sessions, and a repeat that meets a full day is not made at all', async (t) => {
  const gym = await testGym(await testServer(t))
  const terms = { title: 'Spin', type: 'group', start: '18:00', end: '19:00', capacity: 10 }
  for (let count = 0; count < 500; count++)
    await gym.owner.post(`${gym.path}/sessions`, { ...terms, day: '2027-01-14' })
  const { status, body } = await gym.owner.request('POST', `${gym.path}/sessions`, {
    ...terms,
    day: '2027-01-07',
    weeks: 2,
  })
  assert.deepEqual([status, body.error.code], [409, 'too_many_sessions'])
  assert.ok((await gym.pull()).sessions.every(({ startsAt }) => startsAt.startsWith('2027-01-14')))
})
