import CircleCheck from 'lucide-react-native/icons/circle-check'
import CircleX from 'lucide-react-native/icons/circle-x'
import Repeat from 'lucide-react-native/icons/repeat'
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native'
import { Inline, Stack } from '../../ui/stack'
import { Tappable } from '../../ui/tappable'
import { Text } from '../../ui/text'
import { radius, space, verdictColors } from '../../ui/theme'
import { Photo, usePhoto } from '../photos/photo'
import type { Shown } from './describe-verdict'

const GLYPHS = { accepted: CircleCheck, duplicate: Repeat, refused: CircleX }

/** Drawn for a phone of this width, and larger on a larger screen, which is further away. */
const PHONE_WIDTH = 390
const LARGEST_SCALE = 1.8
const LONG_NAME = 22

interface VerdictOverlayProps extends Shown {
  onDismiss(): void
  onStartInstead?(): void
}

/** A touch clears it early, to reach the list behind. */
export function VerdictOverlay({ onDismiss, onStartInstead, ...shown }: VerdictOverlayProps) {
  const { signal, headline, lead, line, notes, person } = shown
  const { background, text: color } = verdictColors[signal]
  const Glyph = GLYPHS[signal]
  const { width, height } = useWindowDimensions()
  const photo = usePhoto(person)
  const hasPhoto = Boolean(photo ?? person?.photoVersion)
  const isLong = headline.length > LONG_NAME
  const isSideways = width > height
  const scale = Math.min(Math.min(width, height * 0.85) / PHONE_WIDTH, LARGEST_SCALE)
  const type = (size: number) => ({ fontSize: size * scale, lineHeight: size * scale * 1.15 })

  return (
    <Pressable
      testID={`verdict-${signal}`}
      accessible={false}
      tabIndex={-1}
      onPress={onDismiss}
      style={[
        StyleSheet.absoluteFill,
        styles.overlay,
        { backgroundColor: background, flexDirection: isSideways ? 'row' : 'column' },
      ]}
    >
      {hasPhoto && <Photo uri={photo} name={headline} size={(lead ? 120 : 220) * scale} />}
      <Stack gap="md" align="center" style={styles.words}>
        <Glyph color={color} size={(lead ? 56 : hasPhoto ? 80 : 140) * scale} strokeWidth={1.75} />
        <Text
          variant="verdict"
          align="center"
          numberOfLines={isLong ? 3 : 2}
          style={[type(isLong ? 32 : 44), { color }]}
        >
          {headline}
        </Text>
        {lead && (
          <Text variant="verdict" align="center" style={[type(48), { color }]}>
            {lead}
          </Text>
        )}
        <Text variant="title" align="center" style={[type(lead ? 22 : 28), { color }]}>
          {line}
        </Text>
        <Inline wrap justify="center">
          {notes.map((note) => (
            <View key={note} style={[styles.note, { backgroundColor: color }]}>
              <Text variant="title" align="center" style={[type(22), { color: background }]}>
                {note}
              </Text>
            </View>
          ))}
        </Inline>
        {onStartInstead && (
          <Tappable highlight={null} onPress={onStartInstead} style={[styles.button, { borderColor: color }]}>
            <Text variant="title" align="center" style={[type(28), { color }]}>
              I am starting now
            </Text>
          </Tappable>
        )}
      </Stack>
    </Pressable>
  )
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', gap: space.xl, padding: space.xl },
  words: { flexShrink: 1, maxWidth: '100%' },
  // Well below the middle, where a finger lands to clear the verdict.
  button: { marginTop: space.xl, padding: space.lg, borderWidth: 3, borderRadius: radius },
  note: { maxWidth: '100%', paddingHorizontal: space.md, paddingVertical: space.sm, borderRadius: radius },
})
