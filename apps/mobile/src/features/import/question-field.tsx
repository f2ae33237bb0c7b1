import type { Question } from '@gym/domain/api/imports'
import { FIELD_LABELS, isOffer, type Answers } from '@gym/domain/import-fields'
import { Field } from '../../ui/field'
import { Segmented } from '../../ui/segmented'
import { Select } from '../../ui/select'
import { useLayout } from '../../ui/use-layout'

export function QuestionField({
  question,
  onAnswer,
}: {
  question: Question
  onAnswer(answers: Answers): void
}) {
  const { key, message, options, answer } = question
  const { wide } = useLayout()
  const choice = {
    label: message,
    options,
    value: answer,
    onChange: (value: string | null) => onAnswer({ [key]: value ?? undefined }),
  }
  // Sheets and columns may be many and long, and four statuses do not fit across a phone.
  const isLong = isOffer(question) || key in FIELD_LABELS || (options.length > 2 && !wide)
  if (isLong) return <Select {...choice} placeholder="Choose" />
  return (
    <Field label={message}>
      <Segmented {...choice} />
    </Field>
  )
}
