import type { Person } from '@gym/domain/api/records'
import type { UseQueryResult } from '@tanstack/react-query'
import { useLocalQuery } from '../../state/queries'

export const usePerson = (id: string | null | undefined): UseQueryResult<Person | null> =>
  useLocalQuery(['person', id], async ({ people }) => (id ? people.byId(id) : null))
