import assert from 'node:assert/strict'
import { test } from 'node:test'
import { HOUR } from '@gym/domain/time'
import { strFromU8, unzipSync } from 'fflate'
import Papa from 'papaparse'
import { testGym } from '../support/gym.ts'
import { importer } from '../support/imports.ts'
import { testServer } from '../support/server.ts'
import { heldSession } from '../support/sessions.ts'

const exported = async (gym, query = '') => unzipSync(await gym.owner.get(`${gym.path}/export.zip${query}`))
const rowsOf = (file) => Papa.parse(strFromU8(file), { header: true, skipEmptyLines: true }).data

test("an export's people come back unchanged, in their own gym and in a new one", async (t) => {
  const server = await testServer(t)
  const gym = await testGym(server)
  const parent = await gym.add('Zoë  Müller', {
    email: 'family@example.com',
    phone: '+49 30 1234',
    tag: '0042',
  })
  await gym.add('Total', { guardianId: parent.id, email: 'family@example.com', tag: '0', memberId: 'N/A' })
  await gym.add('=SUM(A1)', {
    note: '\'=kept\r\nsecond; line, "quoted", "',
    memberId: '1E+10',
    status: 'suspended',
  })
  await gym.add('李小龍', { role: 'trainer', membershipEndsOn: '2031-03-04', note: '-' })
  await gym.add('42', { freezes: [{ from: '2027-01-01', to: '2027-02-01' }] })
  for (const status of ['expired', 'active'])
    await gym.add('John Smith', { email: 'john@example.com', status })
  await gym.owner.delete(`${gym.path}/people/${(await gym.add('Gone')).id}`)

  for (const query of ['', '?decimal=comma']) {
    const file = (await exported(gym, query))['people.csv']
    const { counts } = await importer(server, gym).preview(file)
    assert.deepEqual(counts, { added: 0, updated: 0, unchanged: 8, skipped: 0, remarks: 0 })
  }

  const file = (await exported(gym))['people.csv']
  assert.ok(rowsOf(file).every((row) => Object.values(row).every((cell) => !/^[=+\-@]/.test(cell))))
  const other = await testGym(server)
  await importer(server, other).run(file, { roles: 'apply', namesakes: 'same' })
  const withoutIds = (rows) => rows.map((row) => Object.values(row).slice(0, -2)).sort()
  const moved = rowsOf((await exported(other))['people.csv'])
  assert.deepEqual(withoutIds(moved), withoutIds(rowsOf(file)))
  const named = (name) => moved.find(({ Name }) => Name === name)
  assert.equal(named('Total')["Guardian's Gym Attendance id"], named('Zoë  Müller')['Gym Attendance id'])
  assert.equal((await importer(server, other).preview(file)).counts.unchanged, 8)
})

test("an export holds the gym's scans, sessions, shifts and changes, and nothing of another gym", async (t) => {
  const server = await testServer(t)
  const [gym, other] = [await testGym(server), await testGym(server, { name: 'Elsewhere' })]
  await other.push([other.scan(await other.add('Elsewhere Member'))])
  const mia = await gym.add('Mia Member')
  const at = (hours) => new Date(server.clock.now() + hours * HOUR).toISOString()
  await gym.push([
    ...Array.from({ length: 300 }, (_, index) => gym.scan(mia, { scannedAt: at(-index) })),
    ...[-3, -1].map((hours) => gym.scan(gym.owner, { mode: 'shift', scannedAt: at(hours) })),
  ])
  const session = await heldSession(gym, '2027-02-01')
  await gym.change(mia, { status: 'suspended' })

  const files = await exported(gym)
  assert.equal(rowsOf(files['gym.csv'])[0]['Time zone'], 'Europe/Berlin')
  assert.equal(new Set(rowsOf(files['scans.csv']).map((scan) => scan['Scan id'])).size, 302)
  assert.equal(rowsOf(files['scans.csv'])[0].Name, 'Mia Member')
  assert.equal(rowsOf(files['sessions.csv'])[0]['Start (UTC)'], session.startsAt)
  assert.equal(rowsOf(files['shifts.csv'])[0]['Hours in range (h:mm)'], '2:00')
  assert.equal(rowsOf(files['changes.csv']).at(-1).Change, 'Status changed')
  for (const file of Object.values(files)) assert.doesNotMatch(strFromU8(file), /Elsewhere/)
})
