import { ZillaSlab_600SemiBold } from '@expo-google-fonts/zilla-slab/600SemiBold'
import type { TextStyle } from 'react-native'

// In the browser Metro turns a font into its URL. With `swap`, text is painted before the file arrives.
document.fonts.add(
  new FontFace('Zilla Slab', `url("${ZillaSlab_600SemiBold}")`, { weight: '600', display: 'swap' }),
)

export const slabFont: TextStyle = { fontFamily: '"Zilla Slab", Georgia, serif', fontWeight: '600' }
