import assert from 'node:assert/strict'
import { test } from 'node:test'
import { apiClient } from '../support/api.ts'
import { defer } from '../support/cleanup.ts'
import { testGym } from '../support/gym.ts'
import { sentryReceiver } from '../support/sentry.ts'
import { serverProcess } from '../support/server-process.ts'
import { freshEnvironment, testServer } from '../support/server.ts'
import { until } from '../support/until.ts'

const FAULT = { type: 'TypeError', frames: [{ file: 'index.js', line: 1, column: 2 }], handled: true }

async function setUp(t) {
  const sentry = await sentryReceiver()
  defer(t, sentry.stop)
  const server = await testServer(t, { env: { ...sentry.env, GYM_LOG_LEVEL: 'silent' } })
  const gym = await testGym(server)
  const [sam, mia] = [await gym.join('Sam Staff', 'staff'), await gym.add('Mia Moreno')]
  async function failingPush() {
    const { schema } = server.context.db
    await schema.alterTable('scans').renameTo('away').execute()
    const { status } = await sam.request('POST', '/sync/push', { gymId: gym.id, scans: [gym.scan(mia)] })
    await schema.alterTable('away').renameTo('scans').execute()
    return status
  }
  return { sentry, server, gym, sam, mia, failingPush }
}

test('a failed request reaches Sentry with its role and mode, and no name, pass or id', async (t) => {
  const { sentry, server, gym, sam, mia, failingPush } = await setUp(t)
  assert.equal((await sam.request('GET', `${gym.path}/devices`)).status, 403)
  assert.equal(await failingPush(), 500)
  const { tags, exception } = await until(() => sentry.events[0])
  assert.deepEqual(tags, { role: 'staff', mode: 'entry', app: 'server', route: '/sync/push' })
  assert.ok(exception.values[0].stacktrace.frames.length > 0)

  server.context.monitor.report(new Error(`${mia.name} has the pass ${mia.code}`))
  await until(() => sentry.events[1])
  assert.equal(sentry.events.length, 2)
  for (const secret of ['Mia', 'Sam Staff', 'GA1', sam.email, gym.id, mia.id, sam.tokens.accessToken]) {
    assert.ok(!sentry.raw.includes(secret), secret)
  }
})

test("the browser's faults are passed on without anything else that it sends, up to a limit", async (t) => {
  const { sentry, server } = await setUp(t)
  const report = (body) => apiClient(server.url).request('POST', '/faults', body)
  assert.equal((await report({ ...FAULT, message: 'Mia', user: { name: 'Mia' } })).status, 400)
  await report({ ...FAULT, role: 'member', code: 'Mia Moreno' })
  assert.deepEqual((await until(() => sentry.events[0])).tags, {
    role: 'member',
    mode: 'none',
    app: 'browser',
  })
  assert.doesNotMatch(sentry.raw, /Mia/)
  for (let count = 1; count < 60; count++) assert.equal((await report(FAULT)).status, 204)
  assert.equal((await report(FAULT)).status, 429)
  await server.stop()
})

test('when Sentry hangs or is down, events are dropped and the gym carries on', async (t) => {
  const { sentry, server, gym, mia, failingPush } = await setUp(t)
  sentry.hangs = true
  assert.equal(await failingPush(), 500)
  await until(() => sentry.events[0])
  sentry.stop()
  assert.equal(await failingPush(), 500)
  await server.context.monitor.flush()
  await gym.push([gym.scan(mia)])
  assert.deepEqual([await gym.checkIns(), sentry.events.length], [1, 1])
})

test('a crash of the server is reported, and still ends the process', async (t) => {
  const sentry = await sentryReceiver()
  defer(t, sentry.stop)
  const crash = encodeURIComponent("process.on('SIGUSR2', () => { throw new RangeError('Mia') })")
  const NODE_OPTIONS = `--import=data:text/javascript,${crash}`
  const server = await serverProcess(t, await freshEnvironment(t, { ...sentry.env, NODE_OPTIONS }))
  assert.equal((await server.kill('SIGUSR2')).status, 1)
  assert.equal((await until(() => sentry.events[0])).level, 'fatal')
})
