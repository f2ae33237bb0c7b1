import { ZillaSlab_600SemiBold } from '@expo-google-fonts/zilla-slab/600SemiBold'
import type { TextStyle } from 'react-native'

// In the browser Metro turns a font into its URL. With `swap`, text is painted before the file arrives.
const slab = new FontFace('Zilla Slab', `url("${ZillaSlab_600SemiBold}")`, { weight: '600', display: 'swap' })
document.fonts.add(slab)

/** Spares the first screen from being laid out twice, first in the fallback. */
export const preloadFonts = (): void => void slab.load().catch(() => {})

export const slabFont: TextStyle = { fontFamily: '"Zilla Slab", Georgia, serif', fontWeight: '600' }
