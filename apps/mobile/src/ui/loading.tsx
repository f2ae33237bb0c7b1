import { ActivityIndicator, View } from 'react-native'
import { space, useTheme } from './theme'

export function Loading({ label = 'Loading' }: { label?: string }) {
  const { colors } = useTheme()
  return (
    <View style={{ flexGrow: 1, justifyContent: 'center', padding: space.xxl }}>
      <ActivityIndicator aria-label={label} color={colors.muted} size="large" />
    </View>
  )
}
