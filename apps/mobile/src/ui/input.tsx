import { useState, type ComponentProps, type ReactNode } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'
import { useFieldBox } from './field'
import { Icon, type Glyph } from './icon'
import { space, touchTarget, useTheme } from './theme'

export interface InputProps extends ComponentProps<typeof TextInput> {
  /** For screen readers. Wrap the input in a `Field` to show it. */
  label: string
  invalid?: boolean
  icon?: Glyph
  trailing?: ReactNode
}

export function Input({ label, invalid, icon, trailing, onFocus, onBlur, style, ...props }: InputProps) {
  const { colors, scheme } = useTheme()
  const [focused, setFocused] = useState(false)
  return (
    <View style={useFieldBox({ invalid, focused })}>
      {icon && (
        <View style={styles.icon}>
          <Icon glyph={icon} color="muted" />
        </View>
      )}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={colors.muted}
        keyboardAppearance={scheme}
        {...props}
        onFocus={(event) => {
          setFocused(true)
          onFocus?.(event)
        }}
        onBlur={(event) => {
          setFocused(false)
          onBlur?.(event)
        }}
        style={[styles.input, props.multiline && styles.multiline, { color: colors.ink }, style]}
      />
      {trailing}
    </View>
  )
}

const styles = StyleSheet.create({
  icon: { paddingLeft: space.md },
  // The box around the input draws the focus ring.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: touchTarget,
    paddingHorizontal: space.md,
    fontSize: 16,
    borderRadius: 3,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 2 * touchTarget, paddingVertical: space.md, textAlignVertical: 'top' },
})
