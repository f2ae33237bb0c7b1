import CalendarCheck from 'lucide-react-native/icons/calendar-check'
import { useState } from 'react'
import { useFormat } from '../../state/format'
import { useLocalQuery } from '../../state/queries'
import { DataList } from '../../ui/data-list'
import { EmptyState } from '../../ui/empty-state'
import { QueryState } from '../../ui/query-state'
import { Screen } from '../../ui/screen'
import { DaysTrained } from './days-trained'
import { describeScan } from './describe-scan'
import { useHousehold } from './household'
import { useSwitcher } from './switcher'

export function HistoryScreen() {
  const { person, switcher } = useSwitcher(useHousehold())
  const format = useFormat()
  const [limit, setLimit] = useState(100)
  const history = useLocalQuery(['history', person.id], ({ scans }) => scans.history(person.id, { limit }), {
    refinedBy: [limit],
  })
  return (
    <Screen title="History" width="narrow" filled>
      {switcher}
      {!!history.data?.length && <DaysTrained personId={person.id} />}
      <QueryState query={history}>
        {(scans) => (
          <DataList
            label="Visits"
            items={scans}
            keyOf={({ id }) => id}
            row={(scan) => describeScan(scan, format)}
            onEndReached={() => scans.length === limit && setLimit(limit * 2)}
            empty={
              <EmptyState
                icon={CalendarCheck}
                title="No visits yet"
                message="Show your pass at the desk, and the visit appears here."
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  )
}
