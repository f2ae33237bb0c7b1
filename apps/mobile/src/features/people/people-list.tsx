import type { PeopleFilter } from '@gym/client/gym/people-cache'
import type { Person } from '@gym/domain/api/records'
import { can } from '@gym/domain/permissions'
import Search from 'lucide-react-native/icons/search'
import { useState } from 'react'
import { useFormat } from '../../state/format'
import { useGymState } from '../../state/gym'
import { useLocalQuery } from '../../state/queries'
import { DataList, type Selection } from '../../ui/data-list'
import { EmptyState } from '../../ui/empty-state'
import { QueryState } from '../../ui/query-state'
import type { Column } from '../../ui/table'
import { Text } from '../../ui/text'
import { ROLE_LABELS } from './labels'
import { StatusChip } from './status-chip'

const PAGE = 50
const EMAIL: Column<Person> = {
  title: 'E-mail',
  flex: 2,
  cell: ({ email }) => (
    <Text variant="small" numberOfLines={1}>
      {email || '–'}
    </Text>
  ),
}

interface PeopleListProps {
  filter: PeopleFilter
  onPress(person: Person): void
  selection?: Selection
  /** Rows on a wide window too, as in a dialog. */
  compact?: boolean
}

export function PeopleList({ filter, onPress, selection, compact }: PeopleListProps) {
  const format = useFormat()
  const seesContacts = can(useGymState().role, 'manage')
  const wanted = JSON.stringify(filter)
  const [scrolled, setScrolled] = useState({ wanted, limit: PAGE })
  const limit = scrolled.wanted === wanted ? scrolled.limit : PAGE
  const found = useLocalQuery(['people'], ({ people }) => people.search(filter, { limit }), {
    refinedBy: [wanted, limit],
  })
  return (
    <QueryState query={found}>
      {(people) => (
        <DataList
          label="People"
          items={people}
          keyOf={({ id }) => id}
          onPress={onPress}
          selection={selection}
          onEndReached={() => people.length === limit && setScrolled({ wanted, limit: limit * 2 })}
          row={(person) => ({
            title: person.name,
            subtitle: `${ROLE_LABELS[person.role]}${person.membershipEndsOn ? ` · until ${format.day(person.membershipEndsOn)}` : ''}`,
            trailing: <StatusChip person={person} />,
          })}
          columns={
            compact
              ? undefined
              : [
                  { title: 'Name', flex: 2, cell: ({ name }) => name },
                  ...(seesContacts ? [EMAIL] : []),
                  { title: 'Role', width: 90, cell: ({ role }) => ROLE_LABELS[role] },
                  { title: 'Status', width: 110, cell: (person) => <StatusChip person={person} /> },
                  {
                    title: 'Membership ends',
                    width: 150,
                    cell: ({ membershipEndsOn: day }) => (day ? format.day(day) : '–'),
                  },
                ]
          }
          empty={
            <EmptyState
              icon={Search}
              title="Nobody matches"
              message="Try fewer letters, or another filter."
            />
          }
        />
      )}
    </QueryState>
  )
}
