import { useState, type ComponentProps, type ReactNode } from 'react'
import { Pressable, type StyleProp, type ViewStyle } from 'react-native'
import { touchTarget, useTheme, type ColorName } from './theme'

export interface TappableProps extends Omit<
  ComponentProps<typeof Pressable>,
  'style' | 'children' | 'onPress'
> {
  onPress(): void
  /** The background under a pointer or a finger. With `null`, a filled control fades a little instead. */
  highlight?: ColorName | null
  style?: StyleProp<ViewStyle>
  children?: ReactNode
}

/** The base of every control: thumb-sized, with hover, pressed and disabled states, and worked by keyboard too. */
export function Tappable({ onPress, highlight = 'sunken', role = 'button', style, ...props }: TappableProps) {
  const { colors } = useTheme()
  const [hovered, setHovered] = useState(false)

  function feedback(pressed: boolean): ViewStyle | null {
    if (props.disabled) return { opacity: 0.5 }
    if (!pressed && !hovered) return null
    if (highlight === null) return { opacity: pressed ? 0.78 : 0.9 }
    return { backgroundColor: colors[highlight], opacity: pressed ? 0.78 : 1 }
  }

  return (
    <Pressable
      {...props}
      role={role}
      onPress={() => onPress()}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      onKeyDown={(event) => {
        // react-native-web lets the space bar press buttons only, not checkboxes, switches or radios.
        if (event.nativeEvent.key !== ' ' || role === 'button' || props.disabled) return
        event.preventDefault()
        onPress()
      }}
      style={({ pressed }) => [{ minHeight: touchTarget, minWidth: touchTarget }, style, feedback(pressed)]}
    />
  )
}
