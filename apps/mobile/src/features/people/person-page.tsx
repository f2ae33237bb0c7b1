import type { Person } from '@gym/domain/api/records'
import type { ComponentProps, ReactNode } from 'react'
import { EmptyState } from '../../ui/empty-state'
import { QueryState } from '../../ui/query-state'
import { Screen } from '../../ui/screen'
import { usePerson } from './use-person'

interface PersonPageProps extends Pick<ComponentProps<typeof Screen>, 'subtitle' | 'width' | 'actions'> {
  id: string
  children(person: Person): ReactNode
}

/** A screen about one person, under their name. */
export function PersonPage({ id, actions, children, ...screen }: PersonPageProps) {
  const found = usePerson(id)
  return (
    <Screen {...screen} title={found.data?.name ?? 'Person'} actions={found.data && actions}>
      <QueryState query={found}>
        {(person) =>
          person ? (
            children(person)
          ) : (
            <EmptyState
              title="This person is not here"
              message="They may have been deleted. Go back to People."
            />
          )
        }
      </QueryState>
    </Screen>
  )
}
