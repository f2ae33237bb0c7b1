import CalendarCheck from 'lucide-react-native/icons/calendar-check'
import { useState } from 'react'
import { FlatList, View } from 'react-native'
import { useFormat } from '../../state/format'
import { useLocalQuery } from '../../state/queries'
import { EmptyState } from '../../ui/empty-state'
import { QueryState } from '../../ui/query-state'
import { Row } from '../../ui/row'
import { Screen } from '../../ui/screen'
import { filling, space } from '../../ui/theme'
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
        {(scans) =>
          scans.length === 0 ? (
            <EmptyState
              icon={CalendarCheck}
              title="No visits yet"
              message="Show your pass at the desk, and the visit appears here."
            />
          ) : (
            // Not a DataList, whose FlashList would be in every member's download for this list alone.
            <FlatList
              role="list"
              aria-label="Visits"
              tabIndex={0}
              data={scans}
              renderItem={({ item }) => (
                <View role="listitem">
                  <Row {...describeScan(item, format)} />
                </View>
              )}
              initialNumToRender={20}
              onEndReached={() => scans.length === limit && setLimit(limit * 2)}
              nestedScrollEnabled
              style={filling}
              contentContainerStyle={{ paddingBottom: space.xl }}
            />
          )
        }
      </QueryState>
    </Screen>
  )
}
