import type { Outage } from '@gym/client/errors'
import { pressClockButton } from '@gym/client/gym/clock-button'
import { getMyWeek, type Hours } from '@gym/domain/api/shifts'
import { minutesBetween } from '@gym/domain/clock-state'
import { formatMinutes } from '@gym/domain/shifts'
import { useState } from 'react'
import { View } from 'react-native'
import { useAction } from '../../state/action'
import { useFormat } from '../../state/format'
import { useGym, useGymState, useSyncStatus } from '../../state/gym'
import { useServerQuery } from '../../state/queries'
import { useToday } from '../../state/today'
import { Banner } from '../../ui/banner'
import { Button } from '../../ui/button'
import { Dialog } from '../../ui/dialog'
import { QueryState } from '../../ui/query-state'
import { Row } from '../../ui/row'
import { Screen } from '../../ui/screen'
import { Section } from '../../ui/section'
import { Stack } from '../../ui/stack'
import { Text } from '../../ui/text'
import { useNow } from '../../ui/use-now'
import { describeShift } from './describe-shift'
import { ShiftDetails } from './shift-details'
import { uncheckedNote } from './unchecked-note'
import { useClockedInSince } from './use-clocked-in-since'

const NO_BUTTON: Record<Outage, string> = {
  offline: 'The button needs a connection.',
  server: 'Could not reach the server.',
}

export function ShiftScreen() {
  const { outage } = useSyncStatus()
  const openSince = useClockedInSince()
  // An automatic close changes the week without any word from the server.
  const week = useServerQuery(['my week', useToday()], ({ call }) => call(getMyWeek), {
    refinedBy: [openSince.data],
  })
  return (
    <Screen title="Shift" width="narrow">
      <QueryState query={openSince}>{(since) => <Clock since={since} />}</QueryState>
      {outage === 'offline' && !week.data ? (
        <Text color="muted">This week’s hours appear once you are back online.</Text>
      ) : (
        <QueryState query={week}>{(hours) => <Week {...hours} />}</QueryState>
      )}
    </Screen>
  )
}

function Clock({ since }: { since: number | null }) {
  const gym = useGym()
  const { outage } = useSyncStatus()
  const toggle = useAction(() => pressClockButton(gym, since ? 'out' : 'in'))
  const start = useAction(() => pressClockButton(gym, 'in', { startsShift: true }))
  return (
    <Stack>
      {since ? <ClockedIn since={since} /> : <Text variant="title">Clocked out</Text>}
      <Button
        label={since ? 'Clock out' : 'Clock in'}
        variant="primary"
        disabled={outage !== null}
        {...toggle}
      />
      {since ? (
        <Stack gap="xs">
          <Button label="I am starting now" disabled={outage !== null} {...start} />
          <Text variant="small" color="muted">
            If you forgot to clock out, this starts a new shift and leaves the last for the owner to correct.
          </Text>
        </Stack>
      ) : null}
      {outage && (
        <Banner tone="warn" message={`${NO_BUTTON[outage]} Scan your pass in Shift mode instead.`} />
      )}
    </Stack>
  )
}

function ClockedIn({ since }: { since: number }) {
  const { calendar } = useGymState()
  const format = useFormat()
  const now = useNow()
  const day = calendar.dayOf(since) < calendar.dayOf(now) ? ' yesterday' : ''
  return (
    <View>
      <Text variant="title">{`Clocked in since ${format.time(since)}${day}`}</Text>
      <Text color="muted">{formatMinutes(minutesBetween(since, now))} so far</Text>
    </View>
  )
}

function Week({ minutes, uncheckedMinutes, shifts }: Hours) {
  const { calendar } = useGymState()
  const format = useFormat()
  const [shownId, show] = useState<string | null>(null)
  const shown = shifts.find(({ id }) => id === shownId)
  return (
    <Section
      title={`${formatMinutes(minutes)} this week`}
      aside={uncheckedNote(uncheckedMinutes)}
      flush={shifts.length > 0}
    >
      {shifts.length === 0 && <Text color="muted">Clock in here, or scan your pass in Shift mode.</Text>}
      {shifts.map((shift) => (
        <Row key={shift.id} {...describeShift(shift, format, calendar)} onPress={() => show(shift.id)} />
      ))}
      {shown && (
        <Dialog title="Your shift" onClose={() => show(null)}>
          <ShiftDetails shift={shown} />
        </Dialog>
      )}
    </Section>
  )
}
