import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { useState } from 'react'
import { useLocalQuery } from '../../state/queries'
import { Button } from '../../ui/button'
import { Dialog } from '../../ui/dialog'
import { Field, type FieldProps } from '../../ui/field'
import { PickerBox } from '../../ui/picker-box'
import { SearchInput } from '../../ui/search-input'
import { PeopleList } from './people-list'

interface PersonPickerProps extends FieldProps {
  value: string | null | undefined
  onChange(personId: string | null): void
  /** What it means to pick no one, such as "Everyone". */
  nobody: string
}

export function PersonPicker({ value, onChange, nobody, ...field }: PersonPickerProps) {
  const [text, setText] = useState<string | null>(null)
  const chosen = useLocalQuery(['person', value], async ({ people }) => (value ? people.byId(value) : null))
  function choose(personId: string | null): void {
    setText(null)
    onChange(personId)
  }
  return (
    <Field {...field}>
      <PickerBox
        label={field.label}
        text={value ? chosen.data?.name : nobody}
        icon={ChevronDown}
        invalid={!!field.error}
        onPress={() => setText('')}
      />
      {text !== null && (
        <Dialog
          title={field.label}
          scroll={false}
          onClose={() => setText(null)}
          actions={<Button label={nobody} onPress={() => choose(null)} />}
        >
          <SearchInput label="Search people" autoFocus value={text} onChange={setText} />
          <PeopleList compact filter={{ text }} onPress={({ id }) => choose(id)} />
        </Dialog>
      )}
    </Field>
  )
}
