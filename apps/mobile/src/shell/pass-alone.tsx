import type { KeptPass } from '@gym/client/kept-pass'
import { createCalendar } from '@gym/domain/calendar'
import { useMemo, useState, useSyncExternalStore, type ReactNode } from 'react'
import { View } from 'react-native'
import { PassScreen } from '../features/pass/pass-screen'
import { GymWindow, TabBar } from '../navigation/frames'
import { ScreenSlot } from '../navigation/screen-slot'
import { destinationsFor } from '../navigation/screens'
import { watchClock } from '../state/today'
import { useLayout } from '../ui/use-layout'

export function PassAlone({ pass, children }: { pass: KeptPass; children?: ReactNode }) {
  const { gym, logoUri, household, clockOffset } = pass
  const { wide } = useLayout()
  const [open, onOpen] = useState('MyPass')
  const calendar = useMemo(() => createCalendar(gym.timeZone), [gym.timeZone])
  const today = useSyncExternalStore(watchClock, () => calendar.dayOf(Date.now() + clockOffset))
  const tabs = { tabs: destinationsFor('member'), open, onOpen }
  return (
    <GymWindow gymName={gym.name} ownName={household[0].name} {...tabs}>
      <ScreenSlot aboveTabBar={!wide}>
        {open === 'MyPass' ? (
          <PassScreen gym={gym} logoUri={logoUri} household={household} today={today} />
        ) : (
          <View style={{ flex: 1, justifyContent: 'center' }}>{children}</View>
        )}
      </ScreenSlot>
      {!wide && <TabBar {...tabs} />}
    </GymWindow>
  )
}
