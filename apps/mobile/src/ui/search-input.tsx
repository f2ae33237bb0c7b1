import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import { useState } from 'react'
import { IconButton } from './icon-button'
import { Input, type InputProps } from './input'

interface SearchInputProps extends Omit<InputProps, 'onChange'> {
  value: string
  onChange(value: string): void
}

export function SearchInput({ value, onChange, ...props }: SearchInputProps) {
  // In a dialog over another, `value` comes back a render late on iOS, which would take back the last letter meanwhile.
  const [typed, setTyped] = useState({ over: value, text: value })
  if (typed.over !== value) setTyped({ over: value, text: value })

  function type(text: string) {
    setTyped({ over: value, text })
    onChange(text)
  }

  return (
    <Input
      role="searchbox"
      icon={Search}
      placeholder={props.label}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      {...props}
      value={typed.text}
      onChangeText={type}
      trailing={
        value !== '' && (
          <IconButton icon={X} label="Clear search" color="muted" onPress={() => onChange('')} />
        )
      }
    />
  )
}
