import assert from 'node:assert/strict'
import { test } from 'node:test'
import * as fc from 'fast-check'
import iconv from 'iconv-lite'
import { Unreadable } from '../file/refusals.ts'
import { readList } from './read-list.ts'

const read = (text, answers) => readList(Buffer.from(text), answers)
const column = async (field, text, answers) =>
  (await read(text, answers)).people.map((person) => person[field])
const open = async (text) => (await read(text)).questions.filter(({ answer }) => answer === null)
const withCells = (heading, cells) =>
  [`Name;${heading}`, ...cells.map((cell, n) => `Ada ${n};${cell}`)].join('\n')

test('separators, line ends, titles, totals and spacing do not change who is read', async () => {
  const rows = [
    ['Members, as of May; all clubs'],
    [],
    ['NAME ', 'e_mail', 'Expiry date (UTC)'],
    ['"Stone, Ada"', 'Ada <ADA@example.com>', '"Mar 25, 2031"'],
    ['', '', ''],
    ['NAME ', 'e_mail', 'Expiry date (UTC)'],
    ['Summer\u00a0Page\u200b', 'n/a', 'never'],
    ['Total members: 2'],
    ['Generated on 5 May 2027'],
  ]
  for (const separator of [',', ';', '\t', '|', ', ']) {
    for (const end of ['\n', '\r\n', '\r']) {
      const { people, faulty, remarks } = await read(rows.map((row) => row.join(separator)).join(end))
      assert.deepEqual(
        people.map(({ row, name, email, membershipEndsOn }) => [row, name, email, membershipEndsOn]),
        [
          [4, 'Stone, Ada', 'ada@example.com', '2031-03-25'],
          [7, 'Summer Page', undefined, null],
        ],
      )
      assert.deepEqual([...faulty, ...remarks], [])
    }
  }
})

test('names survive the character sets that spreadsheets save in', async () => {
  const samples = [
    ['utf8', 'Zoë 李'],
    ['utf16le', 'Zoë 李'],
    ['utf16be', 'Zoë 李'],
    ['cp1252', 'Søren Ågård', 'Sam O’Neill'],
    ['cp1252', 'José Peña'],
    ['cp1252', 'Óscar Núñez'],
    ['cp1251', 'Иван Петров'],
    ['cp932', '山田 太郎', '佐藤 さくら'],
  ]
  for (const [encoding, ...names] of samples) {
    const text = ['Name;Status', ...names.map((name) => `${name};Active`)].join('\r\n')
    for (const addBOM of [true, false])
      assert.deepEqual(await column('name', iconv.encode(text, encoding, { addBOM })), names)
  }
})

test('the character set of a file that is not Unicode is shown, and can be changed', async () => {
  const offered = async (file, answers) =>
    (await read(file, answers)).questions.map(({ key, answer }) => [key, answer])
  for (const [charset, ...names] of [
    ['windows-1250', 'Paweł Dąbrowski', 'Jiří Dvořák'],
    ['windows-1253', 'Ελένη Παπαδοπούλου'],
    ['windows-1254', 'Ayşe Yılmaz'],
    ['gb18030', '王小明', '李华'],
  ]) {
    const file = iconv.encode(['Name;Status', ...names.map((name) => `${name};Active`)].join('\r\n'), charset)
    assert.deepEqual(await column('name', file, { charset }), names)
    assert.deepEqual(await offered(file, { charset }), [['charset', charset]])
  }
  const western = iconv.encode('Name\nAda Stone\nJürgen Müller', 'cp1252')
  assert.deepEqual(await offered(western), [['charset', 'windows-1252']])
  assert.match((await read(western)).questions[0].message, /"Jürgen Müller"/)
  await assert.rejects(read(western, { charset: 'klingon' }), /no choice for charset.*windows-1250/)
  for (const file of ['Name\nAda', 'Name\nZoë', iconv.encode('Name\nZoë', 'utf16le', { addBOM: true })])
    assert.deepEqual(await offered(file), [])
})

test('every character set on offer can be read', async () => {
  const file = iconv.encode('Name\nJosé Peña', 'cp1252')
  for (const { value } of (await read(file)).questions[0].options)
    assert.match((await column('name', file, { charset: value }))[0], /^Jos/, value)
})

