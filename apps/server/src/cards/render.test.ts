import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { buffer } from 'node:stream/consumers'
import { test } from 'node:test'
import { setImmediate } from 'node:timers/promises'
import { PDFiumLibrary } from '@hyzyla/pdfium'
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader'
import { renderCards } from './render-cards.ts'
import { renderPassImage } from './render-pass-image.ts'

const wasm = new URL(import.meta.resolve('zxing-wasm/reader/zxing_reader.wasm'))
prepareZXingModule({ overrides: { wasmBinary: readFileSync(wasm) } })
const pdfium = await PDFiumLibrary.init()

const SCALE = 3
const gym = { name: 'Northside Boxing' }
const uuid = (n) => `0198c2f4-7b1e-7a3d-9c55-${String(n).padStart(12, '0')}`
const cardFor = (name, n = 0) => ({ name, code: `GA1.${uuid(0)}.${uuid(n)}.1.9f86d081884c7d65` })
const members = (count) => Array.from({ length: count }, (_, n) => cardFor(`Member ${n}`, n))
const codesIn = async (image) => (await readBarcodes(image, { formats: ['QRCode'] })).map(({ text }) => text)

async function print(cards, paper = 'a4') {
  const document = await pdfium.loadDocument(await buffer(renderCards({ gym, paper, cards })))
  const pages = []
  for (const page of document.pages()) {
    pages.push({ text: page.getText(), image: await page.render({ scale: SCALE }) })
  }
  document.destroy()
  return pages
}

/** Dark pixels in the first card of an A4 sheet, between its rule and its caption, left of its code. */
function inkInName({ data, width }) {
  let ink = 0
  for (let y = 80 * SCALE; y < 165 * SCALE; y++) {
    for (let x = 65 * SCALE; x < 182 * SCALE; x++) if (data[(y * width + x) * 4] < 128) ink++
  }
  return ink
}

for (const { paper, widthInPoints, perPage } of [
  { paper: 'a4', widthInPoints: 595, perPage: [10, 3] },
  { paper: 'letter', widthInPoints: 612, perPage: [8, 5] },
]) {
  test(`every card printed on ${paper} scans as its holder's code`, async () => {
    const cards = members(13)
    const pages = await print(cards, paper)
    const codes = await Promise.all(pages.map(({ image }) => codesIn(image)))
    assert.deepEqual(
      codes.map((page) => page.length),
      perPage,
    )
    assert.deepEqual(
      codes.flat().sort(),
      cards.map(({ code }) => code),
    )
    assert.ok(Math.abs(pages[0].image.width / SCALE - widthInPoints) < 1)
  })
}

test('a name that cannot be drawn leaves its place blank, and the card still scans', async () => {
  const [{ image }] = await print([cardFor('𓀀𓀁')])
  assert.equal(inkInName(image), 0)
  assert.deepEqual(await codesIn(image), [cardFor('').code])
})

for (const name of [
  'Zoë Łuk',
  'Nguyễn',
  'Γιώργος',
  'Кузнецова',
  'محمد',
  'שרה',
  'कमल',
  'สมชาย',
  '陳美麗',
  'さくら',
  '김민준',
]) {
  test(`${name} is printed, and can be found in the PDF`, async () => {
    const [{ text, image }] = await print([cardFor(name)])
    assert.ok(text.includes(name), text)
    assert.ok(inkInName(image) > 500)
  })
}

function countedRun(count) {
  const progress = { drawn: 0 }
  const cards = members(count)
    .values()
    .map((card) => (progress.drawn++, card))
  return { progress, stream: renderCards({ gym, paper: 'a4', cards }) }
}

test('the server gets a turn between the pages of a long print run', async () => {
  const { progress, stream } = countedRun(50)
  stream.resume()
  while (progress.drawn < 50) {
    const before = progress.drawn
    await setImmediate()
    assert.ok(progress.drawn - before <= 10)
  }
})

test('a stalled download stalls the print run', async () => {
  const { progress, stream } = countedRun(900)
  stream.read()
  for (let turn = 0; turn < 100; turn++) await setImmediate()
  assert.ok(progress.drawn > 0 && progress.drawn < 300, `${progress.drawn} cards were drawn`)
  stream.destroy()
})

test('a pass sent as an image scans, whatever the names hold', async () => {
  const card = cardFor('<Zoë> & "محمد"')
  assert.deepEqual(await codesIn(await renderPassImage({ gym: { name: '</svg>' }, ...card })), [card.code])
})
