import type { Person } from '@gym/domain/api/records'
import { useState, type ReactNode } from 'react'
import { useGymState } from '../../state/gym'
import { useLocalQuery } from '../../state/queries'
import { FilterChips } from '../../ui/filter-chips'

/** Whose pass or history to show: one's own at once, and for a guardian a `switcher` to their children's. */
export function useHousehold(): { person: Person; switcher: ReactNode } {
  const { me } = useGymState()
  const [chosenId, setChosenId] = useState(me.id)
  const { data = [] } = useLocalQuery(['household'], ({ people }) => people.withPasses())
  const household = [me, ...data.filter(({ id }) => id !== me.id)]
  const person = household.find(({ id }) => id === chosenId) ?? me
  const options = household.map(({ id, name }) => ({ value: id, label: name }))
  return {
    person,
    switcher: options.length > 1 && (
      <FilterChips label="Whose" options={options} value={person.id} onChange={setChosenId} />
    ),
  }
}
