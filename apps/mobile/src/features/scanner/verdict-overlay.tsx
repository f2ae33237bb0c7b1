import CircleCheck from 'lucide-react-native/icons/circle-check'
import CircleX from 'lucide-react-native/icons/circle-x'
import Repeat from 'lucide-react-native/icons/repeat'
import { StyleSheet, View } from 'react-native'
import { Text } from '../../ui/text'
import { space, verdictColors } from '../../ui/theme'
import type { Shown } from './describe-verdict'

const GLYPHS = { accepted: CircleCheck, duplicate: Repeat, refused: CircleX }

export function VerdictOverlay({ signal, headline, line }: Shown) {
  const { background, text: color } = verdictColors[signal]
  const Glyph = GLYPHS[signal]
  return (
    <View
      testID={`verdict-${signal}`}
      style={[StyleSheet.absoluteFill, styles.overlay, { backgroundColor: background }]}
    >
      <Glyph color={color} size={160} strokeWidth={1.75} />
      <Text variant="verdict" align="center" numberOfLines={3} style={{ color }}>
        {headline}
      </Text>
      <Text variant="title" align="center" style={{ color }}>
        {line}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    padding: space.xl,
    pointerEvents: 'none',
  },
})
