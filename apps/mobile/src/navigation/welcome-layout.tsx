import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Cover } from '../ui/cover'
import { space } from '../ui/theme'
import { useLayout } from '../ui/use-layout'

/** Puts the cover beside the screens that come before a gym on a wide window. */
export function WelcomeLayout({ children }: { children: ReactNode }) {
  const { wide } = useLayout()
  return (
    <View style={styles.window}>
      {wide && <Cover style={styles.cover} />}
      <View style={{ flex: 1, paddingTop: wide ? 2 * space.xxxl : 0 }}>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  window: { flex: 1, flexDirection: 'row' },
  cover: { width: '38%', maxWidth: 520, justifyContent: 'center' },
})
