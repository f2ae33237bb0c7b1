import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import { IconButton } from './icon-button'
import { Input, type InputProps } from './input'

interface SearchInputProps extends Omit<InputProps, 'onChange'> {
  value: string
  onChange(value: string): void
}

export function SearchInput({ value, onChange, ...props }: SearchInputProps) {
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
      value={value}
      onChangeText={onChange}
      trailing={
        value !== '' && (
          <IconButton icon={X} label="Clear search" color="muted" onPress={() => onChange('')} />
        )
      }
    />
  )
}
