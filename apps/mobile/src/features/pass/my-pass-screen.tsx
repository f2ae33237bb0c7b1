import { freezeOn, inactiveReason } from '@gym/domain/person'
import { useIsFocused } from '@react-navigation/native'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useFullBrightness } from '../../platform/brightness'
import { useFormat } from '../../state/format'
import { useGymState } from '../../state/gym'
import { useToday } from '../../state/today'
import { Banner } from '../../ui/banner'
import { QrCode } from '../../ui/qr-code'
import { Screen } from '../../ui/screen'
import { Inline } from '../../ui/stack'
import { Text } from '../../ui/text'
import { radius, space, useTheme } from '../../ui/theme'
import { StatusChip } from '../people/status-chip'
import { useHousehold } from './household'

export function MyPassScreen() {
  const { gym } = useGymState()
  const { person, switcher } = useHousehold()
  const { colors } = useTheme()
  const format = useFormat()
  const size = Math.min(useWindowDimensions().width - 2 * space.lg - 2, 360)
  const today = useToday()
  const reason = inactiveReason(person, today)
  const inactive = reason !== null
  const freeze = reason === 'frozen' && freezeOn(person, today)
  useFullBrightness(useIsFocused())

  return (
    <Screen title="My pass" width="narrow" footer={switcher}>
      {inactive && (
        <Banner
          tone="bad"
          message="Membership inactive."
          detail={freeze ? `Frozen until ${format.day(freeze.to)}.` : 'Ask at the desk.'}
        />
      )}
      <View
        style={[
          styles.card,
          { width: size + 2, borderColor: colors.outline, backgroundColor: colors.surface },
        ]}
      >
        <Text
          variant="heading"
          color="onNav"
          numberOfLines={1}
          style={[styles.band, { backgroundColor: colors.nav }]}
        >
          {gym.name}
        </Text>
        <View testID="pass-code">
          {person.code && <QrCode value={person.code} label="Your pass" size={size} greyed={inactive} />}
        </View>
        <View style={[styles.band, { borderTopWidth: 1, borderColor: colors.rule }]}>
          <Text variant="title">{person.name}</Text>
          <Inline wrap>
            <StatusChip person={person} />
            {person.membershipEndsOn && (
              <Text variant="small" color="muted">
                Until {format.day(person.membershipEndsOn)}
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
