import type { ReactNode } from 'react'
import { View, type StyleProp, type ViewStyle } from 'react-native'
import { Inline } from './stack'
import { Heading, Text } from './text'
import { space, useTheme } from './theme'

interface SectionProps {
  title: string
  /** A few quiet words beside the title. */
  aside?: string
  action?: ReactNode
  /** For rows, which sit right under the rule and against each other. */
  flush?: boolean
  style?: StyleProp<ViewStyle>
  children: ReactNode
}

export function Section({ title, aside, action, flush, style, children }: SectionProps) {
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
        {aside ? (
          <Text variant="small" color="muted" tabular>
            {aside}
          </Text>
        ) : null}
        {action}
      </Inline>
      {children}
    </View>
  )
}
