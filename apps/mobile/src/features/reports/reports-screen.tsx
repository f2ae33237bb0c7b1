import { exportAudit, exportScans, exportSessions } from '@gym/domain/api/reports'
import { exportHours } from '@gym/domain/api/shifts'
import { reportFileName } from '@gym/domain/report-words'
import Download from 'lucide-react-native/icons/download'
import { useParams } from '../../navigation/routes'
import { useAction } from '../../state/action'
import { csvDecimal, useDownload } from '../../state/download'
import { FilterChips } from '../../ui/filter-chips'
import { Screen } from '../../ui/screen'
import { MainButton } from '../../ui/title-buttons'
import { AuditReport } from './audit-report'
import { ConflictsReport } from './conflicts-report'
import { HoursReport } from './hours-report'
import { ScansReport } from './scans-report'
import { SessionsReport } from './sessions-report'
import { useReportFilters } from './use-report-filters'

const REPORTS = [
  { value: 'check-ins', label: 'Check-ins' },
  { value: 'hours', label: 'Hours' },
  { value: 'sessions', label: 'Sessions' },
  { value: 'attendance', label: 'Attendance' },
  { value: 'refused', label: 'Refused' },
  { value: 'overrides', label: 'Let in anyway' },
  { value: 'conflicts', label: 'Conflicts' },
  { value: 'audit', label: 'Audit trail' },
] as const
type Report = (typeof REPORTS)[number]['value']

export function ReportsScreen() {
  const { change } = useReportFilters()
  const named = useParams('Reports')?.report
  const report = REPORTS.find(({ value }) => value === named)?.value ?? 'check-ins'
  return (
    <Screen title="Reports" filled actions={<ExportButton report={report} />}>
      <FilterChips
        label="Report"
        options={REPORTS}
        value={report}
        onChange={(chosen) => change({ report: chosen, sessionId: undefined })}
      />
      <ReportBody key={report} report={report} />
    </Screen>
  )
}

function ReportBody({ report }: { report: Report }) {
  switch (report) {
    case 'hours':
      return <HoursReport />
    case 'sessions':
      return <SessionsReport />
    case 'conflicts':
      return <ConflictsReport />
    case 'audit':
      return <AuditReport />
    default:
      return <ScansReport list={report} />
  }
}

/** The file holds what the screen shows. */
function ExportButton({ report }: { report: Report }) {
  const download = useDownload()
  const filters = useReportFilters()
  const save = useAction(() => {
    const query = { ...filters.query, decimal: csvDecimal() }
    const name = reportFileName(report, query)
    switch (report) {
      case 'hours': {
        const per = filters.perShift ? 'shift' : 'person'
        return download(reportFileName(`hours-per-${per}`, query), exportHours, { query: { ...query, per } })
      }
      case 'sessions':
        return download(name, exportSessions, { query })
      case 'audit':
        return download(name, exportAudit, { query })
      default: {
        const { sessionId } = filters
        return download(sessionId ? `${report}-of-one-session.csv` : name, exportScans, {
          query: { ...query, list: report, sessionId },
        })
      }
    }
  })
  if (report === 'conflicts' && filters.waiting) return null
  return <MainButton label="Export CSV" icon={Download} {...save} />
}
