import assert from 'node:assert/strict'
import { test } from 'node:test'
import { isOpen } from '../questions.ts'
import { readList } from './read-list.ts'

const read = (text, answers?) => readList(Buffer.from(text), answers)
const all = async (field, text, answers?) =>
  (await read(text, answers)).people.map((person) => person[field]).join()
const asked = async (text, answers?) =>
  (await read(text, answers)).questions.filter(isOpen).map(({ key }) => key)

test('a heading is read by its words, in any order and with or without the small ones', async () => {
  const ends = ['Fecha baja', 'Date fin abonnement', 'Fin contrato', 'Data di fine', 'Date: membership end']
  for (const heading of ends)
    assert.equal(await all('membershipEndsOn', `Name,${heading}\nAda,2020-01-31`), '2020-01-31', heading)
  assert.equal(await all('tag', 'Name,Código barras\nAda,0042'), '0042')
  assert.equal(await all('memberId', 'Name,Numéro adhérent\nAda,7'), '7')
  const contacts =
    'Name,E-mail 1 - Type,E-mail 1 - Value,Phone 1 - Value\nAda,Home,a@example.com ::: b@example.com,555 ::: 556'
  assert.deepEqual([await all('email', contacts), await all('phone', contacts)], ['a@example.com', '555'])
})

test('a leaving date is asked about, and ends a membership that would run longer', async () => {
  for (const heading of [
    'Date left',
    'Leaving date',
    'Cancelled on',
    'Cancellation date',
    'Exit',
    'Fecha baja',
    'Kündigung zum',
  ]) {
    const text = `Name,Status,Expiry,${heading}\nAda,Active,2031-01-01,2020-05-06\nBen,Active,2031-01-01,\nCy,Active,2031-01-01,2032-01-01`
    assert.deepEqual(await asked(text), ['column-D'], heading)
    assert.equal(
      await all('membershipEndsOn', text, { 'column-D': 'leavesOn' }),
      '2020-05-06,2031-01-01,2031-01-01',
    )
    assert.equal(
      await all('membershipEndsOn', text, { 'column-D': 'none' }),
      '2031-01-01,2031-01-01,2031-01-01',
    )
  }
})

test('a "no" is asked about where it keeps someone out, and not where it lets them in', async () => {
  const list = (heading) => `Name,${heading}\nAda Stone,No\nBen Marsh,`
  for (const heading of ['Door access', 'Entry allowed'])
    assert.deepEqual(await asked(list(heading)), ['column-B'], heading)
  assert.deepEqual(await asked(list('Off-peak only')), [])
})

test('a day on which someone was dropped, closed or archived is asked about', async () => {
  for (const heading of [
    'Churn date',
    'Dropped',
    'Inactive since',
    'Withdrawal date',
    'Closed on',
    'Deleted at',
  ])
    assert.deepEqual(await asked(`Name,${heading}\nAda Stone,2020-06-30\nBen Marsh,`), ['column-B'], heading)
})

test('visits left, a start to come and other limits are asked about, and can stop those whom they bar', async () => {
  const visits = 'Name,Classes left\nAda,0\nBen,4\nCy,1\nDee,'
  assert.deepEqual(await asked(visits), ['column-B'])
  assert.deepEqual(await asked(visits, { 'column-B': 'stopped' }), ['status-B:0', 'status-B:number'])
  const answers = { 'column-B': 'stopped', 'status-B:0': 'expired', 'status-B:number': 'active' }
  assert.equal(await all('status', visits, answers), 'expired,,,')

  const starts = 'Name,Start date\nAda,2020-01-01\nBen,2999-01-01'
  assert.deepEqual(await asked(starts, { 'column-B': 'stopped' }), ['status-B:date', 'status-B:later'])
  for (const column of [
    'Access level\nAda,Off-peak',
    'Frozen until\nAda,2999-01-01',
    'Days remaining\nAda,12',
  ])
    assert.deepEqual(await asked(`Name,${column}`), ['column-B'], column)
})

