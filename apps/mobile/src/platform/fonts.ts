import { Platform, type TextStyle } from 'react-native'

/**
 * The expo-font plugin builds the typeface into the app. iOS knows it by its PostScript name and Android by its file
 * name, and both draw scripts that it lacks in the system font.
 */
export const slabFont: TextStyle = {
  fontFamily: Platform.OS === 'ios' ? 'ZillaSlab-SemiBold' : 'ZillaSlab_600SemiBold',
}
