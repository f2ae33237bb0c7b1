import { Children, type ReactNode } from 'react'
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

/** One of the equal controls in a wrapping `Inline`: two to a line on a phone. */
export const Cell = ({ children }: { children: ReactNode }) => (
  <Stack style={{ flexGrow: 1, flexBasis: 140, maxWidth: 260 }}>{children}</Stack>
)
