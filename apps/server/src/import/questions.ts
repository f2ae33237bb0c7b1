import type { Question } from '@gym/domain/api/imports'
import type { Answers } from '@gym/domain/import-fields'

/** Puts a question on the list and gives its answer, if it has one. With `unlessAnswered` it is only an offer. */
export type Ask = <Value extends string>(
  key: string,
  message: string,
  options: Record<Value, string>,
  unlessAnswered?: NoInfer<Value>,
) => Value | null

export const asker =
  (answers: Answers, questions: Question[]): Ask =>
  (key, message, labels, unlessAnswered) => {
    const options = (Object.entries(labels) as [keyof typeof labels, string][]).map(([value, label]) => ({
      value,
      label,
    }))
    const answer = options.find(({ value }) => value === answers[key])?.value ?? unlessAnswered ?? null
    questions.push({ key, message, options, answer })
    return answer
  }

export const isOpen = ({ answer }: Question): boolean => answer === null
