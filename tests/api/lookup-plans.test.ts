import assert from 'node:assert/strict'
import { test } from 'node:test'
import { isInGym } from '@gym/server/db/in-gym'
import { sql } from 'kysely'
import { testServer } from '../support/server.ts'

test('looking up a few records of a gym never walks all of its records', async (t) => {
  const { db, engine } = (await testServer(t, { env: { DATABASE_URL: undefined } })).context
  const planOf = async (query) =>
    (await sql`explain query plan select * from ${query}`.execute(db)).rows.map(({ detail }) => detail)
  for (const table of ['scans', 'people', 'sessions', 'punches']) {
    const byIds = db
      .selectFrom(table)
      .selectAll()
      .where(engine.among('id', ['a', 'b']))
    const plan = await planOf(byIds.where(isInGym('north')))
    assert.match(plan[0], /^SEARCH .*\(id=\?\)$/)
    assert.deepEqual(plan, await planOf(byIds))
  }
})
