import { useCallback, useEffect, useRef, useState, type ComponentRef } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { ChoiceGroup } from './choice-group'
import type { Choice } from './option'
import { Tappable } from './tappable'
import { Text } from './text'
import { radius, space, useTheme } from './theme'

/** One line of filters, of which one is on. It scrolls sideways when there are many. */
export function FilterChips<Value>({ label, options, value, onChange }: Choice<Value>) {
  const { colors } = useTheme()
  const line = useRef<ComponentRef<typeof ScrollView>>(null)
  const [starts] = useState(() => new Map<Value, number>())
  // A link may choose one that lies past the edge.
  const reveal = useCallback((): void => {
    line.current?.scrollTo({ x: Math.max(0, (starts.get(value) ?? 0) - 2 * space.xxxl), animated: false })
  }, [starts, value])
  useEffect(reveal, [reveal])
  return (
    <ScrollView
      ref={line}
      onLayout={reveal}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.line}
    >
      <ChoiceGroup role="radiogroup" arrowsChoose aria-label={label} style={styles.group}>
        {options.map((option) => {
          const on = option.value === value
          const paint = {
            backgroundColor: colors[on ? 'primary' : 'surface'],
            borderColor: colors[on ? 'primary' : 'outline'],
          }
          return (
            <Tappable
              key={String(option.value)}
              role="radio"
              aria-checked={on}
              highlight={null}
              onPress={() => onChange(option.value)}
              onLayout={({ nativeEvent }) => {
                starts.set(option.value, nativeEvent.layout.x)
                if (on) reveal()
              }}
              style={styles.target}
            >
              <View style={[styles.chip, paint]}>
                <Text variant="small" strong color={on ? 'onPrimary' : 'ink'} align="center">
                  {option.label}
                </Text>
              </View>
            </Tappable>
          )
        })}
      </ChoiceGroup>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  line: { flexGrow: 0, flexShrink: 0, maxWidth: '100%' },
  group: { flexDirection: 'row', gap: space.sm },
  target: { justifyContent: 'center', outlineOffset: -2 },
  chip: { paddingHorizontal: space.md, paddingVertical: 6, borderWidth: 1, borderRadius: radius },
})
