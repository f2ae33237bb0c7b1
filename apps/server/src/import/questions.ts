import { LINES_LISTED, type Question } from '@gym/domain/api/imports'
import { BY_ROW, rowsKey, type Answers } from '@gym/domain/import-fields'
import { Unreadable } from './file/refusals.ts'

/** One of the rows that a question is about. */
export interface Case {
  row: number
  /** Worked out only for those that are listed. */
  describe(): string
}

export interface Ask {
  /** Puts a question on the list and gives its answer, if it has one. With `unlessAnswered` it is only an offer. */
  <Value extends string>(
    key: string,
    message: string,
    options: Record<Value, string>,
    unlessAnswered?: NoInfer<Value>,
  ): Value | null
  /** One question about any number of rows, answered for all of them or row by row. Gives each case's answer. */
  each<Value extends string>(
    key: string,
    message: string,
    options: Record<Value, string>,
    cases: readonly Case[],
  ): (Value | null)[]
}

export function asker(answers: Answers, questions: Question[]): Ask {
  function choice<Value extends string>(key: string, labels: Record<Value, string>) {
    const values = Object.keys(labels) as Value[]
    return {
      values,
      options: values.map((value) => ({ value, label: labels[value] })),
      given: values.find((value) => value === answers[key]),
    }
  }

  const ask: Ask = (key, message, labels, unlessAnswered) => {
    const { values, options, given } = choice(key, labels)
    // A question would stay open, but an offer would go ahead with what was not chosen.
    if (unlessAnswered && answers[key] && !given)
      throw new Unreadable(`"${answers[key]}" is no choice for ${key}. Give one of: ${values.join(', ')}.`)
    const answer = given ?? unlessAnswered ?? null
    questions.push({ key, message, options, answer })
    return answer
  }

  ask.each = (key, message, labels, cases) => {
    if (cases.length === 0) return []
    const { values, options, given } = choice(key, labels)
    const byRow = new Map(
      values.flatMap((value) =>
        (answers[rowsKey(key, value)]?.match(/\d+/g) ?? []).map((row) => [Number(row), value] as const),
      ),
    )
    const each = cases.map(({ row }) => byRow.get(row) ?? given ?? null)
    const [first = null] = each
    questions.push({
      key,
      message,
      options,
      answer: each.includes(null) ? null : each.every((answer) => answer === first) ? first : BY_ROW,
      cases: {
        count: cases.length,
        listed: cases
          .slice(0, LINES_LISTED)
          .map(({ row, describe }, index) => ({ row, message: describe(), answer: each[index] ?? null })),
      },
    })
    return each
  }
  return ask
}

export const isOpen = ({ answer }: Question): boolean => answer === null
