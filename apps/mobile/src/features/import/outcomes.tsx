import { OUTCOMES, type Outcome, type Preview, type PreviewLine } from '@gym/domain/api/imports'
import { useState } from 'react'
import { useFormat } from '../../state/format'
import { Banner } from '../../ui/banner'
import { Button } from '../../ui/button'
import { DataList } from '../../ui/data-list'
import { FilterChips } from '../../ui/filter-chips'
import { Section } from '../../ui/section'
import { Text } from '../../ui/text'
import { ROLE_LABELS } from '../people/labels'
import { StatusChip } from '../people/status-chip'

const LABELS: Record<Outcome, string> = {
  added: 'Add',
  updated: 'Update',
  unchanged: 'Unchanged',
  skipped: 'Skip',
  remarks: 'Remarks',
}
const FIRST_SHOWN = 8
const MORE_SHOWN = 100

export function Outcomes({ preview: { counts, lines, faulty } }: { preview: Preview }) {
  const format = useFormat()
  const [chosen, setChosen] = useState<Outcome>()
  const [shown, setShown] = useState(FIRST_SHOWN)
  const present = OUTCOMES.filter((outcome) => counts[outcome] > 0)
  const outcome = present.find((one) => one === chosen) ?? present[0] ?? 'added'
  const listed = lines[outcome]
  function choose(next: Outcome): void {
    setChosen(next)
    setShown(FIRST_SHOWN)
  }
  const describe = ({ row, message, person }: PreviewLine): string =>
    [
      `Row ${row}`,
      person && person.role !== 'member' && ROLE_LABELS[person.role],
      outcome === 'added' && person?.membershipEndsOn && `ends ${format.day(person.membershipEndsOn)}`,
      message,
    ]
      .filter(Boolean)
      .join(' · ')

  return (
    <Section title="What will happen">
      {faulty > 0 && (
        <Banner
          tone="warn"
          message={`${faulty === 1 ? '1 row' : `${faulty.toLocaleString()} rows`} cannot be imported.`}
          detail="You can correct the file and import it again later."
          action={<Button label="Show" onPress={() => choose('skipped')} />}
        />
      )}
      <FilterChips
        label="Rows"
        options={present.map((value) => ({
          value,
          label: `${LABELS[value]} ${counts[value].toLocaleString()}`,
        }))}
        value={outcome}
        onChange={choose}
      />
      <DataList
        inline
        label={LABELS[outcome]}
        items={listed.slice(0, shown)}
        keyOf={({ row, message }) => `${row} ${message}`}
        row={(line) => ({
          title: line.name || 'No name',
          subtitle: describe(line),
          trailing: line.person && <StatusChip person={{ ...line.person, freezes: [] }} />,
        })}
      />
      {shown < listed.length ? (
        <Button label="Show more" variant="quiet" onPress={() => setShown(shown + MORE_SHOWN)} />
      ) : (
        counts[outcome] > listed.length && (
          <Text variant="small" color="muted">
            And {(counts[outcome] - listed.length).toLocaleString()} more.
          </Text>
        )
      )}
    </Section>
  )
}
