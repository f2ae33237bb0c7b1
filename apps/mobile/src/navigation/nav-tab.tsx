import { StyleSheet } from 'react-native'
import { Icon, type Glyph } from '../ui/icon'
import { Tappable } from '../ui/tappable'
import { Text } from '../ui/text'
import { space, useTheme } from '../ui/theme'

interface NavTabProps {
  title: string
  icon: Glyph
  selected: boolean
  place: 'bar' | 'sidebar'
  onPress(): void
}

export function NavTab({ title, icon, selected, place, onPress }: NavTabProps) {
  const { colors } = useTheme()
  const color = selected ? 'brass' : 'onNav'
  return (
    <Tappable
      role="tab"
      aria-selected={selected}
      aria-label={title}
      highlight="navRaised"
      onPress={onPress}
      style={[styles[place], { borderColor: selected ? colors.brass : 'transparent' }]}
    >
      <Icon glyph={icon} color={color} />
      <Text
        variant={place === 'bar' ? 'caption' : 'body'}
        color={color}
        strong={selected}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {title}
      </Text>
    </Tappable>
  )
}

const styles = StyleSheet.create({
  bar: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: space.sm, borderTopWidth: 3 },
  sidebar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.xl - 3,
    borderLeftWidth: 3,
  },
})
