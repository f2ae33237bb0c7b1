import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createResetLink } from '@gym/server/auth/password-resets'
import { findUserByEmail } from '@gym/server/auth/users'
import { ROUTES } from '@gym/server/routes'
import { apiClient, PASSWORD, signIn, signUp } from '../support/api.ts'
import { everyRow } from '../support/backups.ts'
import { testGym } from '../support/gym.ts'
import { importer } from '../support/imports.ts'
import { keyedRequest } from '../support/keyed.ts'
import { testMailServer } from '../support/mail.ts'
import { logoOf, photoOf, RED } from '../support/pictures.ts'
import { testProvider } from '../support/provider.ts'
import { testServer } from '../support/server.ts'
import { until } from '../support/until.ts'

const SAFE_WITHOUT_A_KEY = [
  'POST /auth/provider/start',
  'POST /auth/refresh',
  'POST /auth/reset-password/check',
  'POST /faults',
  'POST /gyms/:id/bulk/suspensions',
  'POST /gyms/:id/import/preview',
  'POST /invites/preview',
  'POST /sync/push',
]

const YOGA = { title: 'Yoga', type: 'group', day: '2027-01-07', start: '09:00', end: '10:00', capacity: 5 }
const TIMES = { clockIn: '2027-01-05T09:00:00Z', clockOut: '2027-01-05T10:00:00Z' }
const SHIFT = { ...TIMES, reason: 'Forgot' }
const PUNCH = { at: TIMES.clockIn, reason: 'Forgot' }

const aPerson = async ({ gym }, body, fields) => ({ pid: (await gym.add('Mia', fields)).id, body })
const aSelection = async ({ gym }, body) => {
  const { id } = await gym.add('Mia', { membershipEndsOn: '2027-03-01', email: 'mia@example.com' })
  return { body: { personIds: [id], ...body } }
}
const aSession = async ({ gym }, body) => {
  const { sessions } = await gym.owner.post(`${gym.path}/sessions`, YOGA)
  return { sid: sessions[0].id, body }
}
const aShift = async ({ gym }, body) => {
  const { id } = await gym.add('Sam', { role: 'staff' })
  await gym.owner.post(`${gym.path}/people/${id}/shifts`, SHIFT)
  const { people } = await gym.owner.get(
    `${gym.path}/reports/hours?from=2027-01-05&to=2027-01-05&personId=${id}`,
  )
  return { shiftId: people[0].shifts[0].id, body }
}
const anAccount = async ({ gym }, body) => ({ by: await gym.join('Sam', 'staff'), body })

