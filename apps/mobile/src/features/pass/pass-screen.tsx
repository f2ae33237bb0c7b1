import type { GymMark, Person } from '@gym/domain/api/records'
import type { Day } from '@gym/domain/days'
import { freezeOn, inactiveReason, statusOn } from '@gym/domain/person'
import { useState, type ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native'
import { formatDay } from '../../state/format'
import { Banner } from '../../ui/banner'
import { GymBand } from '../../ui/gym-band'
import { QrCode } from '../../ui/qr-code'
import { Screen } from '../../ui/screen'
import { Inline } from '../../ui/stack'
import { Text } from '../../ui/text'
import { radius, space, useTheme } from '../../ui/theme'
import { DayStatusChip } from '../people/status-chip'
import { useSwitcher } from './switcher'

/** The code's side in points. Rather than go under the least, it lets the words below it scroll. */
const SIDE = { least: 160, most: 360 }
/** A lower window, or one with large text, has a compact pass. */
const SHORT_BELOW = 640
/** Above and below the card, its border included. */
const MARGINS = space.lg + space.xs + 2

interface PassScreenProps {
  gym: GymMark
  logoUri?: string
  /** Oneself first. */
  household: Person[]
  today: Day
  /** Goes below the card, and takes no room from the code. */
  children?: ReactNode
}

/** The code is as large as the window leaves room for. Needs no open gym, so that any tab can draw it. */
export function PassScreen({ gym, logoUri, household, today, children }: PassScreenProps) {
  const { person, switcher } = useSwitcher(household)
  const { colors } = useTheme()
  const { width, height, fontScale } = useWindowDimensions()
  const short = height / fontScale < SHORT_BELOW
  const sideways = short && width > height
  const [room, onRoomLayout] = useHeight(height)
  const [above, onAboveLayout] = useHeight(0)
  const [below, onBelowLayout] = useHeight(0)

  const widest = Math.min(sideways ? width / 2 : width - 2 * space.lg - 2, SIDE.most)
  const free = room - MARGINS - (sideways ? 0 : above + below)
  const side = Math.floor(Math.min(widest, Math.max(free, SIDE.least)))
  const reason = inactiveReason(person, today)
  const freeze = reason === 'frozen' && freezeOn(person, today)

  const band = <GymBand gym={gym} logoUri={logoUri} />
  const banner = reason && (
    <Banner
      tone="bad"
      message="Membership inactive."
      detail={freeze ? `Frozen until ${formatDay(freeze.to)}.` : 'Ask at the desk.'}
    />
  )
  const code = (
    <View style={styles.ground}>
      {/* The browser keeps a picture of the screen while one's own pass is on it. */}
      <View testID="pass-code" id={person === household[0] ? 'own-pass' : undefined}>
        {person.code && <QrCode value={person.code} label="Your pass" size={side} greyed={reason !== null} />}
      </View>
    </View>
  )
  const holder = <Holder person={person} today={today} compact={sideways ? reason !== null : short} />
  const card = [styles.card, { borderColor: colors.outline, backgroundColor: colors.surface }]

  return (
    <Screen
      title="My pass"
      width="narrow"
      actions={short && switcher}
      footer={!short && switcher}
      onRoomLayout={onRoomLayout}
    >
      {sideways ? (
        <View key="sideways" style={[card, styles.sideways]}>
          {code}
          <View style={[styles.words, { borderColor: colors.rule }]}>
            {band}
            {banner}
            {holder}
          </View>
        </View>
      ) : (
        <View key="upright" style={[card, { width: widest + 2 }]}>
          <View onLayout={onAboveLayout}>
            {band}
            {banner}
          </View>
          {code}
          <View onLayout={onBelowLayout} style={{ borderTopWidth: 1, borderColor: colors.rule }}>
            {holder}
          </View>
        </View>
      )}
      {children}
    </Screen>
  )
}

function Holder({ person, today, compact }: { person: Person; today: Day; compact: boolean }) {
  return (
    <View style={compact ? styles.compactHolder : styles.holder}>
      <Text variant={compact ? 'heading' : 'title'}>{person.name}</Text>
      <Inline wrap>
        <DayStatusChip status={statusOn(person, today)} />
        {person.membershipEndsOn && (
          <Text variant="small" color="muted">
            Until {formatDay(person.membershipEndsOn)}
          </Text>
        )}
      </Inline>
    </View>
  )
}

function useHeight(untilMeasured: number): [number, (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(untilMeasured)
  // A tab that is out of sight has no height, and must come back as it was.
  return [height, ({ nativeEvent: { layout } }) => void (layout.height > 0 && setHeight(layout.height))]
}

const styles = StyleSheet.create({
  card: { alignSelf: 'center', borderWidth: 1, borderRadius: radius, overflow: 'hidden' },
  sideways: { flexDirection: 'row', width: '100%' },
  ground: { alignItems: 'center', backgroundColor: 'white' },
  words: { flex: 1, borderLeftWidth: 1 },
  holder: { padding: space.lg, gap: space.sm },
  compactHolder: { paddingHorizontal: space.lg, paddingVertical: space.sm, gap: space.xs },
})
