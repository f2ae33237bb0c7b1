import { getTrends, type Trends } from '@gym/domain/api/trends'
import { DELETED_PERSON } from '@gym/domain/messages'
import { can } from '@gym/domain/permissions'
import TrendingUp from 'lucide-react-native/icons/trending-up'
import { useState } from 'react'
import { useNavigate } from '../../navigation/routes'
import { useFormat } from '../../state/format'
import { useGymState } from '../../state/gym'
import { useServerQuery } from '../../state/queries'
import { useToday } from '../../state/today'
import { Button } from '../../ui/button'
import { Chart } from '../../ui/chart'
import { Columns } from '../../ui/columns'
import { EmptyState } from '../../ui/empty-state'
import { QueryState } from '../../ui/query-state'
import { Row } from '../../ui/row'
import { Screen } from '../../ui/screen'
import { Section } from '../../ui/section'
import { Select } from '../../ui/select'
import { TYPE_LABELS } from '../sessions/session-words'

export function TrendsScreen() {
  const navigation = useNavigate()
  const trends = useServerQuery(['trends', useToday()], ({ call }) => call(getTrends))
  return (
    <Screen title="Trends" subtitle="The last twelve weeks">
      <QueryState query={trends}>
        {(data) =>
          data.series.length === 0 ? (
            <EmptyState
              icon={TrendingUp}
              title="No finished sessions yet"
              message="Scan people into a session, and its attendance is charted here week by week."
              action={<Button label="Go to Sessions" onPress={() => navigation.navigate('Sessions')} />}
            />
          ) : (
            <Columns>
              <Rates {...data} />
              <Dropped people={data.dropped} />
            </Columns>
          )
        }
      </QueryState>
    </Screen>
  )
}

function Rates({ weeks, series }: Trends) {
  const { me } = useGymState()
  const format = useFormat()
  const [chosen, setChosen] = useState<string>()
  const options = series.map(({ title, type, trainerId, trainer, rates }) => ({
    value: `${trainerId} ${type} ${title}`,
    label: trainerId === me.id ? title : `${title}, with ${trainer ?? DELETED_PERSON}`,
    detail: TYPE_LABELS[type],
    rates,
  }))
  const shown = options.find(({ value }) => value === chosen) ?? options[0]!
  return (
    <Section title="Attendance rate by week">
      <Select label="Series" options={options} value={shown.value} onChange={setChosen} />
      <Chart
        label={`Attendance rate of ${shown.label}`}
        height={260}
        data={{ kind: 'line', percent: true, labels: weeks.map(format.shortDay), values: shown.rates }}
      />
    </Section>
  )
}

const FIRST_SHOWN = 20

function Dropped({ people }: { people: Trends['dropped'] }) {
  const navigation = useNavigate()
  const opensPeople = can(useGymState().role, 'manage')
  const [limit, setLimit] = useState(FIRST_SHOWN)
  return (
    <Section title="Attendance dropped" flush>
      {people.length === 0 && (
        <Row title="Nobody" subtitle="Regulars who come half as often as before appear here." />
      )}
      {people.slice(0, limit).map(({ personId, name, before, lately }) => (
        <Row
          key={personId}
          title={name}
          subtitle={`${lately} in the last four weeks, down from ${before}`}
          onPress={opensPeople ? () => navigation.navigate('Person', { id: personId }) : undefined}
        />
      ))}
      {people.length > limit && (
        <Button label="Show more" variant="quiet" onPress={() => setLimit(limit * 5)} />
      )}
    </Section>
  )
}
