import { StyleSheet } from 'react-native'
import { Icon, type Glyph } from './icon'
import { Tappable, type TappableProps } from './tappable'
import { radius, type ColorName } from './theme'

interface IconButtonProps extends Omit<TappableProps, 'children'> {
  icon: Glyph
  /** What a screen reader says. */
  label: string
  color?: ColorName
}

export function IconButton({ icon, label, color, style, ...props }: IconButtonProps) {
  return (
    <Tappable {...props} aria-label={label} style={[styles.button, style]}>
      <Icon glyph={icon} color={color} />
    </Tappable>
  )
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius },
})
