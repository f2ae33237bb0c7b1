import bidiFactory from 'bidi-js'
import type { Character } from './font-stack.ts'

/** Text in one font and one direction, still in reading order: fontkit turns right-to-left letters round. */
export type Run = Character

export type Direction = 'ltr' | 'rtl'

// The package's types describe an ES module, but Node loads its CommonJS build.
const bidi = (bidiFactory as unknown as typeof bidiFactory.default)()

const textOf = (characters: Character[]) => characters.map(({ text }) => text).join('')
const isLetter = (text: string) => /^[\p{L}\p{M}]/u.test(text)

export const directionOf = (characters: Character[]): Direction =>
  bidi.getEmbeddingLevels(textOf(characters)).paragraphs[0]?.level === 1 ? 'rtl' : 'ltr'

/**
 * One line's runs, from left to right. Only letters are joined into a run, because fontkit takes a run's
 * direction from its script, which is wrong for digits and brackets.
 */
export function runsOf(line: Character[], direction: Direction): Run[] {
  const whole = textOf(line)
  const embedding = bidi.getEmbeddingLevels(whole, direction)
  const mirrored = bidi.getMirroredCharactersMap(whole, embedding.levels)
  const runAt: Run[] = []

  for (const { text, font } of line) {
    const at = runAt.length
    const last = runAt.at(-1)
    const joins =
      last?.font === font &&
      isLetter(last.text) &&
      isLetter(text) &&
      embedding.levels[at - 1] === embedding.levels[at]
    const run = joins ? last : { text: '', font }
    run.text += mirrored.get(at) ?? text
    runAt.push(...Array<Run>(text.length).fill(run))
  }
  return [...new Set(bidi.getReorderedIndices(whole, embedding).map((at) => runAt[at]!))]
}
