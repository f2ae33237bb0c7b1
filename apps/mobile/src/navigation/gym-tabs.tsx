import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import { View } from 'react-native'
import { enableScreens, screensEnabled } from 'react-native-screens'
import { useGymState } from '../state/gym'
import { Row } from '../ui/row'
import { Screen } from '../ui/screen'
import { useLayout } from '../ui/use-layout'
import { TabBar } from './frames'
import { useNavigate, type TabRoutes } from './routes'
import { ScreenSlot } from './screen-slot'
import { destinationsFor, underMore } from './screens'

// In a browser this is off by default, and tabs that were left would stay within reach of the Tab key.
if (!screensEnabled()) enableScreens()

const Tabs = createBottomTabNavigator<TabRoutes>()

export function GymTabs() {
  const { role } = useGymState()
  const { wide } = useLayout()
  const isUnderMore = (name: string): boolean => !wide && underMore(role).some((each) => each.name === name)
  return (
    <Tabs.Navigator
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => !wide && <RolesTabBar {...props} />}
      screenLayout={({ route, navigation, children }) => (
        <ScreenSlot
          aboveTabBar={!wide}
          onBack={isUnderMore(route.name) ? () => navigation.navigate('More') : undefined}
        >
          {children}
        </ScreenSlot>
      )}
    >
      {destinationsFor(role).map(({ name, title, component }) => (
        <Tabs.Screen key={name} name={name} component={component} options={{ title }} />
      ))}
      <Tabs.Screen name="More" component={MoreScreen} options={{ title: 'More' }} />
    </Tabs.Navigator>
  )
}

function RolesTabBar({ state, navigation }: BottomTabBarProps) {
  const { role } = useGymState()
  const hidden = underMore(role)
  const shown = destinationsFor(role).filter((each) => !hidden.includes(each))
  const open = shown.find(({ name }) => name === state.routes[state.index]?.name)?.name ?? 'More'
  const tabs = hidden.length > 0 ? [...shown, { name: 'More', title: 'More', icon: Ellipsis }] : shown
  return <TabBar tabs={tabs} open={open} onOpen={(name) => navigation.navigate(name)} />
}

function MoreScreen() {
  const { gym, role } = useGymState()
  const navigation = useNavigate()
  return (
    <Screen title="More" subtitle={gym.name} width="narrow">
      <View>
        {underMore(role).map(({ name, title, icon }) => (
          <Row key={name} title={title} icon={icon} onPress={() => navigation.navigate(name)} />
        ))}
      </View>
    </Screen>
  )
}
