import { searchText } from '@gym/domain/search-text'
import { FlashList } from '@shopify/flash-list'
import Check from 'lucide-react-native/icons/check'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { ChoiceGroup } from './choice-group'
import { Dialog } from './dialog'
import { EmptyState } from './empty-state'
import { Field, type FieldProps } from './field'
import { Icon } from './icon'
import type { Choice, Option } from './option'
import { PickerBox } from './picker-box'
import { SearchInput } from './search-input'
import { Tappable } from './tappable'
import { Text } from './text'
import { space, useTheme } from './theme'

const searchedFrom = 10

export interface SelectProps<Value> extends Choice<Value>, FieldProps {
  placeholder?: string
}

/** Picks one option from a dialog, with a search when the list is long. */
export function Select<Value>({ options, value, onChange, placeholder, ...field }: SelectProps<Value>) {
  const [open, setOpen] = useState(false)
  const long = options.length >= searchedFrom
  const List = long ? SearchedOptions : AllOptions

  function choose(chosen: Value) {
    setOpen(false)
    onChange(chosen)
  }

  return (
    <Field {...field}>
      <PickerBox
        label={field.label}
        text={options.find((option) => option.value === value)?.label}
        placeholder={placeholder}
        icon={ChevronDown}
        invalid={!!field.error}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog title={field.label} scroll={!long} onClose={() => setOpen(false)}>
          <List label={field.label} options={options} value={value} onChange={choose} />
        </Dialog>
      )}
    </Field>
  )
}

function AllOptions<Value>({ label, options, value, onChange }: Choice<Value>) {
  return (
    <ChoiceGroup role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <OptionRow key={String(option.value)} option={option} value={value} onChange={onChange} />
      ))}
    </ChoiceGroup>
  )
}

function SearchedOptions<Value>({ label, options, value, onChange }: Choice<Value>) {
  const [search, setSearch] = useState('')
  const folded = useMemo(
    () => options.map((option) => searchText(`${option.label} ${option.detail ?? ''}`)),
    [options],
  )
  const wanted = searchText(search)
  const matches = options.filter((_, index) => folded[index]?.includes(wanted))
  return (
    <>
      <SearchInput
        label="Search"
        autoFocus
        value={search}
        onChange={setSearch}
        onSubmitEditing={() => search && matches[0] && onChange(matches[0].value)}
      />
      {matches.length === 0 ? (
        <EmptyState title="Nothing matches" message="Check the spelling, or type less." />
      ) : (
        <ChoiceGroup role="radiogroup" aria-label={label} style={styles.fill}>
          <FlashList
            data={matches}
            keyExtractor={(option) => String(option.value)}
            renderItem={({ item }) => <OptionRow option={item} value={value} onChange={onChange} />}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
          />
        </ChoiceGroup>
      )}
    </>
  )
}

function OptionRow<Value>({
  option,
  value,
  onChange,
}: { option: Option<Value> } & Pick<Choice<Value>, 'value' | 'onChange'>) {
  const { colors } = useTheme()
  const chosen = option.value === value
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      onPress={() => onChange(option.value)}
      style={[styles.option, { borderColor: colors.rule }]}
    >
      <View style={styles.fill}>
        <Text strong={chosen}>{option.label}</Text>
        {option.detail ? (
          <Text variant="small" color="muted">
            {option.detail}
          </Text>
        ) : null}
      </View>
      {chosen && <Icon glyph={Check} />}
    </Tappable>
  )
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    borderBottomWidth: 1,
    outlineOffset: -2,
  },
  fill: { flex: 1 },
})
