import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { test } from 'node:test'
import { ROUTES } from '@gym/server/routes'
import { apiClient, signIn } from '../support/api.ts'
import { testGym } from '../support/gym.ts'
import { testServer } from '../support/server.ts'
import { heldSession } from '../support/sessions.ts'

const OWNER = ['owner']
const TRAINERS = [...OWNER, 'trainer']
const SCANNERS = [...TRAINERS, 'staff']
const IN_GYM = [...SCANNERS, 'member', 'suspended']
const SIGNED_IN = [...IN_GYM, 'stranger']
const ANYONE = [...SIGNED_IN, 'nobody']

// Who gets past each route's access rule. The last three end the caller's access.
const ALLOWED = {
  'GET /health': ANYONE,
  'GET /auth/options': ANYONE,
  'POST /auth/sign-up': ANYONE,
  'POST /auth/sign-in': ANYONE,
  'POST /auth/refresh': ANYONE,
  'POST /auth/forgot-password': ANYONE,
  'POST /auth/reset-password': ANYONE,
  'POST /auth/reset-password/check': ANYONE,
  'POST /auth/provider/start': ANYONE,
  'GET /auth/provider/callback': ANYONE,
  'POST /auth/provider/finish': ANYONE,
  'POST /invites/preview': ANYONE,
  'POST /faults': ANYONE,
  'GET /logos/{logoId}': ANYONE,
  'POST /me/password': SIGNED_IN,
  'POST /me/email': SIGNED_IN,
  'POST /me/delete': SIGNED_IN,
  'GET /me': SIGNED_IN,
  'POST /gyms': SIGNED_IN,
  'POST /invites/accept': SIGNED_IN,
  'GET /sync/pull': IN_GYM,
  'POST /sync/push': SCANNERS,
  'PATCH /gyms/{id}': OWNER,
  'PUT /gyms/{id}/logo': OWNER,
  'DELETE /gyms/{id}/logo': OWNER,
  'POST /gyms/{id}/delete': OWNER,
  'GET /gyms/{id}/invites': OWNER,
  'GET /gyms/{id}/people/{pid}/account': OWNER,
  'DELETE /gyms/{id}/people/{pid}/account': OWNER,
  'POST /gyms/{id}/pass-key': OWNER,
  'GET /gyms/{id}/pass-key': SCANNERS,
  'GET /gyms/{id}/devices': OWNER,
  'DELETE /gyms/{id}/devices/{deviceId}': OWNER,
  'GET /gyms/{id}/dashboard': OWNER,
  'POST /gyms/{id}/people': OWNER,
  'PATCH /gyms/{id}/people/{pid}': OWNER,
  'DELETE /gyms/{id}/people/{pid}': OWNER,
  'POST /gyms/{id}/people/{pid}/reissue': OWNER,
  'POST /gyms/{id}/people/{pid}/pass.png': OWNER,
  'POST /gyms/{id}/import/preview': OWNER,
  'POST /gyms/{id}/import': OWNER,
  'GET /gyms/{id}/export.zip': OWNER,
  'POST /gyms/{id}/bulk/status': OWNER,
  'POST /gyms/{id}/bulk/suspensions': OWNER,
  'POST /gyms/{id}/bulk/extend': OWNER,
  'POST /gyms/{id}/bulk/invites': OWNER,
  'POST /gyms/{id}/bulk/cards': OWNER,
  'POST /gyms/{id}/bulk/invites.csv': OWNER,
  'GET /gyms/{id}/people/{pid}/photo': SCANNERS,
  'PUT /gyms/{id}/people/{pid}/photo': SCANNERS,
  'DELETE /gyms/{id}/people/{pid}/photo': SCANNERS,
  'POST /gyms/{id}/people/{pid}/invite': OWNER,
  'GET /gyms/{id}/people/{pid}/scans': OWNER,
  'POST /gyms/{id}/people/{pid}/shifts': OWNER,
  'POST /gyms/{id}/people/{pid}/punches': OWNER,
  'DELETE /gyms/{id}/punches/{punchId}': OWNER,
  'PATCH /gyms/{id}/shifts/{shiftId}': OWNER,
  'PUT /gyms/{id}/shifts/{shiftId}/check': OWNER,
  'DELETE /gyms/{id}/shifts/{shiftId}/check': OWNER,
  'GET /gyms/{id}/reports/check-ins': OWNER,
  'GET /gyms/{id}/reports/hours': OWNER,
  'GET /gyms/{id}/reports/hours.csv': OWNER,
  'GET /gyms/{id}/reports/conflicts': OWNER,
  'GET /gyms/{id}/reports/scans': OWNER,
  'GET /gyms/{id}/reports/scans.csv': OWNER,
  'GET /gyms/{id}/reports/sessions': OWNER,
  'GET /gyms/{id}/reports/sessions.csv': OWNER,
  'GET /gyms/{id}/reports/audit': OWNER,
  'GET /gyms/{id}/reports/audit.csv': OWNER,
  'GET /gyms/{id}/trends': TRAINERS,
  'POST /gyms/{id}/scans/{scanId}/review': OWNER,
  'GET /gyms/{id}/my-shifts': SCANNERS,
  'POST /gyms/{id}/clock': SCANNERS,
  'POST /gyms/{id}/kiosk': SCANNERS,
  'POST /gyms/{id}/sessions': TRAINERS,
  'PUT /gyms/{id}/sessions/{sid}': TRAINERS,
  'PATCH /gyms/{id}/sessions/{sid}': TRAINERS,
  'DELETE /gyms/{id}/sessions/{sid}': TRAINERS,
  'POST /gyms/{id}/sessions/{sid}/cancel': TRAINERS,
  'GET /gyms/{id}/sessions/{sid}/regulars': TRAINERS,
  'POST /gyms/{id}/leave': IN_GYM,
  'POST /auth/sign-out': SIGNED_IN,
  'POST /auth/sign-out-everywhere': SIGNED_IN,
}

