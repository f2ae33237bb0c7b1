import assert from 'node:assert/strict'
import { test } from 'node:test'
import { MINUTE } from '@gym/domain/time'
import { openContext } from '@gym/server/context'
import { readSettings } from '@gym/server/settings'
import { sql } from 'kysely'
import { apiClient } from '../support/api.ts'
import { defer } from '../support/cleanup.ts'
import { testGym } from '../support/gym.ts'
import { serverProcess } from '../support/server-process.ts'
import { freshEnvironment } from '../support/server.ts'
import { addMembers } from '../support/sessions.ts'

const ROUNDS = Number(process.env.KILL_ROUNDS ?? 3)
const BATCH_SIZES = [1, 1, 1, 5, 40, 200]

test(`no acknowledged scan is lost, and none counts twice, in ${ROUNDS} kills under load`, async (t) => {
  const environment = await freshEnvironment(t)
  let server = await serverProcess(t, environment)
  const gym = await testGym(server)
  const people = await addMembers(gym, 50)
  const [acknowledged, start] = [new Set(), Date.now()]
  let made = 0
  // A person's scans are far enough apart that each one counts.
  const nextScan = () =>
    gym.scan(people[++made % 50], { scannedAt: new Date(start - made * MINUTE).toISOString() })

  /** Each keeps a batch until it is acknowledged, as a device does. */
  const desks = BATCH_SIZES.map((size) => ({ size, batch: null }))
  async function send(desk, api) {
    desk.batch ??= Array.from({ length: desk.size }, nextScan)
    for (const { id, status } of await gym.push(desk.batch, api)) {
      assert.equal(status, 'stored')
      acknowledged.add(id)
    }
    desk.batch = null
  }

  for (let round = 0; round < ROUNDS; round++) {
    const api = apiClient(server.url, gym.owner.tokens)
    let [pushesLeft, killed] = [10 + ((round * 7) % 20), false]
    async function work(desk) {
      for (;;) {
        await send(desk, api)
        // The delay moves the kill about, from between two requests to the middle of a commit.
        if (--pushesLeft === 0) setTimeout(() => (killed = Boolean(server.kill())), (round * 13) % 40)
      }
    }
    await Promise.all(
      desks.map((desk) =>
        work(desk).catch((error) => assert.ok(killed && error instanceof TypeError, error)),
      ),
    )
    assert.equal((await server.ended).status, 'SIGKILL')
    server = await serverProcess(t, environment)
  }
  for (const desk of desks) await send(desk, apiClient(server.url, gym.owner.tokens))

  const { db, close } = await openContext(readSettings(environment))
  defer(t, close)
  const stored = new Set((await db.selectFrom('scans').select('id').execute()).map(({ id }) => id))
  assert.deepEqual([...acknowledged.symmetricDifference(stored)], [])
  const { counted } = await db
    .selectFrom('checkInCounts')
    .select(db.fn.sum('count').as('counted'))
    .executeTakeFirst()
  assert.equal(counted, made)
  if (!environment.DATABASE_URL) {
    assert.deepEqual((await sql`pragma integrity_check`.execute(db)).rows, [{ integrity_check: 'ok' }])
  }
  t.diagnostic(`${acknowledged.size} scans acknowledged`)
})
