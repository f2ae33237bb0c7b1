import type { TextStyle } from 'react-native'

/** browser/fonts.css declares the face. */
export const slabFont: TextStyle = { fontFamily: '"Zilla Slab", Georgia, serif', fontWeight: '600' }
