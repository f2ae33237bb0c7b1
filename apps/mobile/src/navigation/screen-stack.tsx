import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
  type NavigationState,
} from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useMemo, type ReactElement, type ReactNode } from 'react'
import { LeaveGuardContext } from '../ui/form/discard-guard'
import { useTheme } from '../ui/theme'
import { LeaveGuard } from './leave-guard'
import type { Routes } from './routes'
import { ScreenSlot } from './screen-slot'
import type { ScreenEntry } from './screens'

const Stack = createNativeStackNavigator<Routes>()

export interface StackLayoutProps {
  state: NavigationState
  navigation: { navigate(name: string, params: object, options: { pop: boolean }): void }
  children: ReactNode
}

interface ScreenStackProps {
  /** The first is home. */
  screens: ScreenEntry[]
  /** The screens inside `Tabs`, for their addresses. */
  tabs?: Pick<ScreenEntry, 'name' | 'path'>[]
  layout?(props: StackLayoutProps): ReactElement
}

const pathsOf = (entries: Pick<ScreenEntry, 'name' | 'path'>[]) =>
  Object.fromEntries(entries.map(({ name, path }) => [name, path]))

/** A navigator that knows only the given screens, so no address leads to one that a role may not see. */
export function ScreenStack({ screens, tabs, layout }: ScreenStackProps) {
  const { scheme, colors } = useTheme()
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme
  const home = screens[0]?.name
  const linking = useMemo(
    () =>
      ({
        prefixes: ['gymattendance://'],
        config: {
          initialRouteName: home,
          screens: { ...pathsOf(screens), ...(tabs && { Tabs: { screens: pathsOf(tabs) } }) },
        },
      }) as LinkingOptions<Routes>,
    [home, screens, tabs],
  )

  return (
    <NavigationContainer
      linking={linking}
      theme={{ ...base, colors: { ...base.colors, background: colors.page } }}
      documentTitle={{
        formatter: (options) => [options?.title, 'Gym Attendance'].filter(Boolean).join(' · '),
      }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        layout={layout && ((props) => layout(props as unknown as StackLayoutProps))}
        screenLayout={({ route, navigation, children }) => (
          <ScreenSlot onBack={route.name === home ? undefined : () => navigation.goBack()}>
            <LeaveGuardContext value={LeaveGuard}>{children}</LeaveGuardContext>
          </ScreenSlot>
        )}
      >
        {screens.map(({ name, title, component }) => (
          <Stack.Screen key={name} name={name} component={component} options={{ title }} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  )
}
