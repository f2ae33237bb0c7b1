import { can } from '@gym/domain/permissions'
import { QueryClientProvider } from '@tanstack/react-query'
import { useEffect, useMemo, useState } from 'react'
import { GymTabs } from '../navigation/gym-tabs'
import { ScreenStack, type StackLayoutProps } from '../navigation/screen-stack'
import { ATTENDED_KIOSK, destinationsFor, detailsFor, KIOSK, type ScreenEntry } from '../navigation/screens'
import { SidebarLayout } from '../navigation/sidebar-layout'
import { watchNetwork } from '../platform/network'
import { keepOffline } from '../platform/offline'
import { useDeviceState } from '../state/device'
import { useGym, useGymState, useKioskMode } from '../state/gym'
import { keepQueriesFresh } from '../state/queries'
import { createQueryClient } from '../state/query-client'
import { TodayProvider } from '../state/today'
import { OverlayHost } from '../ui/overlay'
import { useToast } from '../ui/toast'

const TABS: ScreenEntry = { name: 'Tabs', title: '', path: '', component: GymTabs }
const withSidebar = (props: StackLayoutProps) => <SidebarLayout {...props} />

/** The open gym's screens, kept in sync. Its query cache ends with it, so no gym ever shows another's data. */
export function InGym() {
  const gym = useGym()
  const { role } = useGymState()
  const kiosk = useKioskMode()
  const toast = useToast()
  const [queries] = useState(createQueryClient)
  const screens = useMemo(() => [TABS, ...detailsFor(role)], [role])
  const tabs = useMemo(() => [...destinationsFor(role), { name: 'More' as const, path: 'more' }], [role])

  useOfflineCopy()
  useEffect(() => keepQueriesFresh(queries, gym), [queries, gym])
  // The device stops the sync when it leaves the gym.
  useEffect(() => gym.sync.start(), [gym])
  useEffect(() => gym.logo.keepCurrent(), [gym])
  useEffect(() => (can(role, 'scan') ? gym.photos.keepCurrent() : undefined), [gym, role])
  useEffect(() => gym.photos.onDropped((message) => toast(message, 'bad')), [gym, toast])

  return (
    <QueryClientProvider client={queries}>
      <TodayProvider>
        <OverlayHost>
          {kiosk === 'off' ? (
            <ScreenStack key={role} screens={screens} tabs={tabs} layout={withSidebar} />
          ) : (
            <ScreenStack key={kiosk} screens={kiosk === 'locked' ? KIOSK : ATTENDED_KIOSK} />
          )}
        </OverlayHost>
      </TodayProvider>
    </QueryClientProvider>
  )
}

/** Staff keep the whole app at hand, also while they are in a gym where they are only a member. */
function useOfflineCopy(): void {
  const { server, account } = useDeviceState()
  const roles = [useGymState().role, ...(account?.gyms ?? []).map(({ person }) => person.role)]
  const audience = roles.every((role) => role === 'member') ? 'member' : 'staff'

  useEffect(() => {
    if (!server) return
    keepOffline(audience)
    return watchNetwork(server, (online) => online && keepOffline(audience))
  }, [server, audience])
}
