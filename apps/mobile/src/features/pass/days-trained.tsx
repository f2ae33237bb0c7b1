import { addDays, monthOf, weekOf } from '@gym/domain/days'
import { useGymState } from '../../state/gym'
import { useLocalQuery } from '../../state/queries'
import { useToday } from '../../state/today'
import { Inline } from '../../ui/stack'
import { Stat } from '../../ui/stat'

/** On how many days someone came, whether through the door or to a session. */
export function DaysTrained({ personId }: { personId: string }) {
  const { gym, calendar } = useGymState()
  const today = useToday()
  const month = monthOf(today)
  const lastMonth = monthOf(addDays(month.from, -1))
  const ranges = {
    'This week': weekOf(today, gym.weekStartsOn),
    'This month': month,
    'Last month': lastMonth,
  }
  const { data: days = [] } = useLocalQuery(['days trained', personId, today], async ({ scans }) => {
    const since = calendar.instantOf(lastMonth.from) - 1
    const times = [
      ...(await scans.countedTimes(personId, 'entry', since)),
      ...(await scans.countedTimes(personId, 'session', since)),
    ]
    return [...new Set(times.map((time) => calendar.dayOf(time)))]
  })
  return (
    <Inline align="flex-start" gap="lg">
      {Object.entries(ranges).map(([label, { from, to }]) => {
        const count = days.filter((day) => from <= day && day <= to).length
        return <Stat key={label} label={label} value={count} note={count === 1 ? 'day' : 'days'} />
      })}
    </Inline>
  )
}
