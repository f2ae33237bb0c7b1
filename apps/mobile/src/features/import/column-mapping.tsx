import type { Preview } from '@gym/domain/api/imports'
import { FIELD_LABELS, FIELDS, NO_COLUMN, type Answers, type Field } from '@gym/domain/import-fields'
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
            onChange={(chosen) =>
              onAnswer({ ...(field && { [field]: NO_COLUMN }), ...(chosen && { [chosen]: letter }) })
            }
          />
        ))}
      {folded && (
        <Button label={`Show ${unused} columns that are not imported`} onPress={() => setShowAll(true)} />
      )}
    </>
  )
}
