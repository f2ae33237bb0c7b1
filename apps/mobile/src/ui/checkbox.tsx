import Check from 'lucide-react-native/icons/check'
import { StyleSheet, View } from 'react-native'
import { Icon } from './icon'
import { Tappable } from './tappable'
import { Text } from './text'
import { radius, space, useTheme } from './theme'

interface CheckboxProps {
  label: string
  /** Keeps the label for screen readers alone, as in a table's first column. */
  hideLabel?: boolean
  value: boolean
  onChange(value: boolean): void
  disabled?: boolean
}

export function Checkbox({ label, hideLabel, value, onChange, disabled }: CheckboxProps) {
  const { colors } = useTheme()
  const paint = {
    backgroundColor: colors[value ? 'primary' : 'surface'],
    borderColor: colors[value ? 'primary' : 'outline'],
  }
  return (
    <Tappable
      role="checkbox"
      aria-checked={value}
      aria-label={label}
      disabled={disabled}
      highlight={null}
      onPress={() => onChange(!value)}
      style={[styles.target, hideLabel && styles.alone]}
    >
      <View style={[styles.box, paint]}>{value && <Icon glyph={Check} color="onPrimary" size={16} />}</View>
      {!hideLabel && <Text style={styles.label}>{label}</Text>}
    </Tappable>
  )
}

const styles = StyleSheet.create({
  target: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  alone: { justifyContent: 'center' },
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radius,
  },
  label: { flexShrink: 1 },
})
