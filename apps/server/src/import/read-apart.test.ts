import assert from 'node:assert/strict'
import { test } from 'node:test'
import { LIMITS } from '@gym/domain/limits'
import { strToU8, zipSync } from 'fflate'
import { readList } from './list/read-list.ts'
import { readApart } from './read-apart.ts'

const text = (address, value) => `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`
const number = (address, style, value) => `<c r="${address}" s="${style}"><v>${value}</v></c>`
const [GENERAL, DATE, PADDED] = [0, 1, 2]

/** Each sheet is the cells of its rows. */
function workbook(sheets, merged = '') {
  const each = (write) => Object.entries(sheets).map(write)
  const type = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships'
  const relations = each(
    (_, n) => `<Relationship Id="s${n}" Type="${type}/worksheet" Target="worksheets/sheet${n}.xml"/>`,
  )
  const parts = {
    'xl/workbook.xml': `<workbook xmlns:r="${type}"><sheets>${each(([name], n) => `<sheet name="${name}" r:id="s${n}"/>`).join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${relations.join('')}<Relationship Id="x" Type="${type}/styles" Target="styles.xml"/><Relationship Id="y" Type="${type}/sharedStrings" Target="/xl/texts.xml"/></Relationships>`,
    'xl/styles.xml': `<styleSheet><numFmts><numFmt numFmtId="164" formatCode="000000"/></numFmts><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/><xf numFmtId="164"/></cellXfs></styleSheet>`,
    'xl/texts.xml':
      '<x:sst><x:si><x:r><x:t>Zo&#235; </x:t></x:r><x:r><x:t>Müller</x:t></x:r><x:rPh><x:t>ゾエ</x:t></x:rPh></x:si></x:sst>',
    ...Object.fromEntries(
      each(([, rows], n) => [
        `xl/worksheets/sheet${n}.xml`,
        `<worksheet><sheetData>${rows.map((cells) => `<row r="${/\d+/.exec(cells)}">${cells}</row>`).join('')}</sheetData>${merged && `<mergeCells><mergeCell ref="${merged}"/></mergeCells>`}</worksheet>`,
      ]),
    ),
  }
  const files = Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)])
  return Buffer.from(zipSync(Object.fromEntries(files)))
}

test("a workbook's member list is found, with dates and tags as Excel shows them", async () => {
  const file = workbook({
    Cover: [text('A1', 'North Studio')],
    Members: [
      text('B3', 'Name') + text('C3', 'Expiry') + text('D3', 'Tag'),
      '<c r="B4" t="s"><v>0</v></c>' + number('C4', DATE, 47911) + number('D4', PADDED, 42),
      text('B5', 'Ben Marsh') + number('D5', GENERAL, '1.2345678901E10') + text('G5', 'call back'),
      text('B6', 'Cy Young') + '<c r="C6" t="e"><v>#REF!</v></c>',
    ],
    Staff: [text('A1', 'Name'), text('A2', 'Sam Staff')],
  })
  const { people, faulty } = await readApart(file, {})
  assert.deepEqual(
    people.map(({ row, name, membershipEndsOn, tag }) => [row, name, membershipEndsOn, tag]),
    [
      [4, 'Zoë Müller', '2031-03-04', '000042'],
      [5, 'Ben Marsh', null, '12345678901'],
    ],
  )
  assert.match(faulty[0].message, /"#REF!" in column "Expiry"/)
  assert.equal((await readApart(file, { sheet: 'Staff' })).people[0].name, 'Sam Staff')
})

test('the people on a sheet of former members are not active, and that sheet is not the first choice', async () => {
  const listing = (name) => [text('A1', 'Name'), text('A2', name)]
  const file = workbook({ 'Former members': listing('Ada'), Sheet2: listing('Ben') })
  assert.equal((await readList(file)).people[0].name, 'Ben')
  assert.equal((await readList(file, { sheet: 'Former members' })).people[0].status, 'expired')
})

test('an end date in a merged cell is that of each row that it spans', async () => {
  const rows = [text('A1', 'Name') + text('B1', 'Expiry'), text('A2', 'Dana') + number('B2', DATE, 47911)]
  const { people } = await readList(
    workbook({ Members: [...rows, text('A3', 'Leo'), text('A4', 'Cy')] }, 'B2:B3'),
  )
  assert.equal(people.map(({ membershipEndsOn }) => membershipEndsOn).join(), '2031-03-04,2031-03-04,')
})

test('files that are too large or not tables are refused with the reason', async () => {
  const members = { Members: [text('A1', 'Name'), text('A2', 'Ada')] }
  function stating(size) {
    const file = workbook(members)
    file.writeUInt32LE(size, file.lastIndexOf('PK\x01\x02') + 24)
    return file
  }
  const refusals = [
    [stating(10), /damaged/],
    [`Name\n${'Ada\n'.repeat(LIMITS.importRows + 1)}`, /100,000 rows/],
    [`Name${',x'.repeat(LIMITS.importColumns)}\nAda`, /500 columns/],
    [`Name\nAda${','.repeat(20_000)}`, /500 columns/],
    [stating(LIMITS.importUnpackedBytes + 1), /unpacks to more/],
    [workbook({ Wide: [text('XFD1', 'x')] }), /500 columns/],
    [workbook(members).subarray(0, 300), /damaged/],
    [zipSync({ 'word/document.xml': strToU8('<a/>') }), /not an Excel workbook/],
    [Buffer.from('d0cf11e0a1b11ae1', 'hex'), /old \.xls/],
    [Buffer.from('89504e470d0a1a0a0000000d4948445200000001', 'hex'), /not a table/],
    ['<html><table><tr><td>Name', /web page/],
    ['\n \n', /empty/],
    ['Name,Email\n', /only headings/],
  ]
  for (const [file, reason] of refusals) await assert.rejects(readList(Buffer.from(file), {}), reason)
})
