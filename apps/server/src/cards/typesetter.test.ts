import assert from 'node:assert/strict'
import { test } from 'node:test'
import * as fc from 'fast-check'
import { Typesetter } from './typesetter.ts'

const box = { x: 10, y: 10, width: 112, height: 80, maxSize: 18, minSize: 8, align: 'left' } as const
const typesetter = new Typesetter()
const leftToRight = (name) => typesetter.fit(name, { ...box, width: 1000 }).map(({ text }) => text)
const linesOf = (runs) =>
  [...Map.groupBy(runs, ({ y }) => y).values()].map((line) => line.map(({ text }) => text).join(''))

test('a name is set in one typeface when one has all its letters', () => {
  const familiesOf = (name) => [...new Set(typesetter.fit(name, box).map(({ font }) => font.familyName))]
  assert.match(familiesOf('Zoë Łukasiewicz').join(), /^Zilla Slab[^,]*$/)
  assert.deepEqual(familiesOf('Nguyễn Văn An'), ['Noto Sans'])
  assert.match(familiesOf('山田 さくら').join(), /^Noto Sans JP[^,]*$/)
})

test('right-to-left names start on the right, with their numbers and brackets the right way round', () => {
  assert.deepEqual(leftToRight('שרה כהן'), ['כהן', ' ', 'שרה'])
  assert.deepEqual(leftToRight('علي (١٢)'), ['(', '١', '٢', ')', ' ', 'علي'])
  assert.deepEqual(leftToRight('Sara שרה כהן'), ['Sara', ' ', 'כהן', ' ', 'שרה'])
})

test('a character that no font has is left out', () => {
  assert.equal(leftToRight('𓀀 Sam 𓀀\u200d𓀁 Lee\n').join(''), 'Sam Lee')
  assert.deepEqual(leftToRight('𓀀'), [])
})

test('a pile of accents is cut down to what spelling needs, and real stacks stay whole', () => {
  const accents = (count) => '\u0301'.repeat(count)
  for (const name of [
    `x${accents(119)}`,
    `x${`𓀀${accents(3)}`.repeat(20)}`,
    `x${'\u0301\u200d'.repeat(50)}`,
  ]) {
    assert.equal(leftToRight(name).join('').match(/\p{M}/gu).length, 4)
  }
  for (const name of ['น้ำผึ้ง', 'ស្រ្តី', 'श्रीकृष्ण', 'Nguyễn']) assert.equal(leftToRight(name).join(''), name)
})

test('a long name wraps at spaces and hyphens, and shrinks before it breaks a word', () => {
  assert.deepEqual(linesOf(typesetter.fit('Hannah Whitfield-Okonkwo', box)), [
    'Hannah',
    'Whitfield-',
    'Okonkwo',
  ])
  const [run, ...others] = typesetter.fit('Wolfeschlegelsteinhausen', box)
  assert.deepEqual([run.text, others], ['Wolfeschlegelsteinhausen', []])
  assert.ok(run.size < box.maxSize)
})

test('a name too long for the card ends in an ellipsis', () => {
  assert.match(linesOf(typesetter.fit('W'.repeat(200), box)).at(-1), /^W+…$/)
})

test('any text stays in its box and is never drawn as an empty box', async () => {
  const letters = fc.constantFrom(...'Wi -()1éΩжשعل١ि्कน้ำ王さ김\u0301\u200d\u202e😀')
  const text = fc.string({
    unit: fc.oneof(letters, letters, fc.string({ unit: 'grapheme', maxLength: 1 })),
    maxLength: 200,
    size: 'max',
  })
  const staysInside = (name) => {
    for (const { text, font, x, y, size } of typesetter.fit(name, box)) {
      const { glyphs, advanceWidth } = font.layout(text)
      assert.ok(
        glyphs.every(({ id }) => id !== 0),
        `no glyph for ${text}`,
      )
      assert.ok(
        x + (advanceWidth * size) / font.unitsPerEm <= box.x + box.width + 0.01,
        `${text} is too far right`,
      )
      assert.ok(y > box.y && y <= box.y + box.height)
    }
  }
  await fc.assert(fc.property(text, staysInside), { seed: 5, numRuns: 60 })
})
