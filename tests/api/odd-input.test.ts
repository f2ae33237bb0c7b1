import assert from 'node:assert/strict'
import { test } from 'node:test'
import { changes } from '@gym/domain/api/sync'
import { createResetLink } from '@gym/server/auth/password-resets'
import { ROUTES } from '@gym/server/routes'
import * as fc from 'fast-check'
import { freePort } from '../../scripts/free-port.ts'
import { testGym } from '../support/gym.ts'
import { testMailServer } from '../support/mail.ts'
import { oddInput } from '../support/odd-input.ts'
import { photoOf, RED } from '../support/pictures.ts'
import { testProvider } from '../support/provider.ts'
import { testServer } from '../support/server.ts'

const RUNS = Number(process.env.ODD_INPUT_RUNS ?? 12)
const YOGA = {
  title: 'Yoga',
  type: 'group',
  day: '2027-01-06',
  start: '09:00',
  end: '10:00',
  capacity: 5,
  weeks: 2,
}
const WORKED = { clockIn: '2027-01-04T08:00:00Z', clockOut: '2027-01-04T12:00:00Z' }

const withoutThrowing = (schema) => (value) => void schema.safeParse(value)

test('no value at all crashes the schema of any query, body or answer', async () => {
  const values = fc.anything({
    withBigInt: true,
    withDate: true,
    withNullPrototype: true,
    withSparseArray: true,
  })
  for (const { endpoint } of ROUTES) {
    for (const schema of [endpoint.query, endpoint.body, endpoint.documentedBody, endpoint.response].filter(
      Boolean,
    )) {
      const fields = Object.keys(schema.shape ?? {}).map((name) => [name, values])
      const input = fc.oneof(values, fc.record(Object.fromEntries(fields), { requiredKeys: [] }))
      await fc.assert(fc.property(input, withoutThrowing(schema)), { seed: 1, numRuns: RUNS })
    }
  }
})

/** A gym with one of everything that a path or a body can name. */
async function stockedGym(server) {
  const gym = await testGym(server)
  const tara = await gym.add('Tara', { role: 'trainer', freezes: [{ from: '2027-01-06', to: '2027-01-06' }] })
  const [session] = (await gym.owner.post(`${gym.path}/sessions`, YOGA)).sessions
  const conflict = gym.scan(tara, { mode: 'shift' })
  await gym.push([conflict, gym.scan(gym.owner)])
  await gym.owner.post(`${gym.path}/people/${tara.id}/shifts`, { ...WORKED, reason: 'Forgot' })
  const { people } = await gym.owner.get(`${gym.path}/reports/hours?from=2027-01-04&to=2027-01-04`)
  const ids = [
    [/^shift/, people[0].shifts[0].id],
    [/^(pid|person|guardian|invited)/, tara.id],
    [/^(sid|session)/, session.id],
    [/^scan/, conflict.id],
    [/^gym/, gym.id],
  ]
  return { gym, idFor: (name) => ids.find(([pattern]) => pattern.test(name))?.[1] }
}

/** Whatever was stored must also be readable, by the routes that a gym cannot do without. */
async function readBack({ owner, path, id }) {
  const range = 'from=2027-01-01&to=2027-01-31'
  const reports = [`hours?${range}`, `scans.csv?${range}&list=check-ins`, `sessions?${range}`, 'conflicts']
  for (const page of ['dashboard', 'trends', ...reports.map((name) => `reports/${name}`)]) {
    await owner.get(`${path}/${page}`)
  }
  changes.parse(await owner.get(`/sync/pull?gymId=${id}`))
}

const LIST = Buffer.from('Name,E-mail\nAda Stone,ada@example.com\n')

const FILES = { 'application/octet-stream': LIST, 'image/jpeg': photoOf(RED) }

async function aResetLink({ server: { context, url, clock }, gym }) {
  const link = await createResetLink(context, gym.owner.email, url, clock.now())
  return { body: { token: link.split('/').at(-1) } }
}

async function anInvitation({ server }) {
  const other = await testGym(server)
  const { token } = await other.owner.post(`${other.path}/people/${(await other.add('Guest')).id}/invite`)
  return { body: { token } }
}

