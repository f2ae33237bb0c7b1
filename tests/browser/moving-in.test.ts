import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { test } from 'node:test'
import { PDFiumLibrary } from '@hyzyla/pdfium'
import { strFromU8, unzipSync } from 'fflate'
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader'
import { testGym } from '../support/gym.ts'
import { importer, pick } from '../support/imports.ts'
import { DESKTOP, openProfile } from './support/profile.ts'
import { serve, signedIn } from './support/site.ts'
import { inspect } from './support/tour.ts'

async function choose({ page, press }, name, text) {
  const chooser = page.waitForEvent('filechooser')
  await press(/Choose file|Other file/)
  await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(text, 'latin1') })
}

async function saved({ page, press }, button) {
  const download = page.waitForEvent('download')
  await press(button)
  return readFileSync(await (await download).path())
}

/** Prints the first sheet, and cuts out the code of its first card as a picture. */
async function firstCard(page, pdf) {
  const wasm = new URL(import.meta.resolve('zxing-wasm/reader/zxing_reader.wasm'))
  prepareZXingModule({ overrides: { wasmBinary: readFileSync(wasm) } })
  const document = await (await PDFiumLibrary.init()).loadDocument(pdf)
  const sheets = document.getPageCount()
  const sheet = await document.getPage(0).render({ scale: 3 })
  const codes = await readBarcodes(sheet, { formats: ['QRCode'] })
  const [{ topLeft, topRight }] = codes
    .map(({ position }) => position)
    .sort((a, b) => a.topLeft.x + a.topLeft.y - b.topLeft.x - b.topLeft.y)
  const size = topRight.x - topLeft.x + 40
  const pixels = Array.from({ length: size }, (_, y) => {
    const start = ((topLeft.y - 20 + y) * sheet.width + topLeft.x - 20) * 4
    return [...sheet.data.subarray(start, start + size * 4)]
  }).flat()
  const picture = await page.evaluate(
    async ({ pixels, size }) => {
      const canvas = new OffscreenCanvas(size, size)
      canvas.getContext('2d').putImageData(new ImageData(new Uint8ClampedArray(pixels), size), 0, 0)
      return [...new Uint8Array(await (await canvas.convertToBlob()).arrayBuffer())]
    },
    { pixels, size },
  )
  return { sheets, perSheet: codes.length, picture }
}

test('a gym signs up, imports 900 members, prints their cards, and one of them scans green', async (t) => {
  const server = await serve(t)
  const owner = await openProfile(t, server, { viewport: DESKTOP })
  await owner.signUp('Olga Owner', 'olga@example.com')
  await owner.press('Create gym')
  await owner.fill('Gym name', 'North Studio')
  await owner.press('Create gym')
  await owner.sees('No check-ins yet.')

  await owner.press(/^Import/)
  const others = Array.from({ length: 899 }, (_, n) => `Ben;Marsh ${n};${1000 + n};Active;25.03.2031`)
  const rows = ['Members;;;;', 'First name;Last name;Barcode;Status;Expiry', ...others]
  await choose(
    owner,
    'members.csv',
    [...rows, 'Adèle;Müller;0042;Active;02.11.2031', 'Total: 900'].join('\r\n'),
  )
  await owner.press('Import 900 people')
  await owner.sees('900 people added')

  await owner.press('Print or invite')
  await owner.press('Select all 901')
  await owner.press('Print cards')
  const { sheets, perSheet, picture } = await firstCard(owner.page, await saved(owner, 'Save PDF'))
  assert.equal(sheets, Math.ceil(901 / perSheet))

  await owner.openTab('Scanner')
  await owner.holdUp(picture)
  await owner.seesVerdict('accepted', 'Adèle Müller')
  await owner.openTab('Dashboard')
  await owner.seesToday(1)
  assert.deepEqual(owner.problems, [])
})

