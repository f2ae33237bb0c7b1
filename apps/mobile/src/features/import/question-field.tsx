import type { Question } from '@gym/domain/api/imports'
import { isOffer, type Answers } from '@gym/domain/import-fields'
import { Segmented } from '../../ui/segmented'
import { Select } from '../../ui/select'
import { Stack } from '../../ui/stack'
import { Text } from '../../ui/text'

export function QuestionField({
  question,
  onAnswer,
}: {
  question: Question
  onAnswer(answers: Answers): void
}) {
  const { key, message, options, answer } = question
  const choice = {
    label: message,
    options,
    value: answer,
    onChange: (value: string | null) => onAnswer({ [key]: value ?? undefined }),
  }
  // These list things from the file, which may be many and long.
  if (isOffer(question) || key === 'name') return <Select {...choice} placeholder="Choose" />
  return (
    <Stack gap="sm">
      <Text>{message}</Text>
      <Segmented {...choice} />
    </Stack>
  )
}
