import { FIELD_LABELS, isOffer, type Answers } from '@gym/domain/import-fields'
import { useState } from 'react'
import { Button } from '../../ui/button'
import { Field } from '../../ui/field'
import { Select } from '../../ui/select'
import { Inline, Stack } from '../../ui/stack'
import { Text } from '../../ui/text'
import { answerForAll, type Asked } from './answers'
import { Choices, fitSideBySide } from './choices'
import { RowByRowDialog } from './row-by-row-dialog'

const FIRST_SHOWN = 3
const CHARSET_HINT = 'The file does not say which it has. Choose another if letters in the names look wrong.'

interface Props {
  question: Asked
  onAnswer(answers: Answers): void
}

export function QuestionField({ question, onAnswer }: Props) {
  const { key, message, options, answer, cases } = question
  const choice = {
    label: message,
    options,
    value: answer,
    onChange: (value: string | null) => value && onAnswer(answerForAll(question, value)),
  }
  // Sheets and columns may be many and long.
  if (isOffer(question) || key in FIELD_LABELS)
    return <Select {...choice} placeholder="Choose" hint={key === 'charset' ? CHARSET_HINT : undefined} />
  if (!cases && !fitSideBySide(options)) return <Select {...choice} placeholder="Choose" />
  return (
    <Field label={message}>
      <Stack gap="sm">
        {cases?.listed.slice(0, FIRST_SHOWN).map(({ row, message }) => (
          <Text key={row} variant="small" color="muted">
            Row {row} · {message}
          </Text>
        ))}
        <Choices {...choice} />
        {cases && cases.count > 1 && <RowByRow question={question} count={cases.count} onAnswer={onAnswer} />}
      </Stack>
    </Field>
  )
}

function RowByRow({ question, count, onAnswer }: Props & { count: number }) {
  const [open, setOpen] = useState(false)
  const given = new Set(question.cases?.listed.map(({ answer }) => answer))
  const state = given.has(null) ? 'Some rows still need an answer.' : 'Answered row by row.'
  return (
    <Inline wrap gap="sm" justify="space-between">
      <Text variant="small" color="muted">
        {given.size > 1 ? state : `One answer for all ${count.toLocaleString()} rows.`}
      </Text>
      <Button label="Answer row by row" variant="quiet" onPress={() => setOpen(true)} />
      {open && (
        <RowByRowDialog
          question={question}
          onDone={(answers) => {
            setOpen(false)
            onAnswer(answers)
          }}
        />
      )}
    </Inline>
  )
}
