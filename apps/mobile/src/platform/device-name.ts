import { Platform } from 'react-native'

export function deviceName(): string {
  if (Platform.OS === 'android') return `${Platform.constants.Manufacturer} ${Platform.constants.Model}`
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone'
}
