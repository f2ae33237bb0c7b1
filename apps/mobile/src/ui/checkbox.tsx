import Check from 'lucide-react-native/icons/check'
import { StyleSheet, View } from 'react-native'
import { Icon } from './icon'
import { Tappable } from './tappable'
import { radius, useTheme } from './theme'

interface CheckboxProps {
  /** For screen readers: the row beside it says what it selects. */
  label: string
  value: boolean
  onChange(value: boolean): void
}

export function Checkbox({ label, value, onChange }: CheckboxProps) {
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

      highlight={null}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.box, paint]}>{value && <Icon glyph={Check} color="onPrimary" size={16} />}</View>
    </Tappable>
  )
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', justifyContent: 'center' },
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radius,
  },
})
