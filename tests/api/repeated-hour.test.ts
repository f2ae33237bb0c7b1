import assert from 'node:assert/strict'
import { test } from 'node:test'
import Papa from 'papaparse'
import { testGym } from '../support/gym.ts'
import { testServer } from '../support/server.ts'
import { heldSession } from '../support/sessions.ts'

const BOTH_PASSES = ['2026-10-25T02:30:00+02:00', '2026-10-25T02:30:00+01:00']

test("every report's file says which pass of the repeated autumn hour a time is in", async (t) => {
  const gym = await testGym(await testServer(t))
  const [ada, sue] = [await gym.add('Ada'), await gym.add('Sue', { status: 'suspended' })]
  await gym.push(BOTH_PASSES.map((scannedAt) => gym.scan(ada, { scannedAt })))
  await heldSession(gym, '2026-10-25', [ada], { start: '02:30', end: '04:00' })
  await gym.change(sue, { status: 'active' })

  async function times(file, column, query = 'from=2026-10-25&to=2026-10-25') {
    const text = `${await gym.owner.get(`${gym.path}/reports/${file}${query}`)}`
    const { data } = Papa.parse(text, { header: true, skipEmptyLines: true })
    return data.map((row) => `${row[column]} ${row[`${column} offset`]}`)
  }
  const [first, second] = ['2026-10-25 02:30 UTC+2:00', '2026-10-25 02:30 UTC+1:00']
  assert.deepEqual(await times('scans.csv?list=check-ins&', 'Time'), [first, second])
  assert.deepEqual(await times('scans.csv?list=attendance&', 'Time'), [first])
  assert.deepEqual(await times('sessions.csv?', 'Start'), [first])
  assert.equal(
    (await times('audit.csv?', 'Time', 'from=2027-01-06&to=2027-01-06')).at(-1),
    '2027-01-06 09:00 UTC+1:00',
  )
})