test('the only accent of a long list may be in its last row', async () => {
  const text = `Name,Note\n${`Ada Stone,${'x'.repeat(1000)}\n`.repeat(400)}José Peña,`
  for (const encoding of ['utf8', 'cp1252'])
    assert.equal((await column('name', iconv.encode(text, encoding))).at(-1), 'José Peña')
})

test('headings are recognised in other products and languages, and look-alikes are not', async () => {
  const layouts = {
    'Client ID,Client Name,Email Status,Credit Card Expiration,Client Status,Membership Status,Contract End Date':
      'memberId,name,,,stopped,status,membershipEndsOn',
    '#,Emergency Contact Name,firstName,lastName,Member #,Home Phone,Mobile Phone,Tags':
      ',,firstName,lastName,memberId,,phone,',
    'Mitgliedsnr.,Name,Vorname,Kartennummer,Vertragsende,Bemerkung':
      'memberId,lastName,firstName,tag,membershipEndsOn,note',
    'Nombre,Apellidos,Correo electrónico,Estado,Fecha de vencimiento':
      'firstName,lastName,email,status,membershipEndsOn',
    'NOM,PRENOM,Téléphone,Statut,Date d’échéance': 'lastName,firstName,phone,status,membershipEndsOn',
  }
  for (const [headings, fields] of Object.entries(layouts)) {
    const { columns } = await read(`${headings}\n${headings.split(',').map((_, n) => `x${n}`)}`)
    assert.equal(columns.map(({ field }) => field).join(), fields)
  }
  assert.deepEqual(await column('name', 'First name,Name\nAda,Ada Stone'), ['Ada Stone'])
  assert.deepEqual(await column('status', withCells('Standing', ['Active', 'Cancelled'])), [
    'active',
    'expired',
  ])
})

test('a list without known headings is imported once its names are pointed out', async () => {
  const text = 'Ada Stone,ada@example.com,Active\nBen Marsh,ben@example.com,Frozen'
  assert.deepEqual(
    (await open(text)).map(({ key }) => key),
    ['headings', 'name'],
  )
  assert.deepEqual(await column('status', text, { headings: 'person', name: 'A' }), ['active', 'suspended'])
})

test('the usual spellings of a date are one date', async () => {
  const spellings = `2031-03-25|2031/3/25|20310325|25.03.31|25/3/2031 00:00|2031-03-25T23:59:59Z|25-Mar-31|47932|
March 25th, 2031|Tue, 25 Mar 2031 11:59 PM|25. März 2031|mar. 25 mars 2031|25 de marzo de 2031|25 марта 2031 г.|2031年3月25日`
  const cells = spellings.split(/\|\n?/)
  assert.deepEqual(
    await column('membershipEndsOn', withCells('Expiry', cells)),
    cells.map(() => '2031-03-25'),
  )
  const endless = ['', '-', 'N/A', 'Ongoing', '0000-00-00', '0001-01-01', '1899-12-30', '31.12.9999']
  assert.deepEqual(
    await column('membershipEndsOn', withCells('Expiry', endless)),
    endless.map(() => null),
  )
})

test('one date settles the order for its column; none, or two that disagree, is a question', async () => {
  const ends = (cells, answers) => column('membershipEndsOn', withCells('Expiry', cells), answers)
  assert.deepEqual(await ends(['03/04/2031', '25/04/2031']), ['2031-04-03', '2031-04-25'])
  assert.deepEqual(await ends(['03/04/2031', '04/25/2031']), ['2031-03-04', '2031-04-25'])
  assert.deepEqual(await ends(['04/04/2031']), ['2031-04-04'])
  assert.deepEqual(await ends(['03/04/2031'], { dates: 'month-first' }), ['2031-03-04'])
  for (const cells of [
    ['03/04/2031', '2031-04-25'],
    ['25/04/2031', '04/25/2031'],
  ]) {
    assert.match((await open(withCells('Expiry', cells)))[0].message, /"Expiry"/)
    assert.deepEqual(await ends(cells), [])
  }
})

test('a row whose end date cannot be read is skipped, not given a membership without end', async () => {
  const { people, faulty } = await read(
    withCells('Expiry', ['31/02/2031', 'soon', '#REF!', 'March 2031', '#N/A', '?']),
  )
  assert.deepEqual([people, faulty.map(({ row }) => row)], [[], [2, 3, 4, 5, 6, 7]])
})

