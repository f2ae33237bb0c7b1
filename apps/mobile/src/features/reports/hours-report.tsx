import { getHours, type PersonHours } from '@gym/domain/api/shifts'
import { DELETED_PERSON } from '@gym/domain/messages'
import { formatMinutes } from '@gym/domain/shifts'
import Clock from 'lucide-react-native/icons/clock'
import Flag from 'lucide-react-native/icons/flag'
import { useState, type ReactNode } from 'react'
import { useFormat } from '../../state/format'
import { useGymState } from '../../state/gym'
import { useServerQuery } from '../../state/queries'
import { Chip } from '../../ui/chip'
import { DataList } from '../../ui/data-list'
import { EmptyState } from '../../ui/empty-state'
import { QueryState } from '../../ui/query-state'
import { Segmented } from '../../ui/segmented'
import { Inline } from '../../ui/stack'
import type { Column } from '../../ui/table'
import { describeShift, shiftRemarks, shiftTimes } from '../shifts/describe-shift'
import { uncheckedNote } from '../shifts/unchecked-note'
import { AddShiftButton } from './add-shift-button'
import { FilterBar } from './filter-bar'
import { ShiftDialog, type PersonShift } from './shift-dialog'
import { Total } from './total'
import { useReportFilters } from './use-report-filters'

const VIEWS = [
  { value: false, label: 'Per person' },
  { value: true, label: 'Per shift' },
]

const decimal = (minutes: number): string =>
  (minutes / 60).toLocaleString(undefined, { minimumFractionDigits: 2, maximumFractionDigits: 2 })

/** An open shift has no hours yet. */
const HOURS_COLUMNS: Column<{ minutes: number | null }>[] = [
  {
    title: 'Hours',
    width: 120,
    numeric: true,
    cell: ({ minutes }) => (minutes === null ? 'Open' : formatMinutes(minutes)),
  },
  {
    title: 'Decimal',
    width: 90,
    numeric: true,
    cell: ({ minutes }) => (minutes === null ? '–' : decimal(minutes)),
  },
]

const sumOf = (people: PersonHours[], figure: 'minutes' | 'uncheckedMinutes'): number =>
  people.reduce((sum, person) => sum + person[figure], 0)

export function HoursReport() {
  const { query, perShift, change } = useReportFilters()
  const [opened, open] = useState<PersonShift | null>(null)
  const per = perShift ? 'shift' : 'person'
  const report = useServerQuery(['hours', query, per], ({ call }) =>
    call(getHours, { query: { ...query, per } }),
  )
  return (
    <>
      <FilterBar />
      <Inline wrap justify="space-between">
        <Segmented
          label="Rows"
          options={VIEWS}
          value={perShift}
          onChange={(on) => change(on ? { per: 'shift' } : { per: undefined, personId: undefined })}
        />
        <AddShiftButton suggested={query.personId} />
      </Inline>
      <QueryState query={report}>
        {({ people }) =>
          people.length === 0 ? (
            <EmptyState
              icon={Clock}
              title="No shifts on these days"
              message="Staff clock in from the Shift tab, or by scanning their pass in Shift mode."
            />
          ) : (
            <>
              {perShift ? (
                <Shifts people={people} onPress={open} />
              ) : (
                <Totals people={people} onPress={(personId) => change({ per: 'shift', personId })} />
              )}
              <Total
                value={formatMinutes(sumOf(people, 'minutes'))}
                warning={uncheckedNote(sumOf(people, 'uncheckedMinutes'))}
              />
            </>
          )
        }
      </QueryState>
      {opened && <ShiftDialog {...opened} onClose={() => open(null)} />}
    </>
  )
}

function Totals({ people, onPress }: { people: PersonHours[]; onPress(personId: string | undefined): void }) {
  const format = useFormat()
  const remarks = ({ flagged, uncheckedMinutes, openSince }: PersonHours): ReactNode =>
    (flagged > 0 || openSince) && (
      <>
        {flagged > 0 && (
          <Chip
            tone="warn"
            icon={Flag}
            label={[`${flagged} flagged`, uncheckedNote(uncheckedMinutes)].filter(Boolean).join(' · ')}
          />
        )}
        {openSince && <Chip label={`In since ${format.time(openSince)}, not yet counted`} />}
      </>
    )
  return (
    <DataList
      label="Hours per person"
      items={people}
      keyOf={(person) => person.personId ?? String(people.indexOf(person))}
      onPress={({ personId }) => onPress(personId ?? undefined)}
      row={(person) => ({
        title: person.name ?? DELETED_PERSON,
        subtitle: `${decimal(person.minutes)} hours`,
        below: remarks(person),
        value: formatMinutes(person.minutes),
      })}
      columns={[
        { title: 'Name', cell: ({ name }) => name ?? DELETED_PERSON },
        { title: 'To check', flex: 1.5, cell: remarks },
        { title: 'Shifts', width: 80, numeric: true, cell: ({ shiftCount }) => shiftCount },
        ...HOURS_COLUMNS,
      ]}
    />
  )
}

function Shifts({ people, onPress }: { people: PersonHours[]; onPress(shift: PersonShift): void }) {
  const format = useFormat()
  const { calendar } = useGymState()
  const shifts = people.flatMap(({ personId, name, shifts: own }) =>
    own.map((shift) => ({
      personId,
      name: name ?? DELETED_PERSON,
      shift,
      minutes: shift.clockOut ? shift.minutes : null,
    })),
  )
  // Flagged ones come first, or a month's shifts would bury them.
  const flagged = shifts.filter(({ shift }) => shift.flags.length > 0)
  const others = shifts.filter(({ shift }) => shift.flags.length === 0)
  return (
    <DataList
      label="Hours per shift"
      items={[...flagged, ...others]}
      keyOf={({ shift }) => shift.id}
      onPress={(item) => onPress(item)}
      headingOf={({ name, shift }) => (shift.flags.length > 0 ? `To check: ${name}` : name)}
      row={({ shift }) => describeShift(shift, format, calendar)}
      columns={[
        { title: 'Name', cell: ({ name }) => name },
        { title: 'Day', width: 144, cell: ({ shift }) => format.date(shift.clockIn) },
        { title: 'Time', flex: 1.15, cell: ({ shift }) => shiftTimes(shift, format) },
        { title: 'Remarks', flex: 1.7, cell: ({ shift }) => shiftRemarks(shift, format, calendar) },
        ...HOURS_COLUMNS,
      ]}
    />
  )
}
