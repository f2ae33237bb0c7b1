import { Children, type ReactNode } from 'react'
import { useWindowDimensions, type ViewStyle } from 'react-native'
import { Inline, Stack } from './stack'
import { useLayout } from './use-layout'

/** Side by side on a wide window, and one below the other on a phone. */
export function Columns({ children }: { children: ReactNode }) {
  if (!useLayout().wide) return <Stack gap="xl">{children}</Stack>
  return (
    <Inline gap="xxl" align="flex-start">
      {Children.map(children, (child) => (
        <Stack grow>{child}</Stack>
      ))}
    </Inline>
  )
}

/** Controls of equal width that wrap: two to a line on a phone, and with `pairs` never more. */
export function Grid({ pairs, children }: { pairs?: boolean; children: ReactNode }) {
  const least = 132 * useWindowDimensions().fontScale
  const cell: ViewStyle = {
    flexGrow: 1,
    flexBasis: pairs ? '40%' : least,
    minWidth: least,
    maxWidth: useLayout().wide && !pairs ? 260 : undefined,
  }
  return (
    <Inline wrap align="flex-start">
      {Children.map(children, (child) => child && <Stack style={cell}>{child}</Stack>)}
    </Inline>
  )
}
