import { getFocusedRouteNameFromRoute } from '@react-navigation/native'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useGymState } from '../state/gym'
import { ChoiceGroup } from '../ui/choice-group'
import { Text } from '../ui/text'
import { space, useTheme } from '../ui/theme'
import { useLayout } from '../ui/use-layout'
import { NavTab } from './nav-tab'
import type { StackLayoutProps } from './screen-stack'
import { destinationOf, destinationsFor } from './screens'

/** Around the whole stack, so that the sidebar stays on detail screens too. */
export function SidebarLayout({ state, navigation, children }: StackLayoutProps) {
  const { colors } = useTheme()
  const { wide } = useLayout()
  const { top } = useSafeAreaInsets()
  const { gym, me, role } = useGymState()
  const destinations = destinationsFor(role)
  const [tabs] = state.routes
  const open =
    destinationOf(state.routes[state.index]?.name ?? '') ??
    (tabs && getFocusedRouteNameFromRoute(tabs)) ??
    destinations[0]?.name

  return (
    <View style={styles.window}>
      {wide && (
        <View role="navigation" style={[styles.sidebar, { backgroundColor: colors.nav, paddingTop: top }]}>
          <Text variant="heading" color="onNav" numberOfLines={3} style={styles.padded}>
            {gym.name}
          </Text>
          <ScrollView>
            <ChoiceGroup role="tablist">
              {destinations.map(({ name, title, icon }) => (
                <NavTab
                  key={name}
                  title={title}
                  icon={icon}
                  place="sidebar"
                  selected={name === open}
                  onPress={() => navigation.navigate('Tabs', { screen: name }, { pop: true })}
                />
              ))}
            </ChoiceGroup>
          </ScrollView>
          <Text variant="small" color="onNav" numberOfLines={2} style={styles.padded}>
            {me.name}
          </Text>
        </View>
      )}
      <View style={styles.content}>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  window: { flex: 1, flexDirection: 'row' },
  sidebar: { width: 232 },
  padded: { margin: space.xl },
  content: { flex: 1 },
})
