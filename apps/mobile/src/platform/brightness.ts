import * as Brightness from 'expo-brightness'
import { useEffect, useRef } from 'react'
import { AppState, Platform } from 'react-native'
import { useKeepAwake } from './keep-awake'

type Restore = () => Promise<void>

/** Keeps the screen on and at full brightness while `active` and in the foreground. */
export function useFullBrightness(active: boolean): void {
  useKeepAwake(active)
  // Changes run one after another, so that full brightness is never mistaken for the user's own level.
  const changes = useRef<Promise<Restore | void>>(Promise.resolve())

  useEffect(() => {
    if (!active) return
    function change(bright: boolean): void {
      changes.current = changes.current
        .then<Restore | void>((restore) => (bright ? (restore ?? brighten()) : restore?.()))
        // A pass still scans at ordinary brightness.
        .catch(() => undefined)
    }
    change(true)
    const subscription = AppState.addEventListener('change', (state) => change(state === 'active'))
    return () => {
      subscription.remove()
      change(false)
    }
  }, [active])
}

async function brighten(): Promise<Restore> {
  const before = await Brightness.getBrightnessAsync()
  await Brightness.setBrightnessAsync(1)
  // Android overrides the level for this window alone. iOS changes it for the whole phone.
  return Platform.OS === 'android'
    ? Brightness.restoreSystemBrightnessAsync
    : () => Brightness.setBrightnessAsync(before)
}
