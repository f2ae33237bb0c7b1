import { getDashboard } from '@gym/domain/api/check-ins'
import { addDays, type Day } from '@gym/domain/days'
import ScanLine from 'lucide-react-native/icons/scan-line'
import { useState } from 'react'
import { useNavigate } from '../../navigation/routes'
import { useGymState } from '../../state/gym'
import { useServerQuery } from '../../state/queries'
import { Button } from '../../ui/button'
import { Chart } from '../../ui/chart'
import { EmptyState } from '../../ui/empty-state'
import { QueryState } from '../../ui/query-state'
import { Screen } from '../../ui/screen'
import { Section } from '../../ui/section'
import { Segmented } from '../../ui/segmented'
import { Inline } from '../../ui/stack'
import { Stat } from '../../ui/stat'

const PERIODS = [
  { value: 'day', label: 'Day', figure: 'Today', against: 'yesterday' },
  { value: 'week', label: 'Week', figure: 'This week', against: 'last week' },
  { value: 'month', label: 'Month', figure: 'This month', against: 'last month' },
] as const
type Period = (typeof PERIODS)[number]['value']

const weekday = new Intl.DateTimeFormat(undefined, { weekday: 'short', timeZone: 'UTC' })
const BAR_LABELS: Record<Period, (index: number, from: Day) => string> = {
  day: (hour) => `${hour}:00`,
  week: (index, from) => weekday.format(new Date(addDays(from, index))),
  month: (index) => String(index + 1),
}

export function DashboardScreen() {
  const { gym } = useGymState()
  const navigation = useNavigate()
  const [period, setPeriod] = useState<Period>('day')
  const dashboard = useServerQuery(['dashboard'], ({ call }) => call(getDashboard))
  const title = `Check-ins by ${period === 'day' ? 'hour' : 'day'}`

  return (
    <Screen title="Dashboard" subtitle={gym.name}>
      <QueryState query={dashboard}>
        {(data) =>
          data.hasCheckIns ? (
            <>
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
              <Section title={title}>
                <Segmented label="Range" options={PERIODS} value={period} onChange={setPeriod} />
                <Chart
                  label={title}
                  height={280}
                  data={{
                    kind: 'bar',
                    values: data[period].bars,
                    labels: data[period].bars.map((_, index) => BAR_LABELS[period](index, data[period].from)),
                  }}
                />
              </Section>
            </>
          ) : (
            <EmptyState
              icon={ScanLine}
              title="No check-ins yet."
              message="Add a person, invite them to get their pass, then scan it."
              action={
                <Button
                  label="Add your first member"
                  variant="primary"
                  onPress={() => navigation.navigate('AddPerson')}
                />
              }
            />
          )
        }
      </QueryState>
    </Screen>
  )
}
