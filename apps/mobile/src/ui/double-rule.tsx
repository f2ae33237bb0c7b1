import { View } from 'react-native'
import { useTheme, type ColorName } from './theme'

/** The ledger's mark, under each title and above each total. */
export function DoubleRule({ color = 'ink' }: { color?: ColorName }) {
  const { colors } = useTheme()
  return <View style={{ height: 5, borderTopWidth: 2, borderBottomWidth: 1, borderColor: colors[color] }} />
}
