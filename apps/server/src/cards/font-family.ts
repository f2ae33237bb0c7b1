import { readFileSync } from 'node:fs'
import { type Font, openSync } from 'fontkit'

const WEIGHT = 600

const codePointsOf = (text: string) => Array.from(text, (character) => character.codePointAt(0)!)

/** Turns CSS's `U+0400-045F,U+2116` into a pattern for text that lies wholly in those ranges. */
const rangePattern = (ranges: string) =>
  new RegExp(`^[${ranges.replaceAll(/(?:U\+)?([\da-f]+),?/gi, '\\u{$1}')}]+$`, 'u')

/**
 * A Fontsource package. It splits a typeface into many small files and lists the characters of each, so one
 * Chinese name opens a few kilobytes. Nothing is read until a character asks for it.
 */
export class FontFamily {
  readonly #package: string
  readonly #opened = new Map<string, Font>()
  readonly #found = new Map<string, Font | undefined>()
  #subsets?: { name: string; pattern: RegExp }[]

  constructor(packageName: string) {
    this.#package = packageName
  }

  /** The font that has a glyph for every part of this character, if the family has one. */
  fontFor(character: string): Font | undefined {
    if (!this.#found.has(character)) this.#found.set(character, this.#find(character))
    return this.#found.get(character)
  }

  #find(character: string): Font | undefined {
    // As in CSS, the last subset wins where ranges overlap. A range may promise more than its file holds.
    const subset = (this.#subsets ??= this.#readSubsets()).findLast(
      ({ name, pattern }) =>
        pattern.test(character) &&
        codePointsOf(character).every((code) => this.#open(name).hasGlyphForCodePoint(code)),
    )
    return subset && this.#open(subset.name)
  }

  #readSubsets() {
    const ranges: Record<string, string> = JSON.parse(readFileSync(this.#url('unicode.json'), 'utf8'))
    return Object.entries(ranges).map(([name, range]) => ({
      name: name.replace(/^\[(.*)]$/, '$1'),
      pattern: rangePattern(range),
    }))
  }

  #open(subset: string): Font {
    const known = this.#opened.get(subset)
    if (known) return known
    const [scope, id] = this.#package.split('/')
    const open = (ending: string) => openSync(this.#url(`files/${id}-${subset}-${ending}`)) as Font
    // Not WOFF2 for a static font: the subset that fontkit embeds from one prints blank.
    const font =
      scope === '@fontsource-variable'
        ? open('wght-normal.woff2').getVariation({ wght: WEIGHT })
        : open(`${WEIGHT}-normal.woff`)
    this.#opened.set(subset, font)
    return font
  }

  #url(file: string): URL {
    return new URL(import.meta.resolve(`${this.#package}/${file}`))
  }
}
