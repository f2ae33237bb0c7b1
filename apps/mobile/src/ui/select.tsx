import { searchText } from '@gym/domain/search-text'
import Check from 'lucide-react-native/icons/check'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { useMemo, useRef, useState, type ComponentRef } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'
import { ChoiceGroup } from './choice-group'
import { Dialog } from './dialog'
import { EmptyState } from './empty-state'
import { Field, type FieldProps } from './field'
import { Icon } from './icon'
import { LongList } from './long-list'
import type { Choice, Option } from './option'
import { PickerBox } from './picker-box'
import { SearchInput } from './search-input'
import { Tappable } from './tappable'
import { Text } from './text'
import { space, useTheme } from './theme'

const searchedFrom = 10

/** "America/New_York" and "america new york" are the same search. */
const wordsOf = (text: string): string =>
  searchText(text)
    .replace(/[\s/_-]+/g, ' ')
    .trim()

export interface SelectProps<Value> extends Choice<Value>, FieldProps {
  placeholder?: string
  /** For a list that cannot hold every answer: the option that a search spells out in full, if it does. */
  unlisted?(search: string): Option<Value> | null
}

/** Picks one option from a dialog, with a search when the list is long. */
export function Select<Value>({
  options,
  value,
  onChange,
  placeholder,
  unlisted,
  ...field
}: SelectProps<Value>) {
  const [open, setOpen] = useState(false)
  const Options = options.length >= searchedFrom ? SearchedOptions : AllOptions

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
        <Options
          label={field.label}
          options={options}
          value={value}
          onChange={choose}
          unlisted={unlisted}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  )
}

type OptionsProps<Value> = Choice<Value> & Pick<SelectProps<Value>, 'unlisted'> & { onClose(): void }

function AllOptions<Value>({ label, options, value, onChange, onClose }: OptionsProps<Value>) {
  return (
    <Dialog title={label} onClose={onClose}>
      <ChoiceGroup role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <OptionRow key={String(option.value)} option={option} value={value} onChange={onChange} />
        ))}
      </ChoiceGroup>
    </Dialog>
  )
}

function SearchedOptions<Value>({ label, options, value, onChange, unlisted, onClose }: OptionsProps<Value>) {
  const input = useRef<ComponentRef<typeof TextInput>>(null)
  const [search, setSearch] = useState('')
  const folded = useMemo(
    () => options.map((option) => wordsOf(`${option.label} ${option.detail ?? ''}`)),
    [options],
  )
  const wanted = wordsOf(search)
  const listed = options.filter((_, index) => folded[index]?.includes(wanted))
  const spelt = folded.includes(wanted) ? null : unlisted?.(search)
  const matches = spelt ? [spelt, ...listed.filter((option) => option.value !== spelt.value)] : listed
  return (
    <Dialog title={label} scroll={false} firstField={input} onClose={onClose}>
      <SearchInput
        ref={input}
        label="Search"
        value={search}
        onChange={setSearch}
        onSubmitEditing={() => search && matches[0] && onChange(matches[0].value)}
      />
      {matches.length === 0 ? (
        <EmptyState title="Nothing matches" message="Check the spelling, or type less." />
      ) : (
        <ChoiceGroup role="radiogroup" aria-label={label} style={styles.fill}>
          <LongList
            data={matches}
            keyExtractor={(option) => String(option.value)}
            renderItem={({ item }) => <OptionRow option={item} value={value} onChange={onChange} />}
          />
        </ChoiceGroup>
      )}
    </Dialog>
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
