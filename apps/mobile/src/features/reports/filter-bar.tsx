import { listSessions } from '@gym/domain/api/reports'
import { useFormat } from '../../state/format'
import { useServerQuery } from '../../state/queries'
import { Grid } from '../../ui/columns'
import { DatePicker } from '../../ui/date-picker'
import { Select } from '../../ui/select'
import { PersonPicker } from '../people/person-picker'
import { PERIODS } from './periods'
import { useReportFilters, type ReportFilters } from './use-report-filters'

const PERIOD_OPTIONS = [
  ...Object.entries(PERIODS).map(([value, { label }]) => ({ value, label })),
  { value: 'custom', label: 'Other days' },
]

export function FilterBar({ person = 'Person', bySession }: { person?: string; bySession?: boolean }) {
  const filters = useReportFilters()
  const { query, change } = filters
  const { from, to, personId } = query
  // A session is listed whole, whatever the period, so only one of the two is ever shown as chosen.
  const period = bySession && filters.sessionId ? undefined : filters.period
  return (
    <Grid>
      <Select<string | undefined>
        label="Period"
        placeholder="Whole session"
        options={PERIOD_OPTIONS}
        value={period}
        onChange={(chosen) =>
          change({
            ...(chosen === 'custom' ? { from, to } : { period: chosen, from: undefined, to: undefined }),
            sessionId: undefined,
          })
        }
      />

      <PersonPicker
        label={person}
        nobody="Everyone"
        value={personId}
        onChange={(id) => change({ personId: id ?? undefined })}
      />

      {period === 'custom' && (
        <DatePicker label="From" value={from} onChange={(day) => day && change({ from: day })} />
      )}
      {period === 'custom' && (
        <DatePicker label="To" value={to} min={from} onChange={(day) => day && change({ to: day })} />
      )}
      {bySession && <SessionFilter {...filters} />}
    </Grid>
  )
}

/** Offers the period's latest sessions. Earlier ones are opened from the Sessions report. */
function SessionFilter({ query: { from, to }, sessionId, change }: ReportFilters) {
  const format = useFormat()
  const { data } = useServerQuery(['session-options', from, to], ({ call }) =>
    call(listSessions, { query: { from, to } }),
  )
  const options = (data?.rows ?? []).map(({ id, title, startsAt }) => ({
    value: id,
    label: title,
    detail: format.dateTime(startsAt),
  }))
  return (
    <Select<string | undefined>
      label="Session"
      placeholder="One session"
      options={[{ value: undefined, label: 'All sessions' }, ...options]}
      value={sessionId}
      onChange={(id) => change({ sessionId: id })}
    />
  )
}
