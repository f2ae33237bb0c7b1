import type { GymMark } from '@gym/domain/api/records'
import { plateOn, textOn } from '@gym/domain/gym-colour'
import { Image, StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native'
import { Text } from './text'
import { radius, space, useTheme } from './theme'

const SIZES = {
  regular: { logoHeight: 32, logoWidth: 112, variant: 'heading', padding: space.sm },
  large: { logoHeight: 56, logoWidth: 168, variant: 'title', padding: space.md },
} as const

/** In a narrower window, a large logo would leave the name no room. */
const LARGE_FROM = 600

interface GymBandProps {
  gym: GymMark
  /** Until it is given, the logo's place is kept for it. */
  logoUri?: string
  size?: keyof typeof SIZES
  /** The name is the screen's title. */
  isTitle?: boolean
  style?: StyleProp<ViewStyle>
}

/** The gym's logo and name on its colour, or on the app's navy if it has none. */
export function GymBand({
  gym: { name, colour, logo },
  logoUri,
  size = 'regular',
  isTitle,
  style,
}: GymBandProps) {
  const { colors } = useTheme()
  const { logoHeight, logoWidth, variant, padding } =
    SIZES[useWindowDimensions().width < LARGE_FROM ? 'regular' : size]
  const band = colour ?? colors.nav
  const scale = logo ? Math.min(logoHeight / logo.height, logoWidth / logo.width) : 0
  const height = logoHeight + 2 * (padding + space.xs)
  return (
    <View
      style={[styles.band, { backgroundColor: band, minHeight: height, paddingVertical: padding }, style]}
    >
      {logo && (
        <View
          testID="gym-logo"
          aria-hidden
          style={[styles.plate, { backgroundColor: plateOn(band, logo.ground) }]}
        >
          <Image
            source={logoUri ? { uri: logoUri } : undefined}
            fadeDuration={0}
            style={{ width: logo.width * scale, height: logo.height * scale }}
          />
        </View>
      )}
      <Text
        {...(isTitle && { role: 'heading', 'aria-level': 1 })}
        variant={variant}
        numberOfLines={2}
        style={[styles.name, { color: colour ? textOn(colour) : colors.onNav }]}
      >
        {name}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  band: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: space.lg },
  plate: { padding: space.xs, borderRadius: radius },
  name: { flexShrink: 1 },
})
