import assert from 'node:assert/strict'
import { test } from 'node:test'
import { DAY } from '@gym/domain/time'
import { couldHaveTaken } from '@gym/server/backup/losses'
import { migrate } from '@gym/server/db/migrate'
import { connectStore } from '@gym/server/db/open-store'
import { createLog } from '@gym/server/log'
import { readSettings } from '@gym/server/settings'
import { v7 as uuid } from 'uuid'
import { defer } from '../support/cleanup.ts'
import { freshEnvironment } from '../support/server.ts'

test('a restore made before an upgrade stays open for the gyms that went through it', async (t) => {
  const settings = readSettings(await freshEnvironment(t))
  const { db, engine } = await connectStore(settings, createLog(settings))
  defer(t, () => db.destroy())
  const upgrade = (upTo) => db.transaction().execute((transaction) => migrate(transaction, engine, upTo))
  await upgrade('003-attendance')
  const restoredAt = Date.parse('2027-01-06T12:00:00Z')
  const gym = {
    name: '',
    timeZone: 'UTC',
    weekStartsOn: 1,
    keyVersion: 1,
    peopleCount: 0,
    seq: 0,
    epoch: 'a',
  }
  const gyms = [
    { ...gym, id: 'restored', createdAt: restoredAt - 9 * DAY },
    { ...gym, id: 'made since', createdAt: restoredAt + 1 },
  ]
  await db.insertInto('gyms').values(gyms).execute()
  const value = JSON.stringify({ from: restoredAt - DAY, until: restoredAt + 30 * DAY })
  await db.insertInto('serverFacts').values({ name: 'restoreGap', value }).execute()

  await upgrade()
  const [loss, ...others] = await db.selectFrom('losses').selectAll().execute()
  assert.deepEqual([loss.gymId, others], ['restored', []])
  const takesIdOf = (msecs) => couldHaveTaken(loss, uuid({ msecs }), restoredAt + DAY)
  assert.deepEqual(
    [-2 * DAY, -1, 1].map((offset) => takesIdOf(restoredAt + offset)),
    [false, true, false],
  )
})
