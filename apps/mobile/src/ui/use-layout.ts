import { useWindowDimensions } from 'react-native'
import { space } from './theme'

const wideFrom = 900

/** A wide window gets a sidebar and tables. `gutter` is the margin at each side of a screen. */
export function useLayout(): { wide: boolean; gutter: number } {
  const wide = useWindowDimensions().width >= wideFrom
  return { wide, gutter: wide ? space.xxl : space.lg }
}