test('every route lets in the roles it should, and no others', async (t) => {
  const server = await testServer(t)
  const gym = await testGym(server)
  const callers = {
    owner: gym.owner,
    trainer: await gym.join('Tara', 'trainer'),
    staff: await gym.join('Sam', 'staff'),
    member: await gym.join('Mia'),
    suspended: await gym.join('Sue', 'owner', { status: 'suspended' }),
    stranger: (await testGym(server)).owner,
    nobody: apiClient(server.url),
  }
  const { paths } = await callers.nobody.get('/openapi.json')
  const routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  )
  assert.deepEqual(routes.sort(), Object.keys(ALLOWED).sort())

  for (const [route, expected] of Object.entries(ALLOWED)) {
    const [method, template] = route.split(' ')
    const path = `${template.replace('{id}', gym.id).replace(/{\w+}/, randomUUID())}?gymId=${gym.id}`
    const admitted = []
    if (template === '/auth/sign-out-everywhere') {
      for (const { tokens, email, password } of Object.values(callers).filter(({ email }) => email)) {
        Object.assign(tokens, await callers.nobody.post('/auth/sign-in', { email, password }))
      }
    }
    for (const [who, caller] of Object.entries(callers)) {
      // A kiosk stays one, so that route is tried from another device.
      const by = route.endsWith('/kiosk') && caller.email ? await signIn(server.url, caller) : caller
      const { status } = await by.request(method, path, method === 'GET' ? undefined : { gymId: gym.id })
      assert.ok(status < 500, `${route} failed for ${who}`)
      if (status !== 401 && status !== 403) admitted.push(who)
    }
    assert.deepEqual(admitted, expected, route)
  }
})