test('a column that looks like a tag is asked about, also beside another', async () => {
  for (const heading of ['Door', 'Wristband', 'Gate code', 'Llavero', 'Gym card serial']) {
    const text = `Name,${heading}\nAda,0042\nBen,0043`
    assert.deepEqual(await asked(text), ['column-B'], heading)
    assert.equal(await all('tag', text, { 'column-B': 'tag' }), '0042,0043')
  }
  const two = 'Name,Barcode,RFID\nAda,0042,A1B2C3'
  assert.equal(await all('tag', two, { 'column-C': 'tag' }), 'A1B2C3')
  assert.equal(await all('tag', two, { 'column-C': 'none' }), '0042')
  assert.deepEqual(await asked(two, { tag: 'B' }), [])
})

test('columns that decide nothing at the door are not asked about', async () => {
  const text = `Name,Expiry,Start date,Last visit,Total visits,Balance,Post code,Credit card expiry,Waiver valid until,Tags,Date left,Last scan
Ada,2031-01-01,2020-01-01,2020-02-02,17,20.00,12345,2031-01-01,2031-01-01,VIP,,2020-02-02`
  assert.deepEqual(await asked(text), [])
})

test("a section's heading is read by its words", async () => {
  for (const heading of [
    'Members cancelled in 2026',
    'List of former members',
    'Ehemalige Mitglieder',
    'Socios de baja',
  ])
    assert.equal(await all('status', `Name,Phone\nAda Stone,1\n${heading}\nBen Marsh,2`), ',expired', heading)
})

test('an unknown heading of a section is asked about, and neither becomes a person nor carries a status on', async () => {
  const under = (heading) => `Name,Phone\nAda Stone,1\nFrozen members\nBen Marsh,2\n${heading}\nCy Young,3`
  for (const heading of ['Joined 2031', 'Seniors:', 'Boxing Club', 'Status: Pending']) {
    const [{ key, cases }] = (await read(under(heading))).questions
    assert.deepEqual([key, cases.listed], ['sections', [{ row: 5, message: `"${heading}"`, answer: null }]])
    assert.equal(await all('status', under(heading), { sections: 'active' }), ',suspended,active')
    assert.equal(await all('name', under(heading), { sections: 'skip' }), 'Ada Stone,Ben Marsh')
  }
  assert.equal(
    await all('status', under('Dee Hart'), { sections: 'person' }),
    ',suspended,suspended,suspended',
  )

  for (const heading of ['Waiting List', 'Do not admit', 'Boxers'])
    assert.deepEqual(await asked(`Name,Phone\nAda Stone,1\n${heading}\nBen Marsh,2`), ['sections'], heading)
  assert.deepEqual(await asked('ID,Name\n1,Ada Stone\nBoxers\n2,Ben Marsh'), ['sections'])
  assert.equal(
    await all('status', 'Overdue accounts\nName,Phone\nAda,1', { sections: 'suspended' }),
    'suspended',
  )
  assert.deepEqual(await asked('Iron Works 2031\nName,Phone\nAda Stone,1\nDee Hart\nBen Marsh,2'), [])
})

test('rows with different names are never one person, and their tag goes to the best membership', async () => {
  const { people, remarks } = await read('Name,ID,Tag,Status\nAnna Berg,9,07,Cancelled\nBob Berg,9,07,Active')
  assert.deepEqual(
    people.map(({ name, tag, status }) => [name, tag, status]),
    [
      ['Anna Berg', undefined, 'expired'],
      ['Bob Berg', '07', 'active'],
    ],
  )
  assert.match(remarks[0].message, /"07" is left out. Bob Berg in row 3/)
})

test('a full stop or a hyphen does not make another name', async () => {
  assert.equal(await all('tag', 'Name,Tag\nAnne-Marie J. Berg,07\nAnne Marie J Berg,07'), '07')
})
