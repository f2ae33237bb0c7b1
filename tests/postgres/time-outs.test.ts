import assert from 'node:assert/strict'
import { test } from 'node:test'
import { SECOND } from '@gym/domain/time'
import { sql } from 'kysely'
import { testGym } from '../support/gym.ts'
import { testServer } from '../support/server.ts'
import { until } from '../support/until.ts'

const env = { GYM_LOG_LEVEL: 'silent' }

test('a write that freezes holds up only its own gym, and that only until it is cut off', async (t) => {
  const server = await testServer(t, { env })
  const other = await testServer(t, { env: server.environment })
  const [stuck, neighbour] = [await testGym(server), await testGym(server)]
  const backends = async (state) =>
    (
      await sql`select pid from pg_stat_activity where datname = current_database() and ${sql.raw(state)}`.execute(
        other.context.db,
      )
    ).rows.length

  const [locked, thaw] = [Promise.withResolvers(), Promise.withResolvers()]
  const frozen = other.context.db.transaction().execute(async (db) => {
    await db.updateTable('gyms').set({ name: 'Frozen' }).where('id', '=', stuck.id).execute()
    locked.resolve()
    await thaw.promise
  })
  await locked.promise
  const writes = Array.from({ length: 30 }, (_, n) =>
    n % 3 ? stuck.add('Mia') : stuck.push([stuck.scan(stuck.owner)]),
  )
  try {
    await until(async () => (await backends(`wait_event_type = 'Lock'`)) >= 3)
    await neighbour.add('Ben')
    assert.equal((await neighbour.push([neighbour.scan(neighbour.owner)]))[0].status, 'stored')
    assert.equal(await backends(`wait_event_type = 'Lock'`), 3)
    await Promise.all(writes)
  } finally {
    thaw.resolve()
  }
  await assert.rejects(frozen)
  assert.equal((await stuck.pull()).people.length, 21)
})

test('requests have time-outs, from which migrations, backups and imports are freed', async (t) => {
  const { db, engine } = (await testServer(t, { env })).context
  const timeOuts = async (on) =>
    Object.values(
      (
        await sql`select current_setting('lock_timeout') as lock, current_setting('statement_timeout') as statement,
        current_setting('idle_in_transaction_session_timeout') as idle`.execute(on)
      ).rows[0],
    )
  const after = (step) => db.transaction().execute((within) => step(within).then(() => timeOuts(within)))
  assert.deepEqual(await after(engine.lockSchema), ['0', '0', '10min'])
  assert.deepEqual(await after(engine.allowLongWork), ['0', '0', '10min'])
  assert.deepEqual(await engine.readSnapshot(db, timeOuts), ['0', '0', '10min'])
  assert.deepEqual(await timeOuts(db), ['20s', '1min', '15s'])
})

test('the health check fails while the database takes no writes', async (t) => {
  const { url, clock, context } = await testServer(t, { env })
  await sql`alter table "serverFacts" add constraint refuses check (false) not valid`.execute(context.db)
  assert.equal((await fetch(`${url}/health`)).status, 503)
  await sql`alter table "serverFacts" drop constraint refuses`.execute(context.db)
  clock.advance(10 * SECOND)
  assert.equal((await fetch(`${url}/health`)).status, 200)
})
