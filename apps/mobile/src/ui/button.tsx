import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native'
import { Icon, type Glyph } from './icon'
import { Tappable } from './tappable'
import { Text } from './text'
import { radius, space, useTheme, type ColorName } from './theme'

interface Look {
  text: ColorName
  fill?: ColorName
  border?: ColorName
  highlight: ColorName | null
}

const looks = {
  primary: { text: 'onPrimary', fill: 'primary', border: 'primary', highlight: null },
  secondary: { text: 'ink', fill: 'surface', border: 'outline', highlight: 'sunken' },
  quiet: { text: 'accent', highlight: 'sunken' },
  danger: { text: 'bad', fill: 'surface', border: 'bad', highlight: 'badWash' },
} satisfies Record<string, Look>

export interface ButtonProps {
  label: string
  onPress(): void
  variant?: keyof typeof looks
  icon?: Glyph
  /** Keeps the label for screen readers alone. */
  iconOnly?: boolean
  /** Shows a spinner and ignores presses, but keeps the keyboard's focus. */
  busy?: boolean
  disabled?: boolean
  style?: StyleProp<ViewStyle>
}

export function Button({
  label,
  onPress,
  variant = 'secondary',
  icon,
  iconOnly,
  busy,
  disabled,
  style,
}: ButtonProps) {
  const { colors } = useTheme()
  const { text, fill, border, highlight }: Look = looks[variant]
  const paint = {
    backgroundColor: fill && colors[fill],
    borderColor: border ? colors[border] : 'transparent',
  }
  return (
    <Tappable
      onPress={() => !busy && onPress()}
      disabled={disabled}
      aria-busy={busy}
      aria-label={iconOnly ? label : undefined}
      highlight={highlight}
      style={[styles.button, !border && styles.bare, iconOnly && styles.square, paint, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[text]} />
      ) : (
        icon && <Icon glyph={icon} color={text} />
      )}
      {!iconOnly && (
        <Text strong color={text} align="center" style={styles.label}>
          {label}
        </Text>
      )}
    </Tappable>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius,
  },
  bare: { paddingHorizontal: space.sm },
  square: { paddingHorizontal: 0 },
  label: { flexShrink: 1 },
})
