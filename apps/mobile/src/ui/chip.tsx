import { StyleSheet, View } from 'react-native'
import { Icon, type Glyph } from './icon'
import { Text } from './text'
import { radius, space, tones, useTheme, type Tone } from './theme'

export interface ChipProps {
  label: string
  tone?: Tone
  icon?: Glyph
}

export function Chip({ label, tone = 'neutral', icon }: ChipProps) {
  const { colors } = useTheme()
  const { ink, wash } = tones[tone]
  return (
    <View style={[styles.chip, { backgroundColor: colors[wash] }]}>
      {icon && <Icon glyph={icon} color={ink} size={14} />}
      <Text variant="caption" strong color={ink} style={styles.label}>
        {label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius,
  },
  label: { flexShrink: 1 },
})
