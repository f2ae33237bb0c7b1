import type { Person } from '@gym/domain/api/records'
import { useState, type ReactNode } from 'react'
import { FilterChips } from '../../ui/filter-chips'

/** Whose pass or history to show: the first person's, and for a guardian a `switcher` to their children's. */
export function useSwitcher(household: Person[]): { person: Person; switcher: ReactNode } {
  const [chosenId, setChosenId] = useState<string>()
  const person = household.find(({ id }) => id === chosenId) ?? household[0]!
  const options = household.map(({ id, name }) => ({ value: id, label: name }))
  return {
    person,
    switcher: options.length > 1 && (
      <FilterChips label="Whose" options={options} value={person.id} onChange={setChosenId} />
    ),
  }
}
