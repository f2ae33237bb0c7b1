import { useEffect, useImperativeHandle, useRef, useState, type SyntheticEvent } from 'react'
import { View } from 'react-native'
import { useFieldBox } from '../ui/field'
import { space, touchTarget, useTheme } from '../ui/theme'
import { UNREADABLE, type DateInputProps } from './date-input-props'

/** A browser gives the same empty value for a blank field as for an impossible date, and reads a year "27" as 0027. */
function read({ type, value, validity }: HTMLInputElement): string | null {
  return validity.badInput || (type === 'date' && /^0/.test(value)) ? UNREADABLE : value || null
}

/** The browser's own picker, whose values are already in the form that the app keeps. */
export function DateInput({
  mode,
  label,
  value,
  onChange,
  min,
  max = '9999-12-31',
  invalid,
  onBlur,
  ref,
}: DateInputProps) {
  const { colors, scheme } = useTheme()
  const [focused, setFocused] = useState(false)
  const input = useRef<HTMLInputElement>(null)
  useImperativeHandle(ref, () => ({ focus: () => input.current?.focus() }), [])

  // Typing over a date passes through impossible ones, and writing to the field then would wipe what was typed.
  useEffect(() => {
    const field = input.current
    if (field && !focused && read(field) !== value) field.value = value ?? ''
  }, [focused, value])

  // No event tells of a change between blank and unreadable, so each key is followed up too.
  function report({ currentTarget }: SyntheticEvent<HTMLInputElement>): void {
    const typed = read(currentTarget)
    if (typed !== value) onChange(typed)
  }

  return (
    <View style={useFieldBox({ invalid, focused })}>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={invalid}
        ref={input}
        {...(mode === 'date' && { min, max })}
        onInput={report}
        onKeyUp={report}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          report(event)
          setFocused(false)
          onBlur?.()
        }}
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
