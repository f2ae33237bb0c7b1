import { useEffect, useState } from 'react'
import type { TabLock } from './tab-lock'
import { storageWorker } from './workers.web'

// Reloading ends a tab's worker, which frees its files and its lock, and puts it at the back of the queue.
const otherTabs = new BroadcastChannel('take-over')
otherTabs.onmessage = () => location.reload()

export function useTabLock(): TabLock {
  const [elsewhere, setElsewhere] = useState(false)

  useEffect(() => {
    async function follow(): Promise<void> {
      setElsewhere(await storageWorker.isOpenElsewhere())
      await storageWorker.ready()
    }
    // `createPorts` reports a storage that fails to open.
    const stopWaiting = () => setElsewhere(false)
    follow().then(stopWaiting, stopWaiting)
  }, [])

  return { elsewhere, takeOver: () => otherTabs.postMessage(null) }
}
