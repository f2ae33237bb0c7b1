import type { ComponentProps } from 'react'
import { View, type ViewStyle } from 'react-native'
import { space } from './theme'

interface StackProps extends ComponentProps<typeof View> {
  gap?: keyof typeof space
  align?: ViewStyle['alignItems']
  /** Takes the room that its siblings leave. */
  grow?: boolean
}

const growing: ViewStyle = { flex: 1, minWidth: 0 }

/** Children one below the other. */
export function Stack({ gap = 'lg', align, grow, style, ...props }: StackProps) {
  return <View {...props} style={[{ gap: space[gap], alignItems: align }, grow && growing, style]} />
}

interface InlineProps extends StackProps {
  justify?: ViewStyle['justifyContent']
  wrap?: boolean
}

/** Children side by side. */
export function Inline({ gap = 'sm', align = 'center', justify, wrap, style, ...props }: InlineProps) {
  const row: ViewStyle = { flexDirection: 'row', justifyContent: justify, flexWrap: wrap ? 'wrap' : 'nowrap' }
  return <Stack {...props} gap={gap} align={align} style={[row, style]} />
}
