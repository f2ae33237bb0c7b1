import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from './text'
import { space, touchTarget, useTheme } from './theme'

/** Labels with their values, one to a ruled line. A fact with no value is left out. */
export function Facts({ facts }: { facts: Record<string, ReactNode> }) {
  const { colors } = useTheme()
  const known = Object.entries(facts).filter(([, value]) => value || value === 0)
  return (
    <View role="list">
      {known.map(([label, value]) => (
        <View key={label} role="listitem" style={[styles.fact, { borderColor: colors.rule }]}>
          <Text variant="small" color="muted" style={styles.label}>
            {label}
          </Text>
          <View style={styles.value}>
            {typeof value === 'object' ? (
              value
            ) : (
              <Text selectable align="right" style={styles.words}>
                {value}
              </Text>
            )}
          </View>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    minHeight: touchTarget,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
  },
  label: { maxWidth: '45%' },
  value: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end' },
  words: { flexShrink: 1, minWidth: 0 },
})
