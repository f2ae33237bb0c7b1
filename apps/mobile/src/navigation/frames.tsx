import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { ChoiceGroup } from '../ui/choice-group'
import type { Glyph } from '../ui/icon'
import { Text } from '../ui/text'
import { space, useTheme } from '../ui/theme'
import { useLayout } from '../ui/use-layout'
import { NavTab } from './nav-tab'

export interface TabsProps {
  tabs: { name: string; title: string; icon: Glyph }[]
  open: string | undefined
  onOpen(name: string): void
}

function NavTabs({ tabs, open, onOpen, place }: TabsProps & { place: 'bar' | 'sidebar' }) {
  return tabs.map(({ name, title, icon }) => (
    <NavTab
      key={name}
      title={title}
      icon={icon}
      place={place}
      selected={name === open}
      onPress={() => onOpen(name)}
    />
  ))
}

export function TabBar(props: TabsProps) {
  const { colors } = useTheme()
  const { bottom } = useSafeAreaInsets()
  return (
    <ChoiceGroup
      role="tablist"
      style={{ flexDirection: 'row', backgroundColor: colors.nav, paddingBottom: bottom }}
    >
      <NavTabs {...props} place="bar" />
    </ChoiceGroup>
  )
}

interface GymWindowProps extends TabsProps {
  gymName: string
  ownName: string
  children: ReactNode
}

/** A gym's screens, beside a sidebar where there is room. The browser finds it by its id, to picture the pass. */
export function GymWindow({ gymName, ownName, children, ...tabs }: GymWindowProps) {
  const { colors } = useTheme()
  const { wide } = useLayout()
  const { top } = useSafeAreaInsets()
  return (
    <View id="gym-window" style={styles.window}>
      {wide && (
        <View role="navigation" style={[styles.sidebar, { backgroundColor: colors.nav, paddingTop: top }]}>
          <Text variant="heading" color="onNav" numberOfLines={3} style={styles.padded}>
            {gymName}
          </Text>
          <ScrollView>
            <ChoiceGroup role="tablist">
              <NavTabs {...tabs} place="sidebar" />
            </ChoiceGroup>
          </ScrollView>
          <Text variant="small" color="onNav" numberOfLines={2} style={styles.padded}>
            {ownName}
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
