import type { PeopleFilter } from '@gym/client/gym/people-cache'
import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'
import { useNavigate } from '../../navigation/routes'
import { Button } from '../../ui/button'
import { FilterChips } from '../../ui/filter-chips'
import { Screen } from '../../ui/screen'
import { SearchInput } from '../../ui/search-input'
import { ROLE_OPTIONS, STATUS_OPTIONS } from './labels'
import { PeopleList } from './people-list'

export function PeopleScreen() {
  const navigation = useNavigate()
  const [filter, setFilter] = useState<PeopleFilter>({})
  return (
    <Screen
      title="People"
      scroll={false}
      actions={
        <Button
          label="Add person"
          icon={Plus}
          variant="primary"
          onPress={() => navigation.navigate('AddPerson')}
        />
      }
    >
      <SearchInput
        label="Search people"
        value={filter.text ?? ''}
        onChange={(text) => setFilter({ ...filter, text })}
      />
      <FilterChips
        label="Role"
        options={[{ value: undefined, label: 'All roles' }, ...ROLE_OPTIONS]}
        value={filter.role}
        onChange={(role) => setFilter({ ...filter, role })}
      />
      <FilterChips
        label="Status"
        options={[{ value: undefined, label: 'Any status' }, ...STATUS_OPTIONS]}
        value={filter.status}
        onChange={(status) => setFilter({ ...filter, status })}
      />
      <PeopleList filter={filter} onPress={({ id }) => navigation.navigate('Person', { id })} />
    </Screen>
  )
}
