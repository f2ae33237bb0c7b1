import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { useState } from 'react'
import { Button } from '../../ui/button'
import { Field, type FieldProps } from '../../ui/field'
import { PickerBox } from '../../ui/picker-box'
import { PersonDialog } from './person-dialog'
import { usePerson } from './use-person'

interface PersonPickerProps extends FieldProps {
  value: string | null | undefined
  onChange(personId: string | null): void
  /** What it means to pick no one, such as "Everyone". */
  nobody: string
}

export function PersonPicker({ value, onChange, nobody, ...field }: PersonPickerProps) {
  const [open, setOpen] = useState(false)
  const chosen = usePerson(value)
  function chooseNobody(): void {
    setOpen(false)
    onChange(null)
  }
  return (
    <Field {...field}>
      <PickerBox
        label={field.label}
        text={value ? chosen.data?.name : nobody}
        icon={ChevronDown}
        invalid={!!field.error}
        onPress={() => setOpen(true)}
      />
      {open && (
        <PersonDialog
          title={field.label}
          actions={<Button label={nobody} onPress={chooseNobody} />}
          onChoose={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  )
}
