import type { ReactNode } from 'react'
import type { ViewStyle } from 'react-native'
import { Stack } from './stack'
import { Text } from './text'
import { radius, touchTarget, useTheme } from './theme'

export interface FieldProps {
  label: string
  hint?: string
  error?: string
  /** Says so beside the label. In a form, an optional field left empty has the value `null`. */
  optional?: boolean
}

/** A label above a control, and its hint or error below. */
export function Field({ label, hint, error, optional, children }: FieldProps & { children: ReactNode }) {
  return (
    <Stack gap="xs">
      <Text variant="small" strong>
        {label}
        {optional && (
          <Text variant="small" color="muted" style={{ fontWeight: '400' }}>
            {' '}
            (optional)
          </Text>
        )}
      </Text>
      {children}
      {error ? (
        <Text role="alert" variant="small" color="bad">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  )
}

/** The box that every typed or picked value sits in. */
export function useFieldBox({ invalid, focused }: { invalid?: boolean; focused?: boolean }): ViewStyle {
  const { colors } = useTheme()
  const edge = colors[invalid ? 'bad' : focused ? 'accent' : 'outline']
  return {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: touchTarget + 2,
    borderWidth: 1,
    borderRadius: radius,
    borderColor: edge,
    backgroundColor: colors.surface,
    ...(focused && { outlineWidth: 1, outlineStyle: 'solid', outlineColor: edge }),
  }
}
