import assert from 'node:assert/strict'
import { test } from 'node:test'
import { DAY } from '@gym/domain/time'
import { runHousekeeping } from '@gym/server/housekeeping'
import { sql } from 'kysely'
import { apiClient } from '../support/api.ts'
import { testGym } from '../support/gym.ts'
import { testServer } from '../support/server.ts'
import { until } from '../support/until.ts'

/** Two servers that share nothing but their database and key. */
async function twoServers(t) {
  const first = await testServer(t, { env: { GYM_LOG_LEVEL: 'silent' } })
  const second = await testServer(t, { clock: first.clock, env: first.environment })
  const gym = await testGym(first)
  const rows = async (query) => (await sql.raw(query).execute(first.context.db)).rows
  return { first, second, gym, rows }
}

const LISTENERS = `from pg_stat_activity
  where datname = current_database() and application_name = 'gym-attendance changes'`

test('a scan sent to one server is announced to the other, with no poll to prompt it', async (t) => {
  const { second, gym, rows } = await twoServers(t)
  await gym.push([gym.scan(gym.owner)])
  const [{ seq }] = await rows('select seq from gyms')
  await until(async () => (await second.context.changes.waitPast(gym.id, 0, AbortSignal.abort())) === seq)
})

test('a long poll hears of a scan made while nobody was listening, and listening resumes', async (t) => {
  const { second, gym, rows } = await twoServers(t)
  const { changes } = second.context
  const { cursor } = await gym.pull()
  const poll = gym.pull(apiClient(second.url, gym.owner.tokens), { cursor, wait: 25 })
  await until(() => changes.awaitedGyms().length > 0)
  const [{ seq }] = await rows('select seq from gyms')
  // A poll would also find the scan when its time runs out; this wait ends only by being woken.
  const woken = changes.waitPast(gym.id, seq, AbortSignal.timeout(60_000))

  const dropped = await rows(`select pid, pg_terminate_backend(pid, 30000) ${LISTENERS}`)
  assert.equal(dropped.length, 2)
  const scan = gym.scan(gym.owner)
  await gym.push([scan])
  assert.ok((await woken) > seq)
  assert.equal((await poll).scans[0].id, scan.id)
  await until(async () => (await rows(`select pid ${LISTENERS}`)).length === 2)
})

test('a write whose notice was lost with its process still wakes the polls', async (t) => {
  const { second, gym, rows } = await twoServers(t)
  const [{ seq }] = await rows('update gyms set seq = seq + 1 returning seq')
  assert.equal(await second.context.changes.waitPast(gym.id, seq - 1, AbortSignal.timeout(60_000)), seq)
})

test('a connection that is lost in the middle of a transaction fails that work alone', async (t) => {
  const { first, gym, rows } = await twoServers(t)
  const cutShort = first.context.db.transaction().execute(async (db) => {
    const [{ pid }] = (await sql`select pg_backend_pid() as pid`.execute(db)).rows
    await rows(`select pg_terminate_backend(${pid}, 30000)`)
  })
  await assert.rejects(cutShort)
  assert.equal((await gym.push([gym.scan(gym.owner)]))[0].status, 'stored')
})

test("a device's requests count across servers, with no write for an ordinary push", async (t) => {
  const { first, second, gym, rows } = await twoServers(t)
  const before = await rows('select * from "rateLimits"')
  for (let n = 0; n < 20; n++) await gym.push([gym.scan(gym.owner)])
  assert.deepEqual(await rows('select * from "rateLimits"'), before)

  // The minute must not run out on a slow machine.
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() })
  const limits = [first, second].map(({ context }) => context.rateLimits.deviceRequests)
  for (let n = 0; n < 30_000; n++) await limits[n % 2].spend('busy device')
  for (const limit of limits) {
    for (let n = 1; n < 200; n++) await limit.spend('busy device')
    await assert.rejects(limit.spend('busy device'), { status: 429 })
    await assert.rejects(limit.spend('busy device'), { status: 429 })
  }
})

test('staff whose end date has passed cost the gym one new key, however many servers notice', async (t) => {
  const { first, second, gym } = await twoServers(t)
  await gym.join('Sam', 'staff', { membershipEndsOn: '2027-01-06' })
  first.clock.advance(DAY)
  await Promise.all([first, second, first, second].map(({ context }) => runHousekeeping(context)))
  assert.equal((await gym.pull()).gym.codeSecretVersion, 2)
})

test('servers take turns at housekeeping', async (t) => {
  const { first, second, rows } = await twoServers(t)
  const inTurn = ({ context }, work) => context.engine.inTurn(context.db, work)
  const order = []
  let waiting
  await inTurn(first, async () => {
    waiting = inTurn(second, async () => void order.push('second'))
    const blocked = `select 1 from pg_stat_activity where datname = current_database() and wait_event = 'advisory'`
    await until(async () => order.length > 0 || (await rows(blocked)).length > 0)
    order.push('first')
  })
  await waiting
  assert.deepEqual(order, ['first', 'second'])
})
