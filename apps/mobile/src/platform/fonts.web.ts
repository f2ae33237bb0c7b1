import type { TextStyle } from 'react-native'

/** scripts/browser-files.ts declares the face in the page. */
export const slabFont: TextStyle = { fontFamily: '"Zilla Slab", Georgia, serif', fontWeight: '600' }
