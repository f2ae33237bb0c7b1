import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, type Glyph } from './icon'
import { Inline, Stack } from './stack'
import { Text } from './text'
import { space, useTheme } from './theme'

interface EmptyStateProps {
  icon?: Glyph
  title: string
  /** What to do next. */
  message?: string
  action?: ReactNode
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  const { colors } = useTheme()
  return (
    <Stack gap="sm" align="center" style={styles.state}>
      {icon && (
        <View style={[styles.seal, { backgroundColor: colors.sunken }]}>
          <Icon glyph={icon} size={28} />
        </View>
      )}
      <Text variant="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="muted" align="center">
          {message}
        </Text>
      ) : null}
      {action ? (
        <Inline wrap justify="center" style={styles.action}>
          {action}
        </Inline>
      ) : null}
    </Stack>
  )
}

const styles = StyleSheet.create({
  state: {
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    paddingVertical: space.xxl,
    paddingHorizontal: space.lg,
  },
  seal: { padding: space.lg, marginBottom: space.sm, borderRadius: 30 },
  action: { marginTop: space.sm },
})
