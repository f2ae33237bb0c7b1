import { listAudit, type ListedChange } from '@gym/domain/api/reports'
import { AUDIT_MESSAGES } from '@gym/domain/messages'
import { auditValueInWords, whoChanged, whoWasChanged } from '@gym/domain/report-words'
import { useFormat } from '../../state/format'
import { FilterBar } from './filter-bar'
import { PagedReport } from './paged-report'
import { useReportFilters } from './use-report-filters'

export function AuditReport() {
  const format = useFormat()
  const { query } = useReportFilters()
  function describe({ action, from, to, reason }: ListedChange): string {
    const isChange = from !== undefined && to !== undefined && from !== null
    const values = (isChange ? [from, to ?? 'none'] : [from ?? to]).map((value) =>
      auditValueInWords(value, format),
    )
    return [AUDIT_MESSAGES[action], values.join(' → '), reason].filter(Boolean).join(' · ')
  }
  return (
    <>
      <FilterBar />
      <PagedReport
        label="Audit trail"
        filters={query}
        read={({ call }, after) => call(listAudit, { query: { ...query, after } })}
        empty={{ title: 'No changes', message: 'Changes of a status, role, pass or shift are listed here.' }}
        headingOf={({ at }) => format.date(at)}
        row={(change) => ({
          title: whoWasChanged(change),
          subtitle: `${describe(change)}\nBy: ${whoChanged(change)}`,
          value: format.time(change.at),
        })}
        columns={[
          { title: 'Time', width: 210, cell: ({ at }) => format.dateTime(at) },
          { title: 'Name', cell: whoWasChanged },
          { title: 'Change', flex: 2.5, cell: describe },
          { title: 'By', cell: whoChanged },
        ]}
      />
    </>
  )
}
