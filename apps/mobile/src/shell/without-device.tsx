import type { KeptPass } from '@gym/client/kept-pass'
import { createCalendar } from '@gym/domain/calendar'
import { useEffect, useMemo, useState, useSyncExternalStore, type ReactNode } from 'react'
import { View } from 'react-native'
import { PassScreen } from '../features/pass/pass-screen'
import { GymWindow, TabBar } from '../navigation/frames'
import { ScreenSlot } from '../navigation/screen-slot'
import { destinationsFor } from '../navigation/screens'
import { replacePicture, useKeptPass } from '../platform/kept-pass'
import { watchClock } from '../state/today'
import { useLayout } from '../ui/use-layout'

/** A member's pass needs no device. In place of anything else stand the children, which say why there is none. */
export function WithoutDevice({ children }: { children: ReactNode }) {
  const pass = useKeptPass()
  useEffect(() => (pass === undefined ? undefined : replacePicture()), [pass])
  if (pass === undefined) return null
  return pass ? <PassAlone pass={pass}>{children}</PassAlone> : children
}

function PassAlone({ pass, children }: { pass: KeptPass; children: ReactNode }) {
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
