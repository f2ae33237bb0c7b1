import assert from 'node:assert/strict'
import { test } from 'node:test'
import { changes } from '@gym/domain/api/sync'
import { ROUTES } from '@gym/server/routes'
import * as fc from 'fast-check'
import { testGym } from '../support/gym.ts'
import { oddInput } from '../support/odd-input.ts'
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
  const ids = [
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
  const reports = [`hours?${range}`, `scans.csv?${range}`, `sessions?${range}`, 'conflicts'].map(
    (name) => `reports/${name}`,
  )
  for (const page of ['dashboard', 'trends', ...reports]) {
    assert.ok((await owner.request('GET', `${path}/${page}`)).status < 500, page)
  }
  const { status, body } = await owner.request('GET', `/sync/pull?gymId=${id}`)
  assert.ok(status < 500)
  if (status === 200) changes.parse(body)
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
  return [...failing.slice(0, RUNS / 2), ...passing.values().take(RUNS)]
}

test('odd input gets an answer or a refusal that says why, on every route, and never a server error', async (t) => {
  const server = await testServer(t)
  const { paths, components } = await (await fetch(`${server.url}/openapi.json`)).json()

  for (const { endpoint } of ROUTES.filter(({ endpoint: { query, body } }) => query || body)) {
    const { method, path, response } = endpoint
    await t.test(`${method} ${path}`, async () => {
      const { gym, idFor } = await stockedGym(server)
      const described = paths[path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()]
      const url = path.replace(/:(\w+)/g, (_, name) => idFor(name) ?? gym.id)

      for (const [search, content] of await requestsFor(endpoint, described, {
        idFor,
        components: components.schemas,
      })) {
        const { status, headers, body } = await gym.owner.request(method, `${url}?${search}`, content)
        assert.ok(status < 500, `${status} for ?${search} ${JSON.stringify(content)}`)
        if (!headers.get('content-type')?.includes('json')) continue
        if (status >= 400) assert.match(body.error.message, /\w/)
        else response?.parse(body)
      }
      if (method !== 'GET') await readBack(gym)
    })
  }
})