test("a member pulls their own record and scans, and no key, note or other person's id", async (t) => {
  const gym = await testGym(await testServer(t))
  const [mia, ben] = [await gym.join('Mia', 'member', { note: 'Owes money' }), await gym.add('Ben')]
  await gym.push([gym.scan(mia), gym.scan(ben)])
  const page = await gym.pull(mia)
  assert.deepEqual(
    [page.people.map(({ code }) => code), page.scans.length, page.keys],
    [[mia.code], 1, undefined],
  )
  for (const secret of [ben.id, gym.owner.id, 'Owes']) assert.ok(!JSON.stringify(page).includes(secret))
})

test("no route of an owner's gym reaches another gym's person, session or scan", async (t) => {
  const server = await testServer(t)
  const [gym, other] = [await testGym(server), await testGym(server)]
  const sue = await other.add('Sue', { status: 'suspended' })
  const scan = other.scan(sue)
  await other.push([scan])
  const theirs = { pid: sue.id, sid: (await heldSession(other, '2027-01-07')).id, scanId: scan.id }
  const session = {
    title: 'Yoga',
    type: 'group',
    day: '2027-01-07',
    start: '09:00',
    end: '10:00',
    capacity: 1,
  }
  const shift = { clockIn: '2027-01-05T09:00:00Z', clockOut: '2027-01-05T10:00:00Z', reason: 'Forgot' }
  const given = { ...session, ...shift, at: shift.clockIn, status: 'active', review: 'approved' }

  for (const { method, path, upload, body } of ROUTES.map(({ endpoint }) => endpoint)) {
    const address = path.replace(/:(pid|sid|scanId)/, (_, name) => theirs[name])
    if (address === path || upload) continue
    const answer = await gym.owner.request(
      method,
      address.replace(':id', gym.id),
      body && Object.fromEntries(Object.entries(given).filter(([name]) => name in body.shape)),
    )
    assert.equal(answer.status, 404, `${method} ${path}`)
  }
  for (const [path, fields] of [
    ['people', { name: 'Kid', role: 'member', guardianId: sue.id }],
    ['sessions', { ...session, type: 'personal', invitedIds: [sue.id] }],
  ]) {
    assert.equal((await gym.owner.request('POST', `${gym.path}/${path}`, fields)).status, 400)
  }
})

test('when staff are suspended the key is replaced, and their queue is held as conflicts', async (t) => {
  const gym = await testGym(await testServer(t))
  const [sam, mia] = [await gym.join('Sam', 'staff'), await gym.join('Mia')]
  await gym.change(sam, { status: 'suspended' })
  assert.deepEqual(
    (await gym.owner.get(`${gym.path}/pass-key`)).keys.map(({ version }) => version),
    [2, 1],
  )
  assert.notEqual((await gym.pull(mia)).people[0].code, mia.code)
  assert.equal((await gym.push([gym.scan(mia)], sam))[0].outcome, 'conflict')
})

test("a member's printed pass outlasts a change of key", async (t) => {
  const gym = await testGym(await testServer(t))
  const [sam, mia] = [await gym.join('Sam', 'staff'), await gym.join('Mia')]
  const pdf = await gym.owner.post(`${gym.path}/bulk/cards`, { personIds: [mia.id] })
  assert.equal(`${pdf.subarray(0, 5)}`, '%PDF-')
  await gym.change(sam, { status: 'suspended' })
  assert.equal((await gym.pull(mia)).people[0].code, mia.code)
})

test('a refresh may be repeated until its successor is used; after that it ends the sign-in', async (t) => {
  const server = await testServer(t)
  const { owner } = await testGym(server)
  const refresh = ({ refreshToken }) =>
    apiClient(server.url).request('POST', '/auth/refresh', { refreshToken })
  const second = (await refresh(owner.tokens)).body
  assert.equal((await refresh(owner.tokens)).body.refreshToken, second.refreshToken)
  const third = (await refresh(second)).body
  assert.deepEqual([(await refresh(owner.tokens)).status, (await refresh(third)).status], [401, 401])
})