test('nobody is guessed into being active', async () => {
  const text = withCells('Status', ['✅ ACTIVE', 'Not active', 'On-Hold', 'Past due', 'PAST DUE', '', '1'])
  assert.deepEqual(
    (await open(text)).map(({ key }) => key),
    ['status:pastdue', 'status:', 'status:1'],
  )
  const answers = { 'status:pastdue': 'suspended', 'status:': 'skip', 'status:1': 'active' }
  assert.equal(
    (await column('status', text, answers)).join(),
    'active,expired,suspended,suspended,suspended,active',
  )
  assert.deepEqual(await column('status', withCells('Is active?', ['TRUE', 'no'])), ['active', 'expired'])
  assert.deepEqual(await column('status', withCells('Status;Frozen', ['Active;Y', 'Active;N'])), [
    'suspended',
    'active',
  ])
  assert.deepEqual(await column('status', 'Name,Phone\nAda,1\nCancelled members,\nBen,2'), [
    undefined,
    'expired',
  ])
})

test('a status is not overlooked under an odd heading or in a second column', async () => {
  assert.equal((await open(withCells('State', ['Active', 'Collections'])))[0].key, 'status:collections')
  const two = withCells('Member status;Membership status', [
    'Suspended;Active',
    'Active;Expired',
    'Active;Active',
  ])
  assert.equal((await column('status', two)).join(), 'suspended,expired,active')
  assert.deepEqual(await column('status', withCells('Status;Active', ['Current;No'])), ['expired'])
  assert.deepEqual(await column('status', withCells('Waiver', ['Completed'])), [undefined])
  assert.deepEqual(await column('membershipEndsOn', withCells('Good until', ['2020-01-01'])), ['2020-01-01'])
})

test('tags keep their zeros, and a placeholder or a rounded number joins nobody', async () => {
  const cells = ['0042', '42.0', '="0043"', "'0044", 'N/A', 'n/a', '0', '0', '1.23457E+11', '1.23457E+11']
  const { people, remarks } = await read(withCells('Barcode', cells))
  assert.equal(people.map(({ tag }) => tag).join(), '0042,42,0043,0044,,,,,,')
  assert.deepEqual(
    remarks.map(({ row }) => row),
    [10, 11],
  )
})

test('a word that several people have for a tag is no tag, and digits lose their grouping', async () => {
  const cells = ['needs one', 'Needs one', '#REF!', 'ABCDEF', '13,748,912', '４２']
  assert.equal((await column('tag', withCells('Tag', cells))).join(), ',,,ABCDEF,13748912,42')
})

test('rows with one name and one tag or member id are one person with their best membership; an e-mail is not enough', async () => {
  const { people } = await read(`Name,ID,Tag,Email,Status,Expiry
Ada Stone,1,,family@example.com,cancelled,2035-01-01
Leo Stone,,,family@example.com,active,
Ada Stone,,a7,,active,2031-01-01
Ada Stone,1,A7,,active,2030-01-01
Leo Stone,,,family@example.com,frozen,`)
  assert.deepEqual(
    people.map((person) =>
      ['name', 'memberId', 'email', 'status', 'membershipEndsOn'].map((field) => person[field]),
    ),
    [
      ['Ada Stone', '1', 'family@example.com', 'active', '2031-01-01'],
      ['Leo Stone', undefined, 'family@example.com', 'active', null],
    ],
  )
})

test('a broken row is named, and never shifts or swallows other cells', async () => {
  const { people, faulty } = await read('Name,Tag\nStone, Ada,42\n,43\nBen "Big" Marsh,44')
  assert.deepEqual(
    [people.map(({ name }) => name), faulty.map(({ row }) => row)],
    [['Ben "Big" Marsh'], [2, 3]],
  )
  await assert.rejects(read('Name,Tag\nAda,1\n"Ben,2\nCy,3'), /Row 3 has a quotation mark/)
})

test('any bytes are read or refused, and never crash the reader', async () => {
  const cell = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('active', '1/2/2031', '"', '99999999', ''),
  )
  const table = fc.array(fc.array(cell)).map((rows) => `Name,Status,Expiry,Tag,Email\n${rows.join('\n')}`)
  const readsOrRefuses = (file) =>
    read(file).then(
      () => true,
      (error) => error instanceof Unreadable,
    )
  await fc.assert(fc.asyncProperty(fc.oneof(table, fc.uint8Array()), readsOrRefuses), {
    seed: 1,
    numRuns: 150,
  })
})
