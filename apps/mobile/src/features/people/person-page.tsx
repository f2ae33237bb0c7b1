import type { Person } from '@gym/domain/api/records'
import type { ReactNode } from 'react'
import { useLocalQuery } from '../../state/queries'
import { EmptyState } from '../../ui/empty-state'
import { QueryState } from '../../ui/query-state'
import { Screen } from '../../ui/screen'
import { StatusChip } from './status-chip'

/** A screen about one person, under their name. */
export function PersonPage({ id, children }: { id: string; children(person: Person): ReactNode }) {
  const found = useLocalQuery(['person', id], ({ people }) => people.byId(id))
  return (
    <Screen
      title={found.data?.name ?? 'Person'}
      width="narrow"
      actions={found.data && <StatusChip person={found.data} />}
    >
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
