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
