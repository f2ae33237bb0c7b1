import { getFocusedRouteNameFromRoute } from '@react-navigation/native'
import { useGymState } from '../state/gym'
import { GymWindow } from './frames'
import type { StackLayoutProps } from './screen-stack'
import { destinationOf, destinationsFor } from './screens'

/** Around the whole stack, so that the sidebar stays on detail screens too. */
export function SidebarLayout({ state, navigation, children }: StackLayoutProps) {
  const { gym, me, role } = useGymState()
  const destinations = destinationsFor(role)
  const [tabs] = state.routes
  const open =
    destinationOf(state.routes[state.index]?.name ?? '') ??
    (tabs && getFocusedRouteNameFromRoute(tabs)) ??
    destinations[0]?.name

  return (
    <GymWindow
      gymName={gym.name}
      ownName={me.name}
      tabs={destinations}
      open={open}
      onOpen={(screen) => navigation.navigate('Tabs', { screen }, { pop: true })}
    >
      {children}
    </GymWindow>
  )
}
