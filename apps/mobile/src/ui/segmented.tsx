import { StyleSheet } from 'react-native'
import { ChoiceGroup } from './choice-group'
import type { Choice } from './option'
import { Tappable } from './tappable'
import { Text } from './text'
import { radius, space, useTheme } from './theme'
import { useLayout } from './use-layout'

/** Two to four short options, side by side. */
export function Segmented<Value>({ label, options, value, onChange }: Choice<Value>) {
  const { colors } = useTheme()
  const paddingHorizontal = useLayout().wide ? space.xl : space.md
  return (
    <ChoiceGroup
      role="radiogroup"
      arrowsChoose
      aria-label={label}
      style={[styles.group, { backgroundColor: colors.surface, borderColor: colors.outline }]}
    >
      {options.map((option, index) => {
        const on = option.value === value
        return (
          <Tappable
            key={option.label}
            role="radio"
            aria-checked={on}
            highlight={on ? null : 'sunken'}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              { paddingHorizontal },
              index > 0 && { borderLeftWidth: 1, borderColor: colors.outline },
              on && { backgroundColor: colors.primary },
            ]}
          >
            <Text variant="small" strong color={on ? 'onPrimary' : 'ink'} align="center">
              {option.label}
            </Text>
          </Tappable>
        )
      })}
    </ChoiceGroup>
  )
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', maxWidth: '100%', borderWidth: 1, borderRadius: radius, overflow: 'hidden' },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',

    outlineOffset: -3,
  },
})
