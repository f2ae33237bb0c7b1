import assert from 'node:assert/strict'
import { test } from 'node:test'
import { REASON_MESSAGES } from '@gym/domain/messages'
import { HOUR, MINUTE } from '@gym/domain/time'
import Papa from 'papaparse'
import { testGym } from '../support/gym.ts'
import { testServer } from '../support/server.ts'
import { addMembers, heldSession } from '../support/sessions.ts'

const JANUARY = { from: '2027-01-01', to: '2027-01-31' }
const address = (gym, report, query) =>
  `${gym.path}/reports/${report}?${new URLSearchParams({ ...JANUARY, ...query })}`
const rowsOf = async (gym, report, query) => (await gym.owner.get(address(gym, report, query))).rows
const fileOf = async (gym, report, query) => `${await gym.owner.get(address(gym, `${report}.csv`, query))}`
const tableOf = (file) => Papa.parse(file, { header: true, skipEmptyLines: true }).data

test('each list holds its own kind of scan, by day, person and session', async (t) => {
  const server = await testServer(t)
  const gym = await testGym(server)
  const [ada, ben, sue] = [
    await gym.add('Ada'),
    await gym.add('Ben'),
    await gym.add('Sue', { status: 'suspended' }),
  ]
  const at = (time) => ({ scannedAt: `${time}:00+01:00` })
  await gym.push([
    gym.scan(ada, at('2026-12-31T23:59')),
    gym.scan(ben, at('2027-01-01T00:00')),
    gym.scan(ben, at('2027-01-01T00:05')),
    gym.scan(ada, at('2027-01-02T10:00')),
    gym.scan(null, { ...at('2027-01-02T11:00'), result: 'invalid', reason: 'not_a_pass' }),
    gym.scan(sue, { ...at('2027-01-03T10:00'), result: 'inactive', reason: 'suspended' }),
    gym.scan(sue, { ...at('2027-01-03T10:01'), method: 'override', note: 'Pays tomorrow' }),
    gym.scan(sue, at('2027-01-04T10:00')),
  ])
  const session = await heldSession(gym, '2027-01-04', [ada])
  await heldSession(gym, '2027-01-05', [ben])

  const names = async (query) => (await rowsOf(gym, 'scans', query)).map(({ name }) => name)
  assert.deepEqual(await names({ list: 'check-ins' }), ['Sue', 'Ada', 'Ben'])
  assert.deepEqual(await names({ list: 'check-ins', personId: ada.id }), ['Ada'])
  assert.deepEqual(await names({ list: 'attendance' }), ['Ben', 'Ada'])
  assert.deepEqual(await names({ list: 'attendance', sessionId: session.id }), ['Ada'])
  assert.deepEqual(await names({ list: 'refused' }), ['Sue', null])
  assert.deepEqual(await names({ list: 'conflicts' }), ['Sue'])
  const [override] = await rowsOf(gym, 'scans', { list: 'overrides' })
  assert.deepEqual([override.name, override.note, override.scannedBy], ['Sue', 'Pays tomorrow', 'Olga Owner'])
  assert.deepEqual(
    tableOf(await fileOf(gym, 'scans', { list: 'refused' })).map((row) => [row.Time, row.Name, row.Reason]),
    [
      ['2027-01-02 11:00', 'Unknown', 'Not a valid pass'],
      ['2027-01-03 10:00', 'Sue', 'Membership inactive – suspended'],
    ],
  )
})

test("a turnstile's refusals say why, though it gave no reason, and junk is not a deleted person", async (t) => {
  const server = await testServer(t)
  const gym = await testGym(server)
  const mia = await gym.add('Mia', { role: 'staff' })
  for (const [who, fields] of [
    [null, { result: 'invalid' }],
    [null, { result: 'unknown' }],
    [mia, { result: 'inactive' }],
    [mia, { mode: 'shift', method: 'tag' }],
  ]) {
    server.clock.advance(MINUTE)
    await gym.push([gym.scan(who, fields)])
  }
  assert.deepEqual(
    tableOf(await fileOf(gym, 'scans', { list: 'refused' })).map((row) => [row.Name, row.Reason]),
    [
      ['Unknown', REASON_MESSAGES.not_a_pass],
      ['Unknown', REASON_MESSAGES.unknown_person],
      ['Mia', 'inactive'],
      ['Mia', REASON_MESSAGES.pass_required],
    ],
  )
})

test('pages and the file hold every check-in once, even when many share an instant', async (t) => {
  const server = await testServer(t)
  const gym = await testGym(server)
  const members = await addMembers(gym, 7)
  const scans = Array.from({ length: 420 }, (_, index) =>
    gym.scan(members[index % 7], { scannedAt: server.clock.iso(-Math.floor(index / 7) * HOUR) }),
  )
  await gym.push(scans)
  const paged = []
  for (let after = ''; after !== null;) {
    const page = await gym.owner.get(address(gym, 'scans', { list: 'check-ins', after }))
    assert.ok(page.rows.length <= 100)
    paged.push(...page.rows.map(({ id }) => id))
    after = page.next
  }
  assert.deepEqual(paged.sort(), scans.map(({ id }) => id).sort())
  const lines = tableOf(await fileOf(gym, 'scans', { list: 'check-ins' })).map(
    (row) => `${row.Time} ${row.Name}`,
  )
  assert.deepEqual([lines.length, new Set(lines).size], [420, 420])
})

