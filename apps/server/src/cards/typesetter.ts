import type { Font } from 'fontkit'
import { type Character, FontStack } from './font-stack.ts'
import { type Direction, directionOf, type Run, runsOf } from './text-runs.ts'

export interface TextBox {
  x: number
  y: number
  width: number
  height: number
  maxSize: number
  minSize: number
  align: 'left' | 'centre'
}

/** `y` is the baseline. */
export interface PlacedRun extends Run {
  x: number
  y: number
  size: number
}

type Line = Character[]

const LINE_HEIGHT = 1.25
/** Where the baseline sits in a line, as a share of the font size. */
const BASELINE = 0.95
const SIZE_STEPS = 12

/** Fits text in any script into a box. It keeps the fonts it has opened, so use one for a whole document. */
export class Typesetter {
  readonly #fonts = new FontStack()
  readonly #widths = new Map<Font, Map<string, number>>()

  /** At the largest size at which whole words fit. At the smallest it breaks words, and then cuts the end off. */
  fit(text: string, box: TextBox): PlacedRun[] {
    const characters = this.#fonts.characters(text)
    const direction = directionOf(characters)
    const measure = (line: Line) => this.#widthOf(runsOf(line, direction))
    const rowsAt = (size: number) => Math.floor(box.height / (size * LINE_HEIGHT))
    const words = wordsOf(characters).map((word) => ({
      word,
      width: measure(word),
      inked: measure(trimEnd(word)),
    }))

    for (let step = 0; step <= SIZE_STEPS; step++) {
      const size = box.maxSize - ((box.maxSize - box.minSize) * step) / SIZE_STEPS
      if (words.some(({ inked }) => inked * size > box.width)) continue
      const lines = wrap(words, box.width / size)
      if (lines.length <= rowsAt(size)) return this.#place(lines, direction, size, box)
    }

    const limit = box.width / box.minSize
    const pieces = words.flatMap((whole) =>
      whole.inked <= limit
        ? [whole]
        : whole.word.map((character) => ({
            word: [character],
            width: measure([character]),
            inked: measure([character]),
          })),
    )
    const lines = wrap(pieces, limit)
    if (lines.length > rowsAt(box.minSize)) {
      lines.length = rowsAt(box.minSize)
      const last = lines.at(-1)!
      last.push(...this.#fonts.characters('…'))
      while (last.length > 1 && measure(last) > limit) last.splice(-2, 1)
    }
    return this.#place(lines, direction, box.minSize, box)
  }

  #place(lines: Line[], direction: Direction, size: number, box: TextBox): PlacedRun[] {
    const top = box.y + (box.height - lines.length * size * LINE_HEIGHT) / 2
    return lines.flatMap((line, row) => {
      const runs = runsOf(line, direction)
      const y = top + size * (row * LINE_HEIGHT + BASELINE)
      let x = box.x + (box.align === 'centre' ? (box.width - this.#widthOf(runs) * size) / 2 : 0)
      return runs.map((run) => {
        const placed = { ...run, x, y, size }
        x += this.#widthOf([run]) * size
        return placed
      })
    })
  }

  /** In ems. */
  #widthOf(runs: Run[]): number {
    return runs.reduce((sum, { font, text }) => {
      const widths = this.#widths.get(font) ?? new Map<string, number>()
      const width = widths.get(text) ?? font.layout(text).advanceWidth / font.unitsPerEm
      this.#widths.set(font, widths.set(text, width))
      return sum + width
    }, 0)
  }
}

const trimEnd = (line: Line): Line => (line.at(-1)?.text === ' ' ? line.slice(0, -1) : line)

/** Each word keeps the space or hyphen that ends it. */
function wordsOf(characters: Character[]): Line[] {
  const words: Line[] = [[]]
  for (const character of characters) {
    words.at(-1)!.push(character)
    if (/[ -]/.test(character.text)) words.push([])
  }
  return words.filter((word) => word.length > 0)
}

/** `inked` is a word's width without its trailing space, which may hang over the edge. */
function wrap(words: { word: Line; width: number; inked: number }[], limit: number): Line[] {
  const lines: Line[] = []
  let used = Infinity
  for (const { word, width, inked } of words) {
    if (used + inked > limit) {
      lines.push([])
      used = 0
    }
    lines.at(-1)!.push(...word)
    used += width
  }
  return lines.map(trimEnd)
}
