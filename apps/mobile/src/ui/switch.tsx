import { StyleSheet, View } from 'react-native'
import { Tappable } from './tappable'
import { Text } from './text'
import { space, useTheme } from './theme'

export interface SwitchProps {
  label: string
  value: boolean
  onChange(value: boolean): void
}

/** The whole line is the target, label included. */
export function Switch({ label, value, onChange }: SwitchProps) {
  const { colors } = useTheme()
  const track = {
    backgroundColor: colors[value ? 'primary' : 'surface'],
    borderColor: colors[value ? 'primary' : 'outline'],
  }
  return (
    <Tappable
      role="switch"
      aria-checked={value}

      highlight={null}
      onPress={() => onChange(!value)}
      style={styles.line}
    >
      <Text style={styles.words}>{label}</Text>
      <View style={[styles.track, track, value && styles.on]}>
        <View style={[styles.thumb, { backgroundColor: colors[value ? 'onPrimary' : 'outline'] }]} />
      </View>
    </Tappable>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.lg, paddingVertical: space.xs },
  words: { flex: 1 },
  track: { width: 48, padding: 3, borderWidth: 1, borderRadius: 14 },
  on: { alignItems: 'flex-end' },
  thumb: { width: 20, height: 20, borderRadius: 10 },
})
