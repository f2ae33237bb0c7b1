import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right'
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right'
import Equal from 'lucide-react-native/icons/equal'
import { StyleSheet, View } from 'react-native'
import { Icon } from './icon'
import { Inline } from './stack'
import { Text } from './text'

interface StatProps {
  label: string
  value: number
  /** The difference from an earlier figure, and what that was: `{ change: 4, against: 'yesterday' }`. */
  comparison?: { change: number; against: string }
  note?: string
}

/** A big figure. Several in an `Inline` share the line equally. */
export function Stat({ label, value, comparison, note }: StatProps) {
  return (
    <View role="group" aria-label={label} style={styles.stat}>
      <Text variant="small" strong color="muted">
        {label}
      </Text>
      <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit>
        {value.toLocaleString()}
      </Text>
      {comparison && <Comparison {...comparison} />}
      {note ? (
        <Text variant="caption" color="muted">
          {note}
        </Text>
      ) : null}
    </View>
  )
}

function Comparison({ change, against }: NonNullable<StatProps['comparison']>) {
  const size = Math.abs(change).toLocaleString()
  const [glyph, words] =
    change > 0
      ? [ArrowUpRight, `${size} more`]
      : change < 0
        ? [ArrowDownRight, `${size} fewer`]
        : [Equal, 'Same']
  return (
    <>
      <Inline gap="xs">
        <Icon glyph={glyph} size={16} />
        <Text variant="small" strong style={styles.words}>
          {words}
        </Text>
      </Inline>
      <Text variant="caption" color="muted">{`${change === 0 ? 'as' : 'than'} ${against}`}</Text>
    </>
  )
}

const styles = StyleSheet.create({
  stat: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  words: { flexShrink: 1 },
})
