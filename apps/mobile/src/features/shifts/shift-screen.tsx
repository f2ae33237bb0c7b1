import { pressClockButton } from '@gym/client/gym/clock-button'
import { getMyWeek } from '@gym/domain/api/shifts'
import type { Direction } from '@gym/domain/scan'
import { formatMinutes } from '@gym/domain/shifts'
import { MINUTE } from '@gym/domain/time'
import { useMutation } from '@tanstack/react-query'
import { View } from 'react-native'
import { useFormat } from '../../state/format'
import { useGym, useSyncStatus } from '../../state/gym'
import { useServerQuery } from '../../state/queries'
import { useToday } from '../../state/today'
import { Banner } from '../../ui/banner'
import { Button } from '../../ui/button'
import { describeFailure } from '../../ui/failure'
import { QueryState } from '../../ui/query-state'
import { Row } from '../../ui/row'
import { Screen } from '../../ui/screen'
import { Section } from '../../ui/section'
import { Stack } from '../../ui/stack'
import { Text } from '../../ui/text'
import { useNow } from '../../ui/use-now'
import { describeShift } from './describe-shift'
import { useClockedInSince } from './use-clocked-in-since'

export function ShiftScreen() {
  const gym = useGym()
  const { offline } = useSyncStatus()
  const format = useFormat()
  const now = useNow()
  const openSince = useClockedInSince()
  // An automatic close changes the week without any word from the server.
  const week = useServerQuery(['my week', useToday()], ({ call }) => call(getMyWeek), {
    refinedBy: [openSince.data],
  })
  const press = useMutation({ mutationFn: (direction: Direction) => pressClockButton(gym, direction) })

  return (
    <Screen title="Shift" width="narrow">
      <QueryState query={openSince}>
        {(since) => (
          <Stack>
            <View>
              <Text variant="title">{since ? `Clocked in since ${format.time(since)}` : 'Clocked out'}</Text>
              {since ? (
                <Text color="muted">
                  {formatMinutes(Math.max(0, Math.floor((now - since) / MINUTE)))} so far
                </Text>
              ) : null}
            </View>
            <Button
              label={since ? 'Clock out' : 'Clock in'}
              variant="primary"
              disabled={offline}
              busy={press.isPending}
              onPress={() => press.mutate(since ? 'out' : 'in')}
            />
            {offline && (
              <Banner
                tone="warn"
                message="The button needs a connection. Scan your pass in Shift mode instead."
              />
            )}
            {press.error && <Banner tone="bad" message={describeFailure(press.error).message} />}
          </Stack>
        )}
      </QueryState>
      {offline && !week.data ? (
        <Text color="muted">This week’s hours appear once you are back online.</Text>
      ) : (
        <QueryState query={week}>
          {({ minutes, shifts }) => (
            <Section title={`${formatMinutes(minutes)} this week`} flush={shifts.length > 0}>
              {shifts.length === 0 && (
                <Text color="muted">Clock in here, or scan your pass in Shift mode.</Text>
              )}
              {shifts.map((shift) => (
                <Row key={shift.id} {...describeShift(shift, format)} />
              ))}
            </Section>
          )}
        </QueryState>
      )}
    </Screen>
  )
}
