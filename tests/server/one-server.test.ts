import assert from 'node:assert/strict'
import { test } from 'node:test'
import { testGym } from '../support/gym.ts'
import { runCommand, serverProcess } from '../support/server-process.ts'
import { freshEnvironment, testServer } from '../support/server.ts'

test('a SQLite folder has one server at a time, with commands beside it, and is free after a kill', async (t) => {
  const env = await freshEnvironment(t, { DATABASE_URL: undefined })
  const first = await serverProcess(t, env)
  const gym = await testGym(first)
  assert.equal((await runCommand(t, ['backup'], env)).status, 0)
  await assert.rejects(testServer(t, { env }), /Another server is running on .*data\. Stop it/)
  await gym.add('Mia')

  await first.kill()
  const { db } = (await testServer(t, { env })).context
  assert.equal((await db.selectFrom('people').select('id').execute()).length, 2)
})

test('a server that could not start leaves its folder free', async (t) => {
  const PORT = new URL((await testServer(t)).url).port
  const env = await freshEnvironment(t, { DATABASE_URL: undefined })
  await assert.rejects(testServer(t, { env: { ...env, PORT } }), /already in use/)
  assert.equal((await fetch(`${(await testServer(t, { env })).url}/health`)).status, 200)
})
