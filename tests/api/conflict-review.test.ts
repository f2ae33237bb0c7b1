import assert from 'node:assert/strict'
import { test } from 'node:test'
import { MINUTE } from '@gym/domain/time'
import { testGym } from '../support/gym.ts'
import { testServer } from '../support/server.ts'

test('a conflict is listed, and counts only while the owner approves it', async (t) => {
  const server = await testServer(t)
  const gym = await testGym(server)
  const mia = await gym.add('Mia Member')
  await gym.change(mia, { status: 'suspended' })
  server.clock.advance(30 * MINUTE)
  const scan = gym.scan(mia)
  await gym.push([scan])
  const waiting = async () =>
    (await gym.owner.get(`${gym.path}/reports/conflicts`)).rows.map(({ name }) => name)
  const review = (word) => gym.owner.post(`${gym.path}/scans/${scan.id}/review`, { review: word })

  assert.deepEqual([await waiting(), await gym.checkIns()], [['Mia Member'], 0])
  await review('approved')
  await review('approved')
  assert.deepEqual([await waiting(), await gym.checkIns()], [[], 1])
  await review('dismissed')
  assert.deepEqual([await waiting(), await gym.checkIns()], [[], 0])
})
