import assert from 'node:assert/strict'
import { once } from 'node:events'
import http from 'node:http'
import { test } from 'node:test'
import { openContext } from '@gym/server/context'
import { readSettings } from '@gym/server/settings'
import { defer } from '../support/cleanup.ts'
import { testGym } from '../support/gym.ts'
import { sendPrivateDetails, showingIn } from '../support/private-details.ts'
import { answerTo } from '../support/raw-request.ts'
import { serverProcess } from '../support/server-process.ts'
import { freshEnvironment } from '../support/server.ts'
import { until } from '../support/until.ts'

/** A request that the server has begun on, as its `100 Continue` shows. */
async function begun(url, method, { tokens }) {
  const headers = { authorization: `Bearer ${tokens.accessToken}`, expect: '100-continue' }
  const request = http.request(url, { method, headers })
  const answer = answerTo(request)
  await once(request, 'continue')
  return { request, answer }
}

test('a server told to stop answers its long polls and finishes the push it has begun', async (t) => {
  const environment = await freshEnvironment(t)
  const server = await serverProcess(t, environment)
  const gym = await testGym(server)
  const { cursor } = await gym.pull()
  const poll = await begun(
    `${server.url}/sync/pull?gymId=${gym.id}&cursor=${cursor}&wait=25`,
    'GET',
    gym.owner,
  )
  poll.request.end()
  const push = await begun(`${server.url}/sync/push`, 'POST', gym.owner)

  const ended = server.kill('SIGTERM')
  assert.equal((await poll.answer).status, 200)
  await until(() =>
    fetch(`${server.url}/health`).then(
      () => false,
      () => true,
    ),
  )
  const scan = gym.scan(gym.owner)
  push.request.end(JSON.stringify({ gymId: gym.id, scans: [scan] }))
  assert.equal(JSON.parse((await push.answer).text).outcomes[0].status, 'stored')
  assert.equal((await ended).status, 0)

  const context = await openContext(readSettings(environment))
  defer(t, context.close)
  assert.deepEqual(await context.db.selectFrom('scans').select('id').execute(), [{ id: scan.id }])
})

test('the log is JSON, and at its fullest holds no personal data, token or address', async (t) => {
  const environment = await freshEnvironment(t, { GYM_LOG_LEVEL: 'debug' })
  const server = await serverProcess(t, environment)
  const gym = await testGym(server)
  const details = await sendPrivateDetails(server, gym)

  const context = await openContext(readSettings(environment))
  await context.db.schema.dropTable('standings').execute().finally(context.close)
  const failed = await gym.owner.request('POST', `${gym.path}/people`, { name: 'Zelda', role: 'member' })
  assert.deepEqual([failed.status, failed.body.error.message], [500, 'The server could not do that.'])

  const { stderr } = await server.kill('SIGTERM')
  const lines = stderr
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line))
  assert.ok(lines.some(({ route, status }) => route === '/gyms/:id/people' && status === 200))
  assert.ok(lines.some(({ status, err }) => status === 500 && err.stack.includes('standings')))
  assert.deepEqual(showingIn(stderr, [...details, gym.name, '127.0.0.1']), [])
})

test('what a library hangs on an error stays out of the log', async (t) => {
  const written = t.mock.method(process.stderr, 'write', () => true)
  const context = await openContext(readSettings(await freshEnvironment(t)))
  defer(t, context.close)
  const cause = Object.assign(new Error('Null in a column'), { code: '23502', detail: 'Row (Zelda)' })
  context.log.error({ err: Object.assign(new Error('Failed', { cause }), { body: 'Zelda' }) })
  const [line] = written.mock.calls.at(-1).arguments
  assert.equal(JSON.parse(line).err.cause.code, '23502')
  assert.ok(!line.includes('Zelda'))
})
