import { listSessions, type ListedSession } from '@gym/domain/api/reports'
import { attendanceRate } from '@gym/domain/attendance'
import { DELETED_PERSON } from '@gym/domain/messages'
import { useFormat } from '../../state/format'
import { Chip } from '../../ui/chip'
import { SessionStatusChip } from '../sessions/session-status-chip'
import { FilterBar } from './filter-bar'
import { PagedReport } from './paged-report'
import { useReportFilters } from './use-report-filters'

const turnout = ({ attended, places }: ListedSession): string => `${attended} of ${places}`

function rate(session: ListedSession): string {
  const percent = session.status === 'done' ? attendanceRate([session]) : null
  return percent === null ? '–' : `${percent}%`
}

const standing = ({ overCapacity, status }: ListedSession) =>
  overCapacity ? <Chip label="Over capacity" tone="warn" /> : <SessionStatusChip status={status} />

export function SessionsReport() {
  const format = useFormat()
  const { query, change } = useReportFilters()
  return (
    <>
      <FilterBar person="Trainer" />
      <PagedReport
        label="Sessions"
        filters={query}
        read={({ call }, after) => call(listSessions, { query: { ...query, after } })}
        empty={{ title: 'No sessions were held', message: 'Choose a longer period, or everyone.' }}
        onPress={({ id }) => change({ report: 'attendance', sessionId: id, personId: undefined })}
        row={(session) => ({
          title: session.title,
          subtitle: format.dateTime(session.startsAt),
          value: turnout(session),
          below: (session.overCapacity || session.status !== 'done') && standing(session),
        })}
        columns={[
          { title: 'Start', width: 210, cell: ({ startsAt }) => format.dateTime(startsAt) },
          { title: 'Session', flex: 1.3, cell: ({ title }) => title },
          { title: 'Trainer', cell: ({ trainer }) => trainer ?? DELETED_PERSON },
          { title: 'Attended', width: 100, numeric: true, cell: turnout },
          { title: 'Rate', width: 70, numeric: true, cell: rate },
          { title: 'Status', width: 130, cell: standing },
        ]}
      />
    </>
  )
}
