import type { Question } from '@gym/domain/api/imports'
import { rowsKey, type Answers } from '@gym/domain/import-fields'

/** Takes the place of what was chosen row by row. */
export const answerForAll = (question: Question, choice: string): Answers => ({
  ...(question.cases && answerByRow(question, new Map())),
  [question.key]: choice,
})

/** Rows that are not named keep the answer for all. */
export function answerByRow(
  { key, options }: Question,
  choices: ReadonlyMap<number, string | null>,
): Answers {
  const rowsWith = (value: string): number[] =>
    [...choices.keys()].filter((row) => choices.get(row) === value)
  return Object.fromEntries(
    options.map(({ value }) => [rowsKey(key, value), rowsWith(value).join() || undefined]),
  )
}

/** An answer shows at once, while the server is still working out what follows from it. */
export function withAnswers(question: Question, answers: Answers): Question {
  const isByRow = question.options.some(({ value }) => answers[rowsKey(question.key, value)])
  return isByRow ? question : { ...question, answer: answers[question.key] ?? question.answer }
}
