import { useWindowDimensions } from 'react-native'
import { space } from './theme'

const wideFrom = 1000
const crampedBelow = 390

/**
 * A wide window gets a sidebar and tables. A cramped one is a small phone, or any phone with large text.
 * `gutter` is the margin at each side of a screen.
 */
export function useLayout(): { wide: boolean; cramped: boolean; gutter: number } {
  const { width, fontScale } = useWindowDimensions()
  const wide = width >= wideFrom
  return { wide, cramped: width / fontScale < crampedBelow, gutter: wide ? space.xxl : space.lg }
}
