import { isClockedIn } from '@gym/domain/clock-state'
import { useGymState } from '../../state/gym'
import { useLocalQuery } from '../../state/queries'
import { useNow } from '../../ui/use-now'

/** When your open shift began, or null. It follows the clock, since a shift also closes by itself. */
export function useClockedInSince() {
  const { me } = useGymState()
  const now = useNow()
  const query = useLocalQuery(['clock'], ({ scans }) => scans.clockOf(me), { refinedBy: [me.clock] })
  const clock = query.data
  return { ...query, data: clock && (isClockedIn(clock, now) ? clock.openSince : null) }
}
