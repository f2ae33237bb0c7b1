import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Info from 'lucide-react-native/icons/info'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, type Glyph } from './icon'
import { Inline } from './stack'
import { Text } from './text'
import { radius, space, tones, useTheme, type Tone } from './theme'

const icons: Record<Tone, Glyph> = { neutral: Info, good: CircleCheck, warn: TriangleAlert, bad: CircleAlert }

interface BannerProps {
  message: string
  detail?: string
  tone?: Tone
  icon?: Glyph
  action?: ReactNode
}

export function Banner({ message, detail, tone = 'neutral', icon = icons[tone], action }: BannerProps) {
  const { colors } = useTheme()
  const { ink, wash } = tones[tone]
  return (
    <Inline wrap justify="flex-end" style={[styles.banner, { backgroundColor: colors[wash] }]}>
      <Inline
        role={tone === 'bad' ? 'alert' : 'status'}
        aria-live="polite"
        gap="md"
        align="flex-start"
        style={[styles.message, { flexBasis: detail ? 220 : 150 }]}
      >
        <Icon glyph={icon} color={ink} />
        <View style={styles.words}>
          <Text variant="small" strong color={ink}>
            {message}
          </Text>
          {detail ? (
            <Text variant="small" color={ink}>
              {detail}
            </Text>
          ) : null}
        </View>
      </Inline>
      {action}
    </Inline>
  )
}

const styles = StyleSheet.create({
  banner: { padding: space.md, borderRadius: radius },
  message: { flexGrow: 1, flexShrink: 1 },
  words: { flex: 1 },
})
