import { getHours, type PersonHours } from '@gym/domain/api/shifts'
import { DELETED_PERSON } from '@gym/domain/messages'
import { formatMinutes } from '@gym/domain/shifts'
import Clock from 'lucide-react-native/icons/clock'
import Flag from 'lucide-react-native/icons/flag'
import Plus from 'lucide-react-native/icons/plus'
import { useState, type ReactNode } from 'react'
import { useFormat } from '../../state/format'
import { useServerQuery } from '../../state/queries'
import { Button } from '../../ui/button'
import { Chip } from '../../ui/chip'
import { DataList } from '../../ui/data-list'
import { EmptyState } from '../../ui/empty-state'
import { QueryState } from '../../ui/query-state'
import { Segmented } from '../../ui/segmented'
import { Inline } from '../../ui/stack'
import type { Column } from '../../ui/table'
import { useLayout } from '../../ui/use-layout'
import { describeShift, shiftRemarks, shiftTimes } from '../shifts/describe-shift'
import { CorrectionDialog, type Correcting } from './correction-dialog'
import { FilterBar } from './filter-bar'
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

export function HoursReport() {
  const { query, perShift, change } = useReportFilters()
  const { cramped } = useLayout()
  const [correcting, setCorrecting] = useState<Correcting | null>(null)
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
        <Button
          label="Add shift"
          icon={Plus}
          iconOnly={cramped}
          onPress={() => setCorrecting({ personId: query.personId ?? '' })}
        />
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
                <Shifts people={people} onPress={setCorrecting} />
              ) : (
                <Totals people={people} onPress={(personId) => change({ per: 'shift', personId })} />
              )}
              <Total value={formatMinutes(people.reduce((sum, { minutes }) => sum + minutes, 0))} />
            </>
          )
        }
      </QueryState>
      {correcting && <CorrectionDialog {...correcting} onClose={() => setCorrecting(null)} />}
    </>
  )
}

function Totals({ people, onPress }: { people: PersonHours[]; onPress(personId: string | undefined): void }) {
  const format = useFormat()
  const remarks = ({ flagged, openSince }: PersonHours): ReactNode =>
    (flagged > 0 || openSince) && (
      <>
        {flagged > 0 && <Chip tone="warn" icon={Flag} label={`${flagged} flagged`} />}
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

function Shifts({ people, onPress }: { people: PersonHours[]; onPress(correcting: Correcting): void }) {
  const format = useFormat()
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
      onPress={({ personId, shift }) => personId && onPress({ personId, shift })}
      headingOf={({ name, shift }) => (shift.flags.length > 0 ? `To check: ${name}` : name)}
      row={({ shift }) => describeShift(shift, format)}
      columns={[
        { title: 'Name', cell: ({ name }) => name },
        { title: 'Day', width: 144, cell: ({ shift }) => format.date(shift.clockIn) },
        { title: 'Time', flex: 1.15, cell: ({ shift }) => shiftTimes(shift, format) },
        { title: 'To check', flex: 1.7, cell: ({ shift }) => shiftRemarks(shift, format) },
        ...HOURS_COLUMNS,
      ]}
    />
  )
}
