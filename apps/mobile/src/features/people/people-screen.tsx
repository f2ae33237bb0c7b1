import type { PeopleFilter } from '@gym/client/gym/people-cache'
import ListChecks from 'lucide-react-native/icons/list-checks'
import Plus from 'lucide-react-native/icons/plus'
import Upload from 'lucide-react-native/icons/upload'
import { useState } from 'react'
import { useNavigate, useParams } from '../../navigation/routes'
import { useLocalQuery } from '../../state/queries'
import { Banner } from '../../ui/banner'
import { Button } from '../../ui/button'
import { FilterChips } from '../../ui/filter-chips'
import { Screen } from '../../ui/screen'
import { SearchInput } from '../../ui/search-input'
import { Inline } from '../../ui/stack'
import { LesserButton, MainButton } from '../../ui/title-buttons'
import { BulkBar } from './bulk-bar'
import { ROLE_OPTIONS, STATUS_LABELS, STATUS_OPTIONS } from './labels'
import { PeopleList } from './people-list'
import { RenewPassesButton } from './print-cards'

const ROLE_FILTERS = [{ value: undefined, label: 'All roles' }, ...ROLE_OPTIONS]
const STATUS_FILTERS = [
  { value: undefined, label: 'Any status' },
  ...STATUS_OPTIONS,
  { value: 'frozen', label: STATUS_LABELS.frozen },
  { value: 'ending', label: 'Ending soon' },
] as const
const OLD_KEY = { value: 'old-key', label: 'Earlier key' } as const

export function PeopleScreen() {
  const navigation = useNavigate()
  const params = useParams('People') ?? {}
  const [text, setText] = useState('')
  const [selected, setSelected] = useState<ReadonlySet<string>>(new Set())
  const onOldKey = useLocalQuery(['old-key'], ({ people }) => people.count({ status: OLD_KEY.value })).data
  const statuses = onOldKey ? [...STATUS_FILTERS, OLD_KEY] : STATUS_FILTERS
  const filter: PeopleFilter = {
    text,
    role: ROLE_FILTERS.find(({ value }) => value === params.role)?.value,
    status: statuses.find(({ value }) => value === params.status)?.value,
  }
  const matching = useLocalQuery(['count'], ({ people }) => people.count(filter), {
    refinedBy: [filter],
  }).data
  function setSelecting(on: boolean): void {
    setSelected(new Set())
    navigation.setParams({ selecting: on ? 'yes' : undefined })
  }

  return (
    <Screen
      title="People"
      subtitle={matching === undefined ? 'Counting…' : `${matching.toLocaleString()} listed`}
      filled
      actions={
        params.selecting ? (
          <Button label="Done" onPress={() => setSelecting(false)} />
        ) : (
          <>
            <LesserButton label="Import" icon={Upload} onPress={() => navigation.navigate('ImportPeople')} />
            <LesserButton label="Select" icon={ListChecks} onPress={() => setSelecting(true)} />
            <MainButton label="Add person" icon={Plus} onPress={() => navigation.navigate('AddPerson')} />
          </>
        )
      }
      footer={params.selecting && <BulkBar filter={filter} ticked={selected} onTick={setSelected} />}
    >
      <SearchInput label="Search people" value={text} onChange={setText} />
      <Inline wrap gap="xs" justify="space-between">
        <FilterChips
          label="Role"
          options={ROLE_FILTERS}
          value={filter.role}
          onChange={(role) => navigation.setParams({ role })}
        />
        <FilterChips
          label="Status"
          options={statuses}
          value={filter.status}
          onChange={(status) => navigation.setParams({ status })}
        />
      </Inline>
      {filter.status === OLD_KEY.value && (
        <Banner
          tone="warn"
          message="These passes were made before a scanner left or was revoked."
          detail="They still work, but whoever kept that key could copy them."
          action={<RenewPassesButton filter={filter} />}
        />
      )}
      <PeopleList
        filter={filter}
        selection={params.selecting ? { keys: selected, onChange: setSelected } : undefined}
        onPress={({ id }) => navigation.navigate('Person', { id })}
      />
    </Screen>
  )
}
