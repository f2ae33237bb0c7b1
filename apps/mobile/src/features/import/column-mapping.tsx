import type { Preview } from '@gym/domain/api/imports'
import {
  columnKey,
  FIELD_LABELS,
  FIELDS,
  hasSeveralColumns,
  NO_COLUMN,
  type Answers,
  type Field,
} from '@gym/domain/import-fields'
import { useState } from 'react'
import { Button } from '../../ui/button'
import { Select } from '../../ui/select'

const OPTIONS: { value: Field | null; label: string }[] = [
  { value: null, label: 'Not imported' },
  ...FIELDS.map((value) => ({ value, label: FIELD_LABELS[value] })),
]
/** Exports of other products have dozens. */
const MOST_UNUSED = 4

type Column = Preview['columns'][number]

export function ColumnMapping({
  columns,
  onAnswer,
}: {
  columns: Column[]
  onAnswer(answers: Answers): void
}) {
  const [showAll, setShowAll] = useState(false)
  const unused = columns.filter(({ field }) => !field).length
  const folded = !showAll && unused > MOST_UNUSED
  return (
    <>
      {columns
        .filter(({ field }) => field || !folded)
        .map(({ letter, heading, sample, field }) => (
          <Select
            key={letter}
            label={heading || `Column ${letter}`}
            hint={sample ? `For example: ${sample}` : 'Empty'}
            options={OPTIONS}
            value={field}
            onChange={(chosen) => onAnswer(answersFor(columns, letter, chosen))}
          />
        ))}
      {folded && (
        <Button label={`Show ${unused} columns that are not imported`} onPress={() => setShowAll(true)} />
      )}
    </>
  )
}

/** Reads the column as `chosen`. A field that may have several keeps the columns that it already has. */
function answersFor(columns: Column[], letter: string, chosen: Field | null): Answers {
  const others = (field: Field): string[] =>
    columns.flatMap((one) =>
      hasSeveralColumns(field) && one.field === field && one.letter !== letter ? one.letter : [],
    )
  const former = columns.find((one) => one.letter === letter)?.field
  return {
    [columnKey(letter)]: NO_COLUMN,
    ...(former && { [former]: others(former).join() || NO_COLUMN }),
    ...(chosen && { [chosen]: [...others(chosen), letter].join() }),
  }
}