test('on a phone, the owner answers what a file leaves open, corrects a column, and exports the result', async (t) => {
  const server = await serve(t)
  const gym = await testGym(server)
  await gym.add('Ben Marsh', { email: 'ben@example.com' })
  const owner = await signedIn(t, server, gym.owner)
  const { page } = owner
  await owner.openTab('People')
  await owner.press('Import')
  await choose(owner, 'members.pdf', '%PDF-1.7')
  await owner.sees('This file is a PDF, not a table.')

  const file = `Name,Email,Status,Expiry,Extra,Frozen,Blocked
Ada Stone,ada@example.com,Active,03/04/2031,0042,yes,yes
Ben Marsh,ben@example.com,Collections,11/12/2031,0043
Cy Young,,Active,soon,0044`
  await choose(owner, 'members.csv', file)
  await owner.sees('Answer the questions first.')
  assert.deepEqual(await inspect(page, 'phone import questions'), [])
  await owner.press(/Collections/)
  await page.getByRole('radio', { name: 'Suspended' }).click()
  await page
    .getByRole('radiogroup', { name: /"Expiry"/ })
    .getByText('Month first')
    .click()
  await owner.press('Extra')
  await page.getByRole('radio', { name: 'Key tag' }).click()
  await owner.sees(/Row 2 · .* · 0042/)
  for (const flag of ['Frozen', 'Blocked']) {
    await owner.press(flag)
    await page.getByRole('radio', { name: 'Further status', checked: true }).waitFor()
    const previewed = page.waitForResponse(/import\/preview/)
    await page.getByRole('radio', { name: 'Not imported' }).click()
    const [ada] = (await (await previewed).json()).lines.added
    assert.equal(ada.person.status, flag === 'Frozen' ? 'suspended' : 'active')
  }
  await owner.sees(/Row 2 · ends 4 Mar 2031 · ada@example.com · 0042/)
  await page.getByRole('radio', { name: 'Update 1' }).click()
  await owner.sees(/Row 3 · Status: active → suspended/)
  await page.getByRole('radio', { name: 'Skip 1' }).click()
  await owner.sees(/Row 4 · "soon" in column "Expiry" is not a date/)
  assert.deepEqual(await inspect(page, 'phone import preview'), [])
  assert.equal((await gym.pull()).people.length, 2)
  await owner.press('Import 2 people')
  await owner.sees('1 person added, 1 updated')

  await page.goto(`${server.url}/settings`)
  const people = strFromU8(unzipSync(await saved(owner, 'Export all data'))['people.csv'])
  assert.match(people, /"Ben Marsh","ben@example.com",,"member","suspended","2031-11-12","0043"/)
  assert.deepEqual(owner.problems, [])
})

test('on a phone, the owner picks the character set, and says who is who for all rows and for one', async (t) => {
  const server = await serve(t)
  const gym = await testGym(server)
  await gym.add('Pawel Dabrowsky', { tag: '101' })
  await gym.add('Cleo Dunn', { tag: '102' })
  await gym.add('Anna Berg', { tag: '103', note: 'Asthma' })
  const owner = await signedIn(t, server, gym.owner)
  const { page } = owner
  await owner.openTab('People')
  await owner.press('Import')
  const file = 'Name,Tag,Date left\nPawe\xb3 D\xb9browski,101,\nCleo Hill,102,2020-01-31\nBob Ward,103,'
  await choose(owner, 'members.csv', file)
  await owner.press(/"Date left"/)
  await page.getByRole('radio', { name: 'Memberships end on that day' }).click()
  await owner.press(/Character set/)
  await page.getByRole('radio', { name: 'Central European (Windows)' }).click()
  await owner.sees(/Row 2 · Paweł Dąbrowski .* In the gym: Pawel Dabrowsky/)
  assert.deepEqual(await inspect(page, 'phone import who is who'), [])

  const previewed = page.waitForResponse(/import\/preview/)
  await page.getByRole('radio', { name: 'Same: update them' }).click()
  await previewed
  await owner.press('Answer row by row')
  await page.getByRole('radiogroup', { name: 'Row 4' }).getByText('Different').click()
  assert.deepEqual(await inspect(page, 'phone import row by row'), [])
  await owner.press('Done')
  await owner.sees('Answered row by row.')
  const phone = page.viewportSize()
  await page.setViewportSize(DESKTOP)
  assert.deepEqual(await inspect(page, 'desktop import who is who'), [])
  await page.setViewportSize(phone)
  await owner.press('Import 4 people')
  await owner.sees('1 person added, 3 updated')
  assert.deepEqual(pick(await importer(server, gym).people(), 'name', 'tag', 'note', 'membershipEndsOn'), [
    ['Anna Berg', null, 'Asthma', null],
    ['Bob Ward', '103', null, null],
    ['Cleo Hill', '102', null, '2020-01-31'],
    ['Paweł Dąbrowski', '101', null, null],
  ])
  assert.deepEqual(owner.problems, [])
})

test('an import whose reply was lost is not called a failure, and pressing again adds nobody twice', async (t) => {
  const server = await serve(t)
  const gym = await testGym(server)
  const owner = await signedIn(t, server, gym.owner)
  await owner.openTab('People')
  await owner.press('Import')
  await choose(owner, 'members.csv', 'Name\nAda Stone\nBen Marsh')
  const loseReply = (route) => route.fetch().then(() => route.abort())
  await owner.page.context().route(/\/import\?/, loseReply)
  await owner.press('Import 2 people')
  await owner.sees('The import may have gone through.')
  await owner.page.context().unroute(/\/import\?/)
  await owner.press('Import 2 people')
  await owner.sees('2 people added')
  assert.equal((await importer(server, gym).people()).length, 2)
})
