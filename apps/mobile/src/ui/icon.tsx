import type { LucideIcon } from 'lucide-react-native'
import { View } from 'react-native'
import { useTheme, type ColorName } from './theme'

/** Import each one from `lucide-react-native/icons/<name>`: Metro would bundle the whole set from the root. */
export type Glyph = LucideIcon

interface IconProps {
  glyph: Glyph
  color?: ColorName
  size?: number
}

/** Always decoration: the control or the text beside it carries the name. */
export function Icon({ glyph: Drawing, color = 'ink', size = 20 }: IconProps) {
  const { colors } = useTheme()
  return (
    <View aria-hidden>
      <Drawing color={colors[color]} size={size} strokeWidth={1.75} />
    </View>
  )
}
