import { useFieldBox } from './field'
import { Icon, type Glyph } from './icon'
import { Tappable } from './tappable'
import { Text } from './text'
import { space } from './theme'

interface PickerBoxProps {
  label: string
  /** The chosen value in words, if there is one. */
  text?: string
  placeholder?: string
  icon: Glyph
  invalid?: boolean
  onPress(): void
}

/** Looks like a text input, and opens a picker. */
export function PickerBox({ label, text, placeholder = 'Choose', icon, invalid, onPress }: PickerBoxProps) {
  return (
    <Tappable
      aria-label={`${label}: ${text ?? placeholder}`}
      onPress={onPress}
      style={[useFieldBox({ invalid }), { gap: space.sm, paddingHorizontal: space.md }]}
    >
      <Text color={text ? 'ink' : 'muted'} numberOfLines={1} style={{ flexGrow: 1, flexShrink: 1 }}>
        {text ?? placeholder}
      </Text>
      <Icon glyph={icon} color="muted" />
    </Tappable>
  )
}