/** What no generator can guess. Laid over an odd request, it lets the rest of that reach the code behind the check. */
const GENUINE = {
  'POST /auth/sign-in': ({ gym: { owner } }) => ({ body: { email: owner.email, password: owner.password } }),
  'POST /auth/refresh': ({ gym }) => ({ body: { refreshToken: gym.owner.tokens.refreshToken } }),
  'POST /me/password': ({ gym }) => ({ body: { password: gym.owner.password } }),
  async 'POST /me/delete'({ gym }) {
    await gym.join('Otto', 'owner')
    return { body: { password: gym.owner.password } }
  },
  'PATCH /gyms/:id/shifts/:shiftId': () => ({ body: WORKED }),
  'PUT /gyms/:id/shifts/:shiftId/check': () => ({ body: WORKED }),
  'POST /auth/reset-password': aResetLink,
  'POST /auth/reset-password/check': aResetLink,
  'POST /me/email': ({ gym }) => ({ body: { email: 'new@example.org', password: gym.owner.password } }),
  'POST /gyms/:id/delete': ({ gym }) => ({ body: { name: gym.name, password: gym.owner.password } }),
  async 'POST /auth/provider/finish'({ gym, provider }) {
    const { url, ticket } = await gym.owner.post('/auth/provider/start', { app: 'phone' })
    const [, answer] = (await provider.visit(url, { subject: 'mia' })).split('?')
    return { body: { ticket, answer, invitation: undefined } }
  },
  'POST /invites/accept': anInvitation,
  'POST /invites/preview': anInvitation,
  async 'POST /gyms/:id/import'({ gym }) {
    const { plan } = await gym.owner.post(`${gym.path}/import/preview`, LIST)
    return { query: { answers: '{}', plan } }
  },
}

/** As many requests that pass the endpoint's schemas as `RUNS`, all different, and some that do not. */
async function requestsFor({ query, body }, { parameters = [], requestBody }, known) {
  const inQuery = parameters.filter((each) => each.in === 'query')
  const querySchema = {
    type: 'object',
    properties: Object.fromEntries(inQuery.map(({ name, schema }) => [name, schema])),
    required: inQuery.filter(({ required }) => required).map(({ name }) => name),
  }
  const bodySchema = requestBody?.content['application/json']?.schema
  const inputs = fc.tuple(
    oddInput(querySchema, known),
    bodySchema ? oddInput(bodySchema, known) : fc.constant(),
  )
  const asText = (value) => (typeof value === 'string' ? value : JSON.stringify(value))

  const [passing, failing] = [new Map(), []]
  for (const [fields, content] of await fc.sample(inputs, { seed: 1, numRuns: 30 * RUNS })) {
    const search = new URLSearchParams(
      Object.entries(fields ?? {})
        .slice(0, 20)
        .map(([name, value]) => [name, asText(value).slice(0, 500)]),
    )
    const parsed = [query?.safeParse(Object.fromEntries(search)), body?.safeParse(content)]
    if (parsed.some((each) => each?.error)) failing.push([search, content])
    else passing.set(JSON.stringify(parsed), [search, content])
  }
  return { failing: failing.slice(0, RUNS / 2), passing: [...passing.values().take(RUNS)] }
}

/** The owner of a new gym, whose `send` checks each answer of the endpoint. */
async function callerOf(server, { method, path, upload, response }) {
  const { gym, idFor } = await stockedGym(server)
  const url = path.replace(/:(\w+)/g, (_, name) => idFor(name) ?? gym.id)
  async function send(query, content) {
    const address = `${url}?${new URLSearchParams(query)}`
    const answer = await gym.owner.request(method, address, upload ? FILES[upload.type] : content)
    const { status, headers, body } = answer
    assert.ok(status < 500, `${status} for ${address} ${JSON.stringify(content)}`)
    if (status >= 400) assert.match(body.error.message, /\w/)
    else if (headers.get('content-type')?.includes('json')) response.parse(body)
    return answer
  }
  return { gym, idFor, send }
}

/** A push is answered 200 even when it takes nothing. */
const wasServed = ({ status, body }) =>
  status < 300 && (body.outcomes?.some((outcome) => outcome.status === 'stored') ?? true)

test('odd input gets an answer or a refusal that says why, on every route, and never a server error', async (t) => {
  const provider = await testProvider(t, { mia: { name: 'Mia Moreno' } })
  const { env } = await testMailServer(t)
  const PORT = String(await freePort())
  const server = await testServer(t, {
    env: { ...env, ...provider.env, GYM_PUBLIC_URL: `http://127.0.0.1:${PORT}`, PORT },
  })
  provider.register(server)
  const { paths, components } = await (await fetch(`${server.url}/openapi.json`)).json()

  for (const { endpoint } of ROUTES.filter(({ endpoint: { query, body } }) => query || body)) {
    const { method, path } = endpoint
    await t.test(`${method} ${path}`, async () => {
      const { gym, idFor, send } = await callerOf(server, endpoint)
      const described = paths[path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()]
      const known = { idFor, components: components.schemas }
      const { failing, passing } = await requestsFor(endpoint, described, known)
      const answers = []
      for (const request of [...failing, ...passing]) answers.push(await send(...request))
      if (method !== 'GET') await readBack(gym)

      const genuineFor = GENUINE[`${method} ${path}`]
      if (genuineFor) {
        // The first caller may have used up their guesses.
        const fresh = await callerOf(server, endpoint)
        const { query, body } = await genuineFor({ server, gym: fresh.gym, provider })
        const [search, content] = passing[0]
        answers.push(await fresh.send({ ...Object.fromEntries(search), ...query }, { ...content, ...body }))
      }
      const refusals = new Set(answers.map(({ body }) => body.error?.message))
      assert.ok(answers.some(wasServed), `Refused every time: ${[...refusals].join(' | ')}`)
    })
  }
})
