import { View } from 'react-native'
import { Stack } from './stack'
import { Text } from './text'
import { radius, useTheme } from './theme'

interface ProgressProps {
  label: string
  value: number
  max: number
}

export function Progress({ label, value, max }: ProgressProps) {
  const { colors } = useTheme()
  const percent = max > 0 ? Math.min(100, Math.round((100 * value) / max)) : 0
  return (
    <Stack gap="xs">
      <Text variant="small" color="muted" tabular>
        {label}
      </Text>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={{ borderRadius: radius, overflow: 'hidden', backgroundColor: colors.rule }}
      >
        <View style={{ width: `${percent}%`, height: 6, backgroundColor: colors.accent }} />
      </View>
    </Stack>
  )
}
