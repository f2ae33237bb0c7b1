import type { Font } from 'fontkit'
import { FontFamily } from './font-family.ts'

/** What a reader sees as one character, accents included, with the font that draws it. */
export interface Character {
  text: string
  font: Font
}

// prettier-ignore
const NOTO_SCRIPTS = [
  'arabic', 'hebrew', 'thai', 'armenian', 'georgian', 'ethiopic', 'bengali', 'gujarati', 'gurmukhi', 'kannada',
  'malayalam', 'sinhala', 'tamil', 'telugu', 'khmer', 'sc', 'tc', 'jp', 'kr',
]

/** Marks that draw nothing. Not the two joiners, which Persian and Indic spelling need. */
const INVISIBLE = /(?![\u200c\u200d])\p{Default_Ignorable_Code_Point}/gu
const KANA = /[\p{Script=Hiragana}\p{Script=Katakana}]/u

/** As many as real spelling puts on one letter. More would pile up over the neighbouring cards. */
const MOST_MARKS = 4

const graphemes = new Intl.Segmenter('en', { granularity: 'grapheme' })

/** The heading typeface, then fallbacks. Plain Noto Sans has Latin, Greek, Cyrillic and Devanagari. */
export class FontStack {
  readonly #noto = new Map(
    NOTO_SCRIPTS.map((id) => [id, new FontFamily(`@fontsource-variable/noto-sans-${id}`)]),
  )
  readonly #families = [
    new FontFamily('@fontsource/zilla-slab'),
    new FontFamily('@fontsource-variable/noto-sans'),
    ...this.#noto.values(),
  ]

  /** Leaves out what no font can draw, since a name reads better without it than with a box. */
  characters(text: string): Character[] {
    // Chinese and Japanese draw some shared characters differently.
    const families = KANA.test(text) ? [this.#noto.get('jp')!, ...this.#families] : this.#families
    const isDrawable = (character: string) => families.some((family) => family.fontFor(character))

    const plain = text
      .normalize('NFC')
      .replaceAll(/[\s\p{Cc}]/gu, ' ')
      .replaceAll(INVISIBLE, '')
    const drawable = withoutPiles(
      split(plain).flatMap((whole) =>
        isDrawable(whole) ? [whole] : [...whole].filter((part) => /\P{Cf}/u.test(part) && isDrawable(part)),
      ),
    )
    const kept = drawable.filter((character, at) => character !== ' ' || (at > 0 && drawable[at - 1] !== ' '))
    if (kept.at(-1) === ' ') kept.pop()

    // One typeface for the whole name where there is one, so that "Nguyễn" has no odd letter out.
    const forAll = families.find((family) => kept.every((character) => family.fontFor(character)))
    return kept.map((character) => {
      const family = forAll ?? families.find((candidate) => candidate.fontFor(character))
      return { text: character, font: family!.fontFor(character)! }
    })
  }
}

/** Counts across characters, since the marks of a letter that was left out land on the one before it. */
function withoutPiles(characters: string[]): string[] {
  let marks = 0
  function fits(part: string): boolean {
    if (/\p{M}/u.test(part)) marks += 1
    else if (/\P{Cf}/u.test(part)) marks = 0
    return marks <= MOST_MARKS
  }
  return characters.map((character) => [...character].filter(fits).join('')).filter(Boolean)
}

const split = (text: string) => Array.from(graphemes.segment(text), ({ segment }) => segment)
