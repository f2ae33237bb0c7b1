import type { StyleProp, ViewStyle } from 'react-native'
import { DoubleRule } from './double-rule'
import { Stack } from './stack'
import { Text } from './text'
import { space, useTheme } from './theme'
import { useLayout } from './use-layout'

/** The ledger's cover: the app's name and what it is for, on navy. */
export function Cover({ style }: { style?: StyleProp<ViewStyle> }) {
  const { colors } = useTheme()
  const { wide } = useLayout()
  return (
    <Stack
      gap={wide ? 'lg' : 'sm'}
      style={[{ padding: wide ? space.xxxl : space.lg, backgroundColor: colors.nav }, style]}
    >
      <Text variant={wide ? 'verdict' : 'title'} color="onNav">
        Gym Attendance
      </Text>
      <DoubleRule color="brass" />
      <Text variant={wide ? 'body' : 'small'} color="onNav">
        Passes, sessions and hours, in one book. The desk keeps working when the network does not.
      </Text>
    </Stack>
  )
}
