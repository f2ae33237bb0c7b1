import { getDashboard, type Dashboard } from '@gym/domain/api/check-ins'
import { addDays, type Day } from '@gym/domain/days'
import ScanLine from 'lucide-react-native/icons/scan-line'
import { useState } from 'react'
import { useFormat, type Format } from '../../state/format'
import { useGymState } from '../../state/gym'
import { useServerQuery } from '../../state/queries'
import { useToday } from '../../state/today'
import { Chart } from '../../ui/chart'
import { Columns } from '../../ui/columns'
import { EmptyState } from '../../ui/empty-state'
import { QueryState } from '../../ui/query-state'
import { Screen } from '../../ui/screen'
import { Section } from '../../ui/section'
import { Segmented } from '../../ui/segmented'
import { Inline, Stack } from '../../ui/stack'
import { Stat } from '../../ui/stat'
import { Text } from '../../ui/text'
import { useLayout } from '../../ui/use-layout'
import { BusiestSessions, BusyHours, EndingMemberships, StaffHours } from './dashboard-sections'
import { FirstSteps } from './first-steps'
import { LostChanges, PassesOnOldKey, WaitingConflicts } from './notices'
import { openingHours } from './opening-hours'

const PERIODS = [
  { value: 'day', label: 'Day', figure: 'Today', against: 'yesterday' },
  { value: 'week', label: 'Week', figure: 'This week', against: 'last week' },
  { value: 'month', label: 'Month', figure: 'This month', against: 'last month' },
] as const
type Period = (typeof PERIODS)[number]

const BAR_LABELS: Record<Period['value'], (index: number, from: Day, format: Format) => string> = {
  day: (hour) => `${hour}:00`,
  week: (index, from, format) => format.weekday(addDays(from, index)),
  month: (index) => String(index + 1),
}

export function DashboardScreen() {
  const { gym } = useGymState()
  const dashboard = useServerQuery(['dashboard', useToday()], ({ call }) => call(getDashboard))
  return (
    <Screen title="Dashboard" subtitle={gym.name}>
      <QueryState query={dashboard}>{(data) => <Figures {...data} />}</QueryState>
    </Screen>
  )
}

function Figures(data: Dashboard) {
  const [period, setPeriod] = useState<Period>(PERIODS[0])
  const { hasCheckIns, conflicts, hours, month } = data
  return (
    <>
      {data.lostSince && <LostChanges since={data.lostSince} />}
      <WaitingConflicts count={conflicts} />
      {hasCheckIns ? (
        <CheckIns data={data} period={period} onPeriod={setPeriod} />
      ) : (
        <EmptyState icon={ScanLine} title="No check-ins yet." />
      )}
      <FirstSteps hasCheckIns={hasCheckIns} />
      {(hasCheckIns || hours.length > 0 || month.attendance > 0) && (
        <Columns>
          <StaffHours hours={hours} />
          <BusiestSessions
            when={hasCheckIns ? period.figure : 'This month'}
            {...(hasCheckIns ? data[period.value] : month)}
          />
        </Columns>
      )}
      {hasCheckIns && (
        <Columns>
          <BusyHours heat={data.heat} weekStart={data.week.from} />
          <EndingMemberships />
        </Columns>
      )}
      <PassesOnOldKey />
    </>
  )
}

function CheckIns({
  data,
  period,
  onPeriod,
}: {
  data: Dashboard
  period: Period
  onPeriod(period: Period): void
}) {
  const format = useFormat()
  const { cramped } = useLayout()
  const { bars, from } = data[period.value]
  const drawn = period.value === 'day' ? openingHours([bars, ...data.heat]) : [...bars.keys()]
  const title = `Check-ins by ${period.value === 'day' ? 'hour' : 'day'}`
  const options = PERIODS.map((each) => ({ value: each, label: each.label }))
  const range = <Segmented label="Range" options={options} value={period} onChange={onPeriod} />
  return (
    <>
      <Stack gap="sm">
        <Inline align="flex-start" gap="lg">
          {PERIODS.map(({ value, figure, against }) => (
            <Stat
              key={value}
              label={figure}
              value={data[value].count}
              comparison={{ change: data[value].count - data[value].before, against }}
            />
          ))}
        </Inline>
        <Text variant="caption" color="muted">
          Check-ins so far, each against the same point of the period before.
        </Text>
      </Stack>
      <Section title={title} action={!cramped && range}>
        {cramped && range}
        <Chart
          label={title}
          data={{
            kind: 'bar',
            values: drawn.map((index) => bars[index] ?? 0),
            labels: drawn.map((index) => BAR_LABELS[period.value](index, from, format)),
          }}
        />
      </Section>
    </>
  )
}
