import type { ReactNode } from 'react'
import { View, type StyleProp, type ViewStyle } from 'react-native'
import { Inline } from './stack'
import { Heading } from './text'
import { space, useTheme } from './theme'

interface SectionProps {
  title: string
  action?: ReactNode
  /** For rows, which sit right under the rule and against each other. */
  flush?: boolean
  style?: StyleProp<ViewStyle>
  children: ReactNode
}

export function Section({ title, action, flush, style, children }: SectionProps) {
  const { colors } = useTheme()
  return (
    <View style={[!flush && { gap: space.md }, style]}>
      <Inline
        wrap
        justify="space-between"
        style={{ paddingBottom: space.xs, borderBottomWidth: 1, borderColor: colors.ink }}
      >
        <Heading level={2} style={{ flexShrink: 1 }}>
          {title}
        </Heading>
        {action}
      </Inline>
      {children}
    </View>
  )
}
