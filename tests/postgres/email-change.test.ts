import assert from 'node:assert/strict'
import { test } from 'node:test'
import { insertUser } from '@gym/server/auth/users'
import { sql } from 'kysely'
import { PASSWORD, signUp } from '../support/api.ts'
import { keyedRequest, refusalOf } from '../support/keyed.ts'
import { testServer } from '../support/server.ts'
import { until } from '../support/until.ts'

const WAITING = sql`select from pg_stat_activity where datname = current_database() and wait_event = 'transactionid'`

test('of two who take an address at once, the second is told that it is taken', async (t) => {
  const server = await testServer(t)
  const { context } = server
  const mia = await signUp(server.url, 'Mia')
  const email = 'wanted@example.com'

  let answer
  await context.db.transaction().execute(async (db) => {
    await insertUser({ ...context, db }, { name: 'Ben', email, passwordHash: 'unused' }, context.now())
    answer = keyedRequest(server, mia, 'POST', '/me/email', { email, password: PASSWORD })()
    await until(async () => (await WAITING.execute(context.db)).rows.length > 0)
  })
  assert.equal(refusalOf(await answer), '409 email_taken')
  assert.equal((await mia.get('/me')).email, mia.email)
})
