import { useState } from 'react'
import { View } from 'react-native'
import { useFieldBox } from '../ui/field'
import { space, touchTarget, useTheme } from '../ui/theme'
import type { DateInputProps } from './date-input-props'

/** The browser's own picker, whose values are already in the form that the app keeps. */
export function DateInput({
  mode,
  label,
  value,
  onChange,
  min,
  max = '9999-12-31',
  invalid,
}: DateInputProps) {
  const { colors, scheme } = useTheme()
  const [focused, setFocused] = useState(false)
  return (
    <View style={useFieldBox({ invalid, focused })}>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={invalid}
        value={value ?? ''}
        {...(mode === 'date' && { min, max })}
        onChange={(event) => onChange(event.target.value || null)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{
          flex: 1,
          minWidth: 0,
          height: touchTarget,
          padding: `0 ${space.md}px`,
          border: 0,
          outline: 0,
          background: 'none',
          color: colors.ink,
          colorScheme: scheme,
          font: '16px -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
        }}
      />
    </View>
  )
}
