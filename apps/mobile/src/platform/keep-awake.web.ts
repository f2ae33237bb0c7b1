import { useEffect } from 'react'
import { onForeground } from './foreground'
import { onUserGesture } from './user-gesture.web'

/** Safari refuses the lock until a tap, and every browser drops it when the tab is hidden or the battery is low. */
function holdWakeLock(): () => void {
  let held: WakeLockSentinel | undefined
  let isWanted = true
  const isHeld = (): boolean => held?.released === false

  function keep(lock: WakeLockSentinel): void {
    if (isWanted && !isHeld()) held = lock
    else void lock.release()
  }
  function request(): void {
    if (!isHeld()) navigator.wakeLock.request('screen').then(keep, () => undefined)
  }

  request()
  const stops = [onUserGesture(request), onForeground(request)]
  return () => {
    isWanted = false
    stops.forEach((stop) => stop())
    void held?.release()
  }
}

export function useKeepAwake(active: boolean): void {
  useEffect(() => (active && 'wakeLock' in navigator ? holdWakeLock() : undefined), [active])
}
