import type { Answers } from '@gym/domain/import-fields'
import { useState } from 'react'
import { View } from 'react-native'
import { Button } from '../../ui/button'
import { Dialog } from '../../ui/dialog'
import { LongList } from '../../ui/long-list'
import { Stack } from '../../ui/stack'
import { Text } from '../../ui/text'
import { space } from '../../ui/theme'
import { answerByRow, type Asked } from './answers'
import { Choices } from './choices'

/** The choices are sent together when it closes, since each preview uploads the file again. */
export function RowByRowDialog({ question, onDone }: { question: Asked; onDone(answers: Answers): void }) {
  const { listed = [], count = 0 } = question.cases ?? {}
  const [choices, setChoices] = useState(() => new Map(listed.map(({ row, answer }) => [row, answer])))
  const done = () => onDone(answerByRow(question, choices))
  return (
    <Dialog
      title="Answer row by row"
      scroll={false}
      onClose={done}
      actions={<Button label="Done" variant="primary" onPress={done} />}
    >
      {count > listed.length && (
        <Text variant="small" color="muted">
          The first {listed.length.toLocaleString()} of {count.toLocaleString()}. The others get the answer
          for all.
        </Text>
      )}
      <View style={{ flex: 1 }}>
        <LongList
          data={listed}
          extraData={choices}
          keyExtractor={({ row }) => String(row)}
          renderItem={({ item: { row, message } }) => (
            <Stack gap="xs" style={{ paddingBottom: space.lg }}>
              <Text variant="small">
                Row {row} · {message}
              </Text>
              <Choices
                label={`Row ${row}`}
                options={question.options}
                value={choices.get(row) ?? null}
                onChange={(value) => setChoices(new Map(choices).set(row, value))}
              />
            </Stack>
          )}
        />
      </View>
    </Dialog>
  )
}
