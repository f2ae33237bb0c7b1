import { StyleSheet, View } from 'react-native'
import { Text } from '../ui/text'
import { space, useTheme } from '../ui/theme'
import { useLayout } from '../ui/use-layout'
import type { StackLayoutProps } from './screen-stack'

/** The ledger's cover, beside the screens that come before a gym on a wide window. */
export function WelcomeLayout({ children }: StackLayoutProps) {
  const { colors } = useTheme()
  const { wide } = useLayout()
  return (
    <View style={styles.window}>
      {wide && (
        <View role="banner" style={[styles.cover, { backgroundColor: colors.nav }]}>
          <Text variant="verdict" color="onNav">
            Gym Attendance
          </Text>
          <View style={[styles.rule, { borderColor: colors.brass }]} />
          <Text color="onNav">
            Passes, sessions and hours, in one book. The desk keeps working when the network does not.
          </Text>
        </View>
      )}
      <View style={{ flex: 1, paddingTop: wide ? 2 * space.xxxl : 0 }}>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  window: { flex: 1, flexDirection: 'row' },
  cover: { width: '38%', maxWidth: 520, justifyContent: 'center', gap: space.lg, padding: space.xxxl },
  rule: { height: 5, borderTopWidth: 2, borderBottomWidth: 1 },
})