test("a file keeps accents, yields no formula, and suits Excel's language", async (t) => {
  const server = await testServer(t)
  const gym = await testGym(server)
  const names = ['=1+1', '+1', '-1', '@SUM(A1)', '＝1+1', 'Zoë "Z"; Müller, Jr']
  for (const name of names) {
    server.clock.advance(MINUTE)
    await gym.push([gym.scan(await gym.add(name))])
  }
  for (const decimal of ['point', 'comma']) {
    const file = await fileOf(gym, 'scans', { list: 'check-ins', decimal })
    assert.ok(file.startsWith(`\uFEFF"Time"${decimal === 'comma' ? ';' : ','}`))
    assert.deepEqual(
      tableOf(file).map((row) => row.Name),
      [...names.slice(0, -1).map((name) => `'${name}`), names.at(-1)],
    )
  }
  await gym.push(
    [-90, 0].map((minutes) =>
      gym.scan(gym.owner, { mode: 'shift', scannedAt: server.clock.iso(minutes * MINUTE) }),
    ),
  )
  assert.match(await fileOf(gym, 'hours', { decimal: 'comma' }), /"1:30";"1,50"/)
})

test('the sessions report gives each rate, flags one over capacity, and leaves out those to come', async (t) => {
  const gym = await testGym(await testServer(t))
  const members = await addMembers(gym, 3)
  await heldSession(gym, '2027-01-04', members, { capacity: 4 })
  await heldSession(gym, '2027-01-05', members, { capacity: 2 })
  await heldSession(gym, '2027-01-07')
  assert.deepEqual(
    tableOf(await fileOf(gym, 'sessions')).map((row) => [
      row.Start,
      row.Attended,
      row['Rate (%)'],
      row.Flags,
    ]),
    [
      ['2027-01-04 07:00', '3', '75', ''],
      ['2027-01-05 07:00', '3', '150', 'Over capacity'],
    ],
  )
})

test('the audit trail says who changed a status, role, pass or shift, and when', async (t) => {
  const server = await testServer(t)
  const gym = await testGym(server)
  const mia = await gym.add('Mia')
  const shift = {
    clockIn: '2027-01-05T09:00:00+01:00',
    clockOut: '2027-01-05T12:00:00+01:00',
    reason: 'Forgot',
  }
  for (const change of [
    () => gym.change(mia, { role: 'staff' }),
    () => gym.owner.post(`${gym.path}/people/${mia.id}/shifts`, shift),
    () => gym.owner.post(`${gym.path}/people/${mia.id}/reissue`, {}),
    () => gym.change(mia, { status: 'suspended' }),
  ]) {
    server.clock.advance(MINUTE)
    await change()
  }
  assert.deepEqual(
    tableOf(await fileOf(gym, 'audit', { personId: mia.id })).map((row) =>
      [row.Time, row.Change, row.From, row.To, row.By].join('|'),
    ),
    [
      '2027-01-06 09:01|Role set|member|staff|Olga Owner',
      '2027-01-06 09:02|Shift added||2027-01-05 09:00 – 2027-01-05 12:00|Olga Owner',
      '2027-01-06 09:03|Pass reissued|||Olga Owner',
      '2027-01-06 09:04|Status changed|active|suspended|Olga Owner',
    ],
  )
})

test("no report can be turned on another gym's person or session", async (t) => {
  const server = await testServer(t)
  const [gym, other] = [await testGym(server), await testGym(server)]
  const session = await heldSession(other, '2027-01-05', [other.owner])
  const status = async (report, query) => (await gym.owner.request('GET', address(gym, report, query))).status
  for (const report of ['scans', 'sessions', 'audit', 'hours'].flatMap((name) => [name, `${name}.csv`])) {
    const list = report.startsWith('scans') && { list: 'attendance' }
    assert.equal(await status(report, { ...list, personId: other.owner.id }), 404, report)
  }
  assert.equal(await status('scans', { list: 'attendance', sessionId: session.id }), 404)
})

test('no report names a deleted person, even in a reason that somebody typed', async (t) => {
  const gym = await testGym(await testServer(t))
  const zelda = await gym.join('Zelda', 'staff', { note: 'Zelda is moving away' })
  await gym.push([gym.scan(zelda, { method: 'override', note: 'Zelda forgot her pass' })], zelda)
  const shift = { clockIn: '2027-01-05T09:00:00Z', clockOut: '2027-01-05T12:00:00Z', reason: 'Zelda forgot' }
  await gym.owner.post(`${gym.path}/people/${zelda.id}/shifts`, shift)
  async function mentions() {
    const files = [fileOf(gym, 'scans', { list: 'overrides' }), fileOf(gym, 'hours'), fileOf(gym, 'audit')]
    return [...(await Promise.all(files)), JSON.stringify(await gym.pull())].map((text) =>
      text.includes('Zelda'),
    )
  }
  assert.deepEqual(await mentions(), [true, true, true, true])
  await gym.owner.delete(`${gym.path}/people/${zelda.id}`)
  assert.deepEqual(await mentions(), [false, false, false, false])
})
