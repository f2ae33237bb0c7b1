import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { useEffect, useId } from 'react'

/** Stops the screen from sleeping while `active`. */
export function useKeepAwake(active: boolean): void {
  const tag = useId()
  useEffect(() => {
    if (!active) return
    // Both calls fail on Android once the activity is gone, and then there is no screen to keep on.
    activateKeepAwakeAsync(tag).catch(() => undefined)
    return () => void deactivateKeepAwake(tag).catch(() => undefined)
  }, [active, tag])
}
