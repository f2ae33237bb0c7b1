import assert from 'node:assert/strict'
import { createHmac } from 'node:crypto'
import { test } from 'node:test'
import { apiClient } from '../support/api.ts'
import { testGym } from '../support/gym.ts'
import { testServer } from '../support/server.ts'

test("a turnstile's time counts in any usual ISO 8601 form, but not without an offset", async (t) => {
  const gym = await testGym(await testServer(t))
  const mia = await gym.add('Mia')
  const at = (time) => gym.scan(mia, { scannedAt: `2027-01-05${time}` })
  const forms = [
    'T08:00:00Z',
    'T08:00Z',
    'T09:00+01:00',
    'T13:30:00+0530',
    'T03:00-05',
    'T08:00:00.000123+00:00',
  ]
  const outcomes = await gym.push([...forms, 'T08:00:00', 'T08:00:00+2500', ''].map(at))
  assert.deepEqual(
    outcomes.map(({ status }) => status),
    [...forms.map(() => 'stored'), 'rejected', 'rejected', 'rejected'],
  )
  const stored = new Set((await gym.pull()).scans.map(({ scannedAt }) => scannedAt))
  assert.deepEqual([[...stored], await gym.checkIns('2027-01-05')], [['2027-01-05T08:00:00.000Z'], 1])
})

test('an id or an e-mail address in capitals is the same one', async (t) => {
  const server = await testServer(t)
  const gym = await testGym(server)
  const account = { email: gym.owner.email.toUpperCase(), password: gym.owner.password }
  const stranger = apiClient(server.url)
  assert.equal((await stranger.request('POST', '/auth/sign-up', { ...account, name: 'Olga' })).status, 409)
  const turnstile = apiClient(server.url, await stranger.post('/auth/sign-in', account))

  const scan = gym.scan(await gym.add('Mia'))
  const inCapitals = { ...scan, id: scan.id.toUpperCase(), personId: scan.personId.toUpperCase() }
  const { outcomes } = await turnstile.post('/sync/push', {
    gymId: gym.id.toUpperCase(),
    scans: [inCapitals, scan],
  })
  assert.deepEqual(
    outcomes.map(({ id, status }) => `${id} ${status}`),
    [`${inCapitals.id} stored`, `${scan.id} stored`],
  )
  assert.deepEqual([(await gym.pull()).scans.length, await gym.checkIns()], [1, 1])
})

test("a turnstile checks a pass with the key of the person's version, also after a change of key", async (t) => {
  const gym = await testGym(await testServer(t))
  const before = await gym.add('Ada')
  await gym.owner.post(`${gym.path}/pass-key`)
  const after = await gym.add('Ben')
  const { keys } = await gym.owner.get(`${gym.path}/pass-key`)
  assert.deepEqual([before.keyVersion, after.keyVersion], [1, 2])
  for (const { id, code, keyVersion } of [before, after]) {
    const { key } = keys.find(({ version }) => version === keyVersion)
    const signed = `GA1.${gym.id}.${id}.1`
    const mac = createHmac('sha256', Buffer.from(key, 'hex')).update(signed).digest('hex')
    assert.equal(code, `${signed}.${mac.slice(0, 16)}`)
  }
})

test('a scan may give null for whatever it may leave out', async (t) => {
  const gym = await testGym(await testServer(t))
  const absent = { reason: null, method: null, note: null, direction: null, clockJumped: null }
  const [{ status }] = await gym.push([gym.scan(await gym.add('Mia'), absent)])
  assert.deepEqual([status, await gym.checkIns()], ['stored', 1])
})
