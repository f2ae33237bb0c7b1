import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, type Glyph } from './icon'
import { Inline } from './stack'
import { Tappable } from './tappable'
import { Text } from './text'
import { space, useTheme } from './theme'

export interface RowProps {
  title: string
  subtitle?: string
  icon?: Glyph
  /** A figure or a time, at the right. */
  value?: string
  /** Chips at the right; or a button, on a row that is not itself pressed. */
  trailing?: ReactNode
  /** A control at the left, outside the part that is pressed. */
  leading?: ReactNode
  /** Chips or buttons under the words, where beside them they would leave too little room. */
  below?: ReactNode
  onPress?(): void
  danger?: boolean
}

export function Row({ title, subtitle, icon, value, trailing, leading, below, onPress, danger }: RowProps) {
  const { colors } = useTheme()
  const color = danger ? 'bad' : 'ink'
  const content = (
    <>
      {icon && <Icon glyph={icon} color={color} />}
      <View style={styles.words}>
        <Text color={color} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="muted">
            {subtitle}
          </Text>
        ) : null}
        {below ? (
          <Inline wrap gap="xs" style={styles.below}>
            {below}
          </Inline>
        ) : null}
      </View>
      {value ? (
        <Text tabular align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {onPress && !leading && <Icon glyph={ChevronRight} color="muted" />}
    </>
  )
  return (
    <View style={[styles.row, { borderColor: colors.rule }]}>
      {leading}
      {onPress ? (
        <Tappable onPress={onPress} style={styles.content}>
          {content}
        </Tappable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
  below: { marginTop: space.xs },
  value: { maxWidth: '50%' },
})
