import { getCheckInCounts } from '@gym/domain/api/check-ins'
import { listScans, type ListedScan, type ScanList } from '@gym/domain/api/reports'
import type { DayRange } from '@gym/domain/days'
import {
  DELETED_PERSON,
  METHOD_NAMES,
  MODE_NAMES,
  OUTCOME_NAMES,
  REASON_MESSAGES,
} from '@gym/domain/messages'
import { whoWasScanned } from '@gym/domain/report-words'
import { useNavigate } from '../../navigation/routes'
import { useFormat } from '../../state/format'
import { useServerQuery } from '../../state/queries'
import { FilterBar } from './filter-bar'
import { PagedReport } from './paged-report'
import { Total } from './total'
import { useReportFilters } from './use-report-filters'

type Detail = [title: string, words: (scan: ListedScan) => string]

const how: Detail = ['How', ({ method }) => METHOD_NAMES[method]]
const where: Detail = ['At', ({ mode, sessionTitle }) => sessionTitle ?? MODE_NAMES[mode]]
const scanner: Detail = ['Scanned by', ({ scannedBy }) => scannedBy ?? DELETED_PERSON]

const LISTS: Record<Exclude<ScanList, 'conflicts'>, { label: string; none: string; details: Detail[] }> = {
  'check-ins': { label: 'Check-ins', none: 'No check-ins', details: [how, scanner] },
  attendance: { label: 'Attendance', none: 'No attendance', details: [where, how, scanner] },
  refused: {
    label: 'Refused scans',
    none: 'No refused scans',
    details: [['Reason', ({ reason }) => (reason ? REASON_MESSAGES[reason] : 'Refused')], where, scanner],
  },
  overrides: {
    label: 'Let in anyway',
    none: 'Nobody was let in anyway',
    details: [
      ['Reason', ({ note }) => note ?? '–'],
      ['Let in by', scanner[1]],
      ['Outcome', ({ outcome }) => OUTCOME_NAMES[outcome]],
    ],
  },
}

export function ScansReport({ list }: { list: keyof typeof LISTS }) {
  const format = useFormat()
  const navigation = useNavigate()
  const { query, sessionId } = useReportFilters()
  const { label, none, details } = LISTS[list]
  const filters = { ...query, sessionId, list }
  return (
    <>
      <FilterBar bySession={list !== 'check-ins'} />
      <PagedReport
        label={label}
        filters={filters}
        read={({ call }, after) => call(listScans, { query: { ...filters, after } })}
        empty={{ title: none, message: 'Choose a longer period, or everyone.' }}
        onPress={({ personId }) => personId && navigation.navigate('Person', { id: personId })}
        headingOf={({ scannedAt }) => format.date(scannedAt)}
        row={(scan) => ({
          title: whoWasScanned(scan),
          subtitle: details
            .slice(0, -1)
            .map(([, words]) => words(scan))
            .join(' · '),
          value: format.time(scan.scannedAt),
        })}
        columns={[
          { title: 'Time', width: 210, cell: ({ scannedAt }) => format.dateTime(scannedAt) },
          { title: 'Name', flex: 1.5, cell: whoWasScanned },
          ...details.map(([title, cell]) => ({ title, cell, flex: title === 'Reason' ? 2 : 1 })),
        ]}
      />
      {list === 'check-ins' && !query.personId && <CheckInTotal {...query} />}
    </>
  )
}

function CheckInTotal({ from, to }: DayRange) {
  const { data } = useServerQuery(['check-in counts', from, to], ({ call }) =>
    call(getCheckInCounts, { query: { from, to } }),
  )
  if (!data) return null
  return <Total value={data.days.reduce((sum, { count }) => sum + count, 0).toLocaleString()} />
}
