import { useIsFocused } from '@react-navigation/native'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useFullBrightness } from '../../platform/brightness'
import { useFormat } from '../../state/format'
import { useGymState } from '../../state/gym'
import { Banner } from '../../ui/banner'
import { QrCode } from '../../ui/qr-code'
import { Screen } from '../../ui/screen'
import { Inline } from '../../ui/stack'
import { Text } from '../../ui/text'
import { radius, space, useTheme } from '../../ui/theme'
import { StatusChip, useInactiveReason } from '../people/status-chip'

export function MyPassScreen() {
  const { gym, me } = useGymState()
  const { colors } = useTheme()
  const format = useFormat()
  const size = Math.min(useWindowDimensions().width - 2 * space.lg - 2, 360)
  const inactive = useInactiveReason(me) !== null
  useFullBrightness(useIsFocused())

  return (
    <Screen title="My pass" width="narrow">
      {inactive && <Banner tone="bad" message="Membership inactive." detail="Ask at the desk." />}
      <View
        style={[
          styles.card,
          { width: size + 2, borderColor: colors.outline, backgroundColor: colors.surface },
        ]}
      >
        <Text variant="heading" color="onNav" style={[styles.band, { backgroundColor: colors.nav }]}>
          {gym.name}
        </Text>
        <View testID="pass-code">
          {me.code && <QrCode value={me.code} label="Your pass" size={size} greyed={inactive} />}
        </View>
        <View style={[styles.band, { borderTopWidth: 1, borderColor: colors.rule }]}>
          <Text variant="title">{me.name}</Text>
          <Inline wrap>
            <StatusChip person={me} />
            {me.membershipEndsOn && (
              <Text variant="small" color="muted">
                Until {format.day(me.membershipEndsOn)}
              </Text>
            )}
          </Inline>
        </View>
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  card: { alignSelf: 'center', borderWidth: 1, borderRadius: radius, overflow: 'hidden' },
  band: { padding: space.lg, gap: space.sm },
})
