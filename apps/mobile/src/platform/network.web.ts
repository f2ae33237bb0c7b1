import { onForeground } from './foreground'

export function watchNetwork(_server: string, listener: (online: boolean) => void): () => void {
  const report = () => listener(navigator.onLine)
  const stopped = new AbortController()
  addEventListener('online', report, { signal: stopped.signal })
  addEventListener('offline', report, { signal: stopped.signal })
  const stopForeground = onForeground(report)
  return () => {
    stopped.abort()
    stopForeground()
  }
}
