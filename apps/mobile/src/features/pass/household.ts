import type { Person } from '@gym/domain/api/records'
import { useGymState } from '../../state/gym'
import { useLocalQuery } from '../../state/queries'

/** Oneself at once, and then the children whose guardian one is. */
export function useHousehold(): Person[] {
  const { me } = useGymState()
  const { data = [] } = useLocalQuery(['household'], ({ people }) => people.withPasses())
  return [me, ...data.filter(({ id }) => id !== me.id)]
}