// For each write, a request that succeeds: its body, query and path parameters, and its caller if not the owner.
const WRITES = {
  'POST /auth/sign-up': () => ({ body: { name: 'Ned', email: 'ned@example.com', password: PASSWORD } }),
  'POST /auth/sign-in': ({ gym }) => ({ body: { email: gym.owner.email, password: PASSWORD } }),
  'POST /auth/sign-out': anAccount,
  'POST /auth/sign-out-everywhere': anAccount,
  'POST /auth/forgot-password': async ({ server }) => {
    const { email } = await signUp(server.url, 'Fay')
    return {
      body: { email },
      settled: async () => (await findUserByEmail(server.context, email)).resetDigest,
    }
  },
  'POST /auth/reset-password': async ({ server }) => {
    const { email } = await signUp(server.url, 'Fay')
    const link = await createResetLink(server.context, email, server.url, server.clock.now())
    return { body: { token: link.split('/').at(-1), newPassword: 'another long one' } }
  },
  'POST /auth/provider/finish': async ({ server, provider }) => {
    const { url, ticket } = await apiClient(server.url).post('/auth/provider/start', { app: 'phone' })
    return { body: { ticket, answer: (await provider.visit(url, { subject: 'pia' })).split('?')[1] } }
  },
  'POST /me/password': (world) => anAccount(world, { password: PASSWORD, newPassword: 'another long one' }),
  'POST /me/email': async ({ gym, letters }) => {
    const by = await gym.join('Sam')
    const settled = () => letters.some(({ to }) => to.includes(by.email))
    return { by, body: { email: 'sam@example.org', password: PASSWORD }, settled }
  },
  'POST /me/delete': (world) => anAccount(world, { password: PASSWORD }),
  'POST /gyms': () => ({ body: { name: 'South Studio', timeZone: 'UTC' } }),
  'POST /invites/accept': async ({ server, gym }) => {
    const { token } = await gym.owner.post(`${gym.path}/people/${(await gym.add('Mia')).id}/invite`)
    return { by: await signUp(server.url, 'Mia'), body: { token } }
  },
  'PATCH /gyms/:id': () => ({ body: { name: 'Northern Studio' } }),
  'POST /gyms/:id/delete': async ({ server }) => {
    const { id, name, owner } = await testGym(server)
    return { id, by: owner, body: { name, password: PASSWORD } }
  },
  'PUT /gyms/:id/logo': async () => ({ body: await logoOf() }),
  'DELETE /gyms/:id/logo': () => ({}),
  'POST /gyms/:id/leave': anAccount,
  'POST /gyms/:id/kiosk': anAccount,
  'POST /gyms/:id/pass-key': () => ({}),
  'DELETE /gyms/:id/devices/:deviceId': async ({ server, gym }) => {
    const tablet = await signIn(server.url, gym.owner)
    await tablet.get(`${gym.path}/pass-key`)
    return { deviceId: tablet.tokens.deviceId }
  },
  'DELETE /gyms/:id/people/:pid/account': async ({ gym }) => ({ pid: (await gym.join('Mia')).id }),
  'POST /gyms/:id/people': () => ({ body: { name: 'Mia', role: 'member' } }),
  'PATCH /gyms/:id/people/:pid': (world) => aPerson(world, { status: 'suspended' }),
  'DELETE /gyms/:id/people/:pid': aPerson,
  'POST /gyms/:id/people/:pid/reissue': (world) => aPerson(world, {}),
  'POST /gyms/:id/people/:pid/invite': aPerson,
  'POST /gyms/:id/people/:pid/pass.png': (world) => aPerson(world, {}),
  'PUT /gyms/:id/people/:pid/photo': (world) => aPerson(world, photoOf(RED)),
  'DELETE /gyms/:id/people/:pid/photo': aPerson,
  'POST /gyms/:id/people/:pid/shifts': (world) => aPerson(world, SHIFT, { role: 'staff' }),
  'PATCH /gyms/:id/shifts/:shiftId': (world) => aShift(world, { removed: true, reason: 'Was off' }),
  'PUT /gyms/:id/shifts/:shiftId/check': (world) => aShift(world, TIMES),
  'DELETE /gyms/:id/shifts/:shiftId/check': aShift,
  'POST /gyms/:id/people/:pid/punches': (world) => aPerson(world, PUNCH, { role: 'staff' }),
  'DELETE /gyms/:id/punches/:punchId': async ({ gym }) => {
    const { punch } = await gym.owner.post(`${gym.path}/people/${gym.owner.id}/punches`, PUNCH)
    return { punchId: punch.id }
  },
  'POST /gyms/:id/clock': (world) => anAccount(world, { direction: 'in' }),
  'POST /gyms/:id/bulk/status': (world) => aSelection(world, { status: 'suspended' }),
  'POST /gyms/:id/bulk/extend': (world) => aSelection(world, { months: 1 }),
  'POST /gyms/:id/bulk/cards': aSelection,
  'POST /gyms/:id/bulk/invites': aSelection,
  'POST /gyms/:id/bulk/invites.csv': aSelection,
  'POST /gyms/:id/import': async ({ server, gym }) => {
    const body = Buffer.from('Name\nIda Imported\n')
    return { body, query: { plan: (await importer(server, gym).preview(body)).plan } }
  },
  'POST /gyms/:id/scans/:scanId/review': async ({ gym }) => {
    const scan = gym.scan(await gym.add('Sue', { status: 'suspended' }))
    await gym.push([scan])
    return { scanId: scan.id, body: { review: 'approved' } }
  },
  'POST /gyms/:id/sessions': () => ({ body: YOGA }),
  'PUT /gyms/:id/sessions/:sid': (world) => aSession(world, { ...YOGA, capacity: 6 }),
  'PATCH /gyms/:id/sessions/:sid': (world) => aSession(world, { capacity: 6 }),
  'DELETE /gyms/:id/sessions/:sid': aSession,
  'POST /gyms/:id/sessions/:sid/cancel': (world) => aSession(world, {}),
}

/** A PDF is stamped with the moment at which it was made. */
const comparable = ({ status, body }) => ({ status, body: `${body}`.startsWith('%PDF-') ? 'a PDF' : body })

test('every write, sent again under its key, gets the same answer and changes nothing', async (t) => {
  const { letters, env } = await testMailServer(t)
  const provider = await testProvider(t, { pia: { name: 'Pia' } })
  const server = await testServer(t, { env: provider.env })
  // Mail needs the server's address, which is known only now.
  await server.stop()
  await server.start({ ...env, GYM_PUBLIC_URL: server.url })
  provider.register(server)
  const gym = await testGym(server)
  const state = async () => ({ ...(await everyRow(server.context)), rateLimits: null, sent: letters.length })

  await t.test('none is left out, here or in /openapi.json', async () => {
    const writes = ROUTES.map(({ endpoint }) => endpoint).filter(({ method }) => method !== 'GET')
    const { paths } = await gym.owner.get('/openapi.json')
    const { true: keyed, false: unkeyed } = Object.groupBy(writes, ({ method, path }) => {
      const { parameters = [] } = paths[path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()]
      return parameters.some(({ name }) => name === 'Idempotency-Key')
    })
    const named = (endpoints) => endpoints.map(({ method, path }) => `${method} ${path}`).sort()
    assert.deepEqual(named(keyed), Object.keys(WRITES).sort())
    assert.deepEqual(named(unkeyed), SAFE_WITHOUT_A_KEY)
  })

  for (const [route, prepare] of Object.entries(WRITES)) {
    await t.test(route, async () => {
      const given = await prepare({ server, gym, provider, letters })
      const { by = gym.owner, body, query, settled = () => true, ...params } = given
      const [method, template] = route.split(' ')
      const path = template.replace(/:(\w+)/g, (_, name) => params[name] ?? gym.id)
      const send = keyedRequest(server, by, method, `${path}?${new URLSearchParams(query)}`, body)

      const first = await send()
      assert.ok(first.status < 300, JSON.stringify(first))
      await until(settled)
      const before = await state()
      assert.deepEqual(comparable(await send()), comparable(first))
      assert.deepEqual(await state(), before)
    })
  }
})
