import type { Question } from '@gym/domain/api/imports'
import { rowsKey, type Answers } from '@gym/domain/import-fields'

export interface Asked extends Question {
  /** What was chosen for all of its rows, whatever some were given since. */
  forAll?: string
}

/** An answer shows at once, while the server is still working out what follows from it. */
export function withAnswers(question: Question, answers: Answers): Asked {
  const forAll = answers[question.key]
  const isByRow = question.options.some(({ value }) => answers[rowsKey(question.key, value)])
  return { ...question, forAll, answer: isByRow ? question.answer : (forAll ?? question.answer) }
}

/** Takes the place of what was chosen row by row. */
export const answerForAll = (question: Asked, choice: string): Answers => ({
  ...(question.cases && answerByRow(question, new Map())),
  [question.key]: choice,
})

/** Names only the rows that differ from the answer for all, since answers travel in a URL. */
export function answerByRow(
  { key, options, forAll }: Asked,
  choices: ReadonlyMap<number, string | null>,
): Answers {
  const rowsWith = (value: string): number[] =>
    value === forAll ? [] : [...choices.keys()].filter((row) => choices.get(row) === value)
  return Object.fromEntries(
    options.map(({ value }) => [rowsKey(key, value), rowsWith(value).join() || undefined]),
  )
}
