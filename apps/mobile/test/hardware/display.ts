// Stands in for expo-brightness and expo-keep-awake.
import { Platform } from 'react-native'

export const display = {
  /** The user's own setting. */
  systemLevel: 0.4,
  /** Android lets a window override it. */
  windowLevel: null as number | null,
  wakeLocks: new Set<string>(),
  level: (): number => display.windowLevel ?? display.systemLevel,
  reset(): void {
    Object.assign(display, { systemLevel: 0.4, windowLevel: null, wakeLocks: new Set() })
  },
}

export const getBrightnessAsync = async () => display.level()

export async function setBrightnessAsync(level: number) {
  display[Platform.OS === 'android' ? 'windowLevel' : 'systemLevel'] = level
}

export async function restoreSystemBrightnessAsync() {
  display.windowLevel = null
}

export const activateKeepAwakeAsync = async (tag: string) => void display.wakeLocks.add(tag)
export const deactivateKeepAwake = async (tag: string) => void display.wakeLocks.delete(tag)
