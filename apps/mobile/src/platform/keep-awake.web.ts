import { useEffect } from 'react'
import { onForeground } from './foreground'

export function useKeepAwake(active: boolean): void {
  useEffect(() => {
    if (!active || !('wakeLock' in navigator)) return
    // A browser may refuse, such as on a low battery, and it drops the lock whenever the tab is hidden.
    const request = () => navigator.wakeLock.request('screen').catch(() => undefined)
    let lock = request()
    const stopListening = onForeground(() => (lock = request()))
    return () => {
      stopListening()
      void lock.then((held) => held?.release())
    }
  }, [active])
}
